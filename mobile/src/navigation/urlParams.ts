const MARK = '~';

type Params = Record<string, unknown>;

interface UrlState {
  routes: readonly { params?: object; state?: UrlState }[];
}

function mapValues(params: Params, change: (value: unknown) => unknown): Params {
  return Object.fromEntries(Object.entries(params).map(([key, value]) => [key, change(value)]));
}

function mapParams<State extends UrlState>(state: State, change: (value: unknown) => unknown): State {
  const routes = state.routes.map((route) => {
    // A navigator's own params only say which child to open.
    if (route.state) return { ...route, state: mapParams(route.state, change) };
    if (!route.params || 'screen' in route.params) return route;
    return { ...route, params: mapValues({ ...route.params }, change) };
  });
  return { ...state, routes };
}

function write(value: unknown): unknown {
  const isPlain =
    value === undefined || (typeof value === 'string' && value !== '' && !value.startsWith(MARK));
  return isPlain ? value : MARK + JSON.stringify(value);
}

function read(value: unknown): unknown {
  if (typeof value !== 'string' || !value.startsWith(MARK)) return value;
  try {
    return JSON.parse(value.slice(MARK.length));
  } catch {
    return value;
  }
}

/** An address holds only text, so numbers, null and objects travel as marked JSON and survive a reload. */
export function withParamsWritten<State extends UrlState>(state: State): State {
  return mapParams(state, write);
}

export function withParamsRead<State extends UrlState>(state: State): State {
  return mapParams(state, read);
}
