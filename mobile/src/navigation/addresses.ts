import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../screens/routeTypes';
import { STACK_ROUTES } from './areas';
import { withParamsRead, withParamsWritten } from './urlParams';

export const ADDRESSES: LinkingOptions<StackParams> = {
  prefixes: ['familycalendar://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: '', Week: 'week', Family: 'family', Tasks: 'tasks' } },
      ...Object.fromEntries(STACK_ROUTES.map(({ name, path }) => [name, path])),
    },
  },
  getPathFromState: (state, options) => getPathFromState(withParamsWritten(state), options),
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    return state && withParamsRead(state);
  },
};
