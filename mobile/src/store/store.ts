import type { RowEdit } from '@family-calendar/shared/model';
import type { AccountReply, Credentials, Membership, SessionReply } from '@family-calendar/shared/protocol';
import type { Span } from '@family-calendar/shared/time';
import { fetchAccount, postLinkToken, postLogIn, postLogOut, postSignUp } from '../api/auth';
import type { ApiClient } from '../api/client';
import type { Unsubscribe } from '../platform/ports';
import { takeTurns } from '../platform/turns';
import type { Device } from './device';
import { loadDeviceId } from './deviceId';
import { DeviceValues } from './deviceValues';
import { HouseholdMirror } from './householdMirror';
import type { RefusedSave } from './queue/refusedSaves';
import { Session } from './session';
import type { StoreState } from './state';
import { keysUnder, removeKeys, userPrefix } from './stored';
import { SyncLoop } from './sync/syncLoop';

/** The device's side of the data. Its functions need no `this`. */
export interface Store {
  /** Resolves once the session and the local copy have been read. It does not wait for the server. */
  started: Promise<void>;
  getState(): StoreState;
  subscribe(listener: () => void): Unsubscribe;
  /** For calls that do not go through the queue. */
  api: ApiClient;
  values: Pick<DeviceValues, 'get' | 'set'>;
  newId(): string;
  /** The same for as long as the app is installed. Known once `started` has resolved. */
  deviceId(): string;

  signUp(credentials: Credentials): Promise<void>;
  logIn(credentials: Credentials): Promise<void>;
  logInByLink(token: string): Promise<SessionReply>;
  adoptSession(reply: SessionReply): Promise<void>;
  /** Call it after making, joining or deleting a household. */
  adoptAccount(account: AccountReply): Promise<void>;
  /** Removes all that this device keeps for the user, unsent changes too, unless an answer is needed. */
  signOut(): Promise<void>;

  /** Resolves once all the edits are in the queue. Rejects, with words for the user, if none is. */
  save(edits: readonly RowEdit[]): Promise<{ undo: RowEdit[] }>;
  loadHistory(span: Pick<Span, 'start'>): Promise<void>;
  /** Never rejects: `online` tells how it went. */
  syncNow(): Promise<void>;
  /** Saves a refused save's edits again, as new ones. */
  retryRefused(shown: RefusedSave): Promise<void>;
  /** Both take the save as it was shown, since further refusals can join it at any moment. */
  discardRefused(shown: RefusedSave): Promise<void>;
  /** Stops all work, as closing the app does. */
  stop(): Promise<void>;
}

interface OpenHousehold {
  mirror: HouseholdMirror;
  loop: SyncLoop;
}

const NO_REFUSALS: StoreState['refused'] = [];

function statusWithoutView(account: AccountReply | null | undefined): StoreState['status'] {
  if (account === null) return 'signedOut';
  if (account === undefined || account.membership) return 'loading';
  return account.makerUnknown ? 'needsAnswer' : 'needsHousehold';
}

