import type { RowEdit, RowFields } from '@family-calendar/shared/model';
import { HOUR } from '@family-calendar/shared/time';
import { CallError, NEEDS_A_CONNECTION } from '../mobile/src/api/callError';
import type { HttpReply, HttpRequest } from '../mobile/src/api/transport';
import type { Device } from '../mobile/src/store/device';
import { createStore, type Store } from '../mobile/src/store/store';
import { Memory, memoryDevice, noConnection, type StorageHook } from '../mobile/src/testing/memoryDevice';
import type { Person, Stage } from './stage';

/** A device that a test works by hand. It syncs after each save, and when it is told to. */
export class Handheld {
  store!: Store;
  isOnline = true;
  skew = 0;
  readonly sent: HttpRequest[] = [];
  /** May answer in the server's place, or throw. */
  intercept: (request: HttpRequest) => HttpReply | undefined | Promise<HttpReply | undefined> = () =>
    undefined;
  beforeStorage: StorageHook = () => {};

  constructor(
    private readonly stage: Stage,
    readonly memory = new Memory(),
    private readonly parts: Partial<Device> = {},
  ) {}

  static async of(stage: Stage, person: Person, parts?: Partial<Device>): Promise<Handheld> {
    const handheld = await new Handheld(stage, undefined, parts).launch();
    await handheld.signIn(person);
    return handheld;
  }

  get state() {
    return this.store.getState();
  }

  get rows() {
    return this.state.view!.rows;
  }

  /** Starts the app afresh from what is stored. */
  async launch(): Promise<this> {
    await this.store?.stop();
    const send = async (request: HttpRequest) => {
      if (!this.isOnline) throw new CallError('offline', NEEDS_A_CONNECTION);
      this.sent.push(request);
      return (await this.intercept(request)) ?? this.stage.send(request);
    };
    const timers = { ...memoryDevice().timers, now: () => this.stage.now + this.skew };
    const parts = { transport: { ...noConnection, send }, timers, ...this.parts };
    this.store = createStore(memoryDevice(parts, this.memory, (...use) => this.beforeStorage(...use)));
    await this.store.started;
    return this;
  }

  async signIn(person: Person): Promise<void> {
    await this.store.adoptSession(await this.stage.signIn(person));
    await this.store.syncNow();
  }

  /** Saves, waits for the sync that follows, and returns the undo. */
  async save(...edits: RowEdit[]): Promise<RowEdit[]> {
    const { undo } = await this.store.save(edits);
    await this.store.syncNow();
    return undo;
  }

  async reconnect(): Promise<void> {
    this.isOnline = true;
    await this.store.syncNow();
  }
}

export const task = (id: string, fields: RowFields<'task'>): RowEdit => ({ entity: 'task', id, fields });
export const event = (id: string, fields: RowFields<'event'>): RowEdit => ({ entity: 'event', id, fields });

export function newTask(id: string, { memberId }: Person, fields: RowFields<'task'> = {}): RowEdit {
  return task(id, { memberId, title: id, deadline: '2027-03-05', createdAt: 0, ...fields });
}

export function newEvent(
  id: string,
  { memberId }: Person,
  start: number,
  fields: RowFields<'event'> = {},
): RowEdit {
  return event(id, { memberId, title: id, start, end: start + HOUR, ...fields });
}