export function createStore(device: Device): Store {
  const listeners = new Set<() => void>();
  const inTurn = takeTurns();
  const session = new Session(device, () => void follow());
  const values = new DeviceValues(device.storage, () => listeners.forEach((listener) => listener()));
  const api: ApiClient = { call: (call) => session.clientOf(session.current?.account.userId).call(call) };
  /** Undefined until the stored session has been read. */
  let account: AccountReply | null | undefined;
  let open: OpenHousehold | null = null;
  let deviceId: string | null = null;
  let isStopped = false;
  let state = readState();

  function readState(): StoreState {
    const view = open?.mirror.view() ?? null;
    return {
      status: view ? 'ready' : statusWithoutView(account),
      account: account ?? null,
      expired: session.expired && !account,
      view,
      loadedFrom: open?.mirror.copy?.loadedFrom ?? -Infinity,
      online: open?.loop.online ?? true,
      waiting: open?.mirror.queue.waiting.filter(({ seq, lastSeq }) => seq === lastSeq).length ?? 0,
      refused: open?.mirror.queue.refused ?? NO_REFUSALS,
    };
  }

  function publish(): void {
    const next = readState();
    if ((Object.keys(next) as (keyof StoreState)[]).every((field) => next[field] === state[field])) return;
    state = next;
    listeners.forEach((listener) => listener());
  }

  const diskOf = (userId: string): ReturnType<Device['openRowDisk']> => device.openRowDisk(`rows-${userId}`);

  async function openHousehold(userId: string, membership: Membership): Promise<OpenHousehold> {
    const client = session.clientOf(userId);
    const mirror = new HouseholdMirror({ device, disk: diskOf(userId), ...membership }, userId, {
      onChange: publish,
      onWork: () => void open?.loop.sync(),
    });
    const loop = new SyncLoop(mirror, {
      api: client,
      accessToken: () => session.current?.accessToken ?? '',
      onNoHousehold: async () => adoptAccount(await fetchAccount(client)),
      onChange: publish,
    });
    await mirror.open();
    return { mirror, loop };
  }

  async function closeHousehold(): Promise<HouseholdMirror | undefined> {
    const closing = open;
    open = null;
    closing?.loop.stop();
    await closing?.mirror.close();
    return closing?.mirror;
  }

  /** Opens the data of whoever the session now says is signed in. */
  function follow(): Promise<void> {
    return inTurn(async () => {
      const [was, now] = [account, session.current?.account ?? null];
      if (isStopped || JSON.stringify(was) === JSON.stringify(now)) return;
      const closed = await closeHousehold();
      // While an answer is needed, the household may yet turn out to be theirs.
      if (now && !now.makerUnknown) {
        if (closed && now.userId === was?.userId && now.membership?.memberId !== closed.place.memberId) {
          await closed.leave().catch(device.warn);
        } else if (!now.membership) await diskOf(now.userId).erase().catch(device.warn);
      }
      const [, opened] = await Promise.all([
        values.load(now?.userId ?? null).catch(device.warn),
        now?.membership && openHousehold(now.userId, now.membership),
      ]);
      account = now;
      open = opened ?? null;
      publish();
      open?.loop.start();
    });
  }

  async function adoptSession(reply: SessionReply | null): Promise<void> {
    await started;
    await session.adopt(reply);
    await follow();
  }

  async function adoptAccount(reply: AccountReply): Promise<void> {
    await session.adoptAccount(reply);
    await follow();
  }

  async function logInByLink(token: string): Promise<SessionReply> {
    await started;
    const reply = await postLinkToken(api, { token, refreshToken: session.current?.refreshToken });
    await adoptSession(reply);
    return reply;
  }

  async function signOut(): Promise<void> {
    const ending = session.current;
    if (!ending) return;
    const { userId, makerUnknown } = ending.account;
    const disk = open?.mirror.place.disk ?? diskOf(userId);
    await adoptSession(null);
    // Offline, the server's session is left to expire: no copy of its tokens remains.
    postLogOut(api, ending.refreshToken).catch(device.warn);
    // No warning of unsent changes could be given, so they wait as after a session that ran out.
    if (makerUnknown) return;
    await inTurn(async () => {
      await Promise.all([
        disk.erase(),
        removeKeys(device.storage, await keysUnder(device.storage, userPrefix(userId))),
      ]);
    });
  }

  async function catchUpWithOtherTabs(): Promise<void> {
    await started;
    await session.reread();
    await inTurn(async () => {
      await Promise.all([open?.mirror.rescan(), values.load(account?.userId ?? null)]);
    });
    listeners.forEach((listener) => listener());
  }

  async function recheckSession(): Promise<void> {
    await started;
    // The keychain cannot be read when the system starts the app before the phone's first unlock.
    await session.reread();
    // The user may have answered, or made or joined a household, on another device. A reply that says no may be stale.
    const latest = session.current?.account.membership === null ? await fetchAccount(api) : null;
    if (latest && (latest.membership || session.current?.account.makerUnknown)) await adoptAccount(latest);
  }

  function openMirror(): HouseholdMirror {
    if (!open) throw new Error('Not saved. Please sign in again.');
    return open.mirror;
  }

  const started = Promise.all([loadDeviceId(device), session.reread()]).then(([id]) => {
    deviceId = id;
    return follow();
  });
  const subscriptions = [
    device.surroundings.onStorageChange(() => void catchUpWithOtherTabs().catch(device.warn)),
    device.surroundings.onForegroundChange((inForeground) => {
      if (inForeground) recheckSession().catch(device.warn);
    }),
  ];

  return {
    started,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    api,
    values,
    newId: () => device.newId(),
    deviceId() {
      if (deviceId === null) throw new Error('The store has not started.');
      return deviceId;
    },
    signUp: async (credentials) => adoptSession(await postSignUp(api, credentials)),
    logIn: async (credentials) => adoptSession(await postLogIn(api, credentials)),
    logInByLink,
    adoptSession,
    adoptAccount,
    signOut,
    save: async (edits) => ({ undo: await openMirror().save(edits) }),
    loadHistory: async ({ start }) => open?.mirror.loadHistory(start),
    syncNow: () => started.then(() => open?.loop.sync()),
    async retryRefused({ edits, keys }) {
      await openMirror().save(edits);
      await open?.mirror.discard(keys);
    },
    discardRefused: async ({ keys }) => open?.mirror.discard(keys),
    async stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await inTurn(closeHousehold);
    },
  };
}
