import assert from 'node:assert/strict';
import type { RowEdit } from '@family-calendar/shared/model';
import type { Instant } from '@family-calendar/shared/time';
import type { KeyValueStorage } from '../mobile/src/platform/ports';
import { createStore, type Store } from '../mobile/src/store/store';
import { Memory, memoryDevice, type StorageHook } from '../mobile/src/testing/memoryDevice';
import type { Chance } from './chance';
import type { Ledger, Save } from './ledger';
import type { Network } from './network';
import type { Person, Stage } from './stage';

export interface World {
  stage: Stage;
  chance: Chance;
  ledger: Ledger;
  network: Network;
  /** Slow storage calls, and storage events on their way to another tab. */
  heldUp: (() => void)[];
  isCalm: boolean;
  nextNumber(): number;
  /** Something that the store must never do happened outside the step that is running. */
  fail(error: unknown): void;
}

/** A phone, or a browser with several tabs. */
export class Phone {
  readonly memory = new Memory();
  apps: App[] = [];
  isOnline = true;
  skew = 0;
  hasSteadyClock = true;
  readonly full = new Set<Parameters<StorageHook>[1]>();
  /** Its session may have been ended on purpose, or lost to a full storage. */
  mayBeSignedOut = false;
  lostSession = false;
  wasDamaged = false;

  constructor(
    readonly world: World,
    readonly number: number,
    readonly owner: Person,
    readonly tabs: number,
  ) {}

  /** Starts the app in place of each one that has died. */
  launch(): void {
    this.apps = this.apps.filter((app) => app.isAlive);
    while (this.apps.length < this.tabs) this.apps.push(new App(this));
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const app of this.apps) if (app.isAlive) app.emit('connection', isOnline);
  }
}

/** One run of the real store, from its launch to its death. */
export class App {
  readonly store: Store;
  isAlive = true;
  /** It dies just before this many more storage writes have been made. */
  writesToLive = Infinity;
  saving: Save | null = null;
  /** Undoes the latest save. */
  undo: RowEdit[] = [];
  private readonly launch: number;
  private readonly launchedBefore: number;
  private readonly timers = new Set<{ due: Instant; run(): void }>();
  private readonly listeners = {
    connection: new Set<(on: boolean) => void>(),
    storage: new Set<() => void>(),
  };

  constructor(readonly phone: Phone) {
    const { stage, chance, network, ledger, nextNumber } = phone.world;
    this.launch = nextNumber();
    this.launchedBefore =
      ledger.saves.find((save) => phone.apps.some((app) => app.saving === save))?.order ??
      ledger.saves.length;
    const listen =
      <Listener>(set: Set<Listener>) =>
      (listener: Listener) => (set.add(listener), () => void set.delete(listener));
    const transport = network.transportFor({ isUp: () => this.isAlive && phone.isOnline });
    const device = memoryDevice(
      {
        transport,
        newId: () => `id${nextNumber()}`,
        warn: (error) => this.warned(error),
        surroundings: {
          onForegroundChange: (listener) => (listener(true), () => {}),
          onConnectionChange: listen(this.listeners.connection),
          onStorageChange: listen(this.listeners.storage),
        },
        timers: {
          now: () => stage.now + phone.skew,
          jitter: () => chance.between(0, 100) / 100,
          breathe: async () => {},
          after: (ms, run) => listen(this.timers)({ due: stage.now + ms, run }),
        },
      },
      phone.memory,
      (use, storage) => this.beforeStorage(use, storage),
    );
    this.store = createStore({ ...device, storage: this.watched(device.storage) });
  }

  emit(event: keyof App['listeners'], on = true): void {
    for (const listener of this.listeners[event]) listener(on);
  }

  runDueTimers(): void {
    for (const timer of [...this.timers]) {
      if (this.isAlive && timer.due <= this.phone.world.stage.now && this.timers.delete(timer)) timer.run();
    }
  }

  /** Writes down a save around `run`, which makes it. */
  record(edits: readonly RowEdit[], run: () => Promise<unknown>): void {
    const { phone, store, launch, launchedBefore } = this;
    const { ledger, stage, fail } = phone.world;
    const { rows, me } = store.getState().view!;
    const save: Save = {
      ...{ order: ledger.saves.length, memberId: me.id, phone: phone.number, launch, launchedBefore },
      at: stage.now,
      hadSteadyClock: phone.hasSteadyClock,
      saw: new Map(edits.map(({ entity, id }) => [`${entity}/${id}`, rows.get(entity, id)])),
      changes: [],
      outcome: 'unknown',
    };
    ledger.saves.push((this.saving = save));
    const end = (outcome: Save['outcome']) => {
      save.outcome = outcome;
      ledger.count(`saves ${outcome === 'saved' ? 'made' : 'shown as failed'}`);
      this.saving = null;
    };
    run()
      .then(
        () => {
          end('saved');
          assertTypedWasQueued(edits, save);
        },
        (error: Error) => {
          end('failed');
          assert.match(error.message, /^Not saved\./);
        },
      )
      .catch(fail);
  }

  private watched(storage: KeyValueStorage): KeyValueStorage {
    return {
      ...storage,
      multiSet: (entries) => {
        for (const [, text] of entries)
          if (text.includes('"queueId"')) this.saving?.changes.push(JSON.parse(text));
        return storage.multiSet(entries);
      },
    };
  }

  private async beforeStorage(...[use, storage]: Parameters<StorageHook>): Promise<void> {
    const { chance, heldUp, ledger, isCalm } = this.phone.world;
    if (this.isAlive && !isCalm && chance.oneIn(25))
      await new Promise<void>((resolve) => heldUp.push(resolve));
    if (this.isAlive && use !== 'read' && this.writesToLive-- <= 0) {
      this.isAlive = false;
      ledger.count('deaths before a write');
    }
    // A promise of its own: a shared one would keep every dead app in memory.
    if (!this.isAlive) return new Promise<never>(() => {});
    if (use === 'write' && this.phone.full.has(storage)) {
      ledger.count('writes to a full storage');
      throw new Error('database or disk is full');
    }
    if (use === 'read' || storage === 'disk') return;
    for (const other of this.phone.apps)
      if (other !== this) heldUp.push(() => other.isAlive && other.emit('storage'));
  }

  private warned(error: unknown): void {
    const { wasDamaged, tabs, world } = this.phone;
    const isExpected =
      /disk is full|^CallError/.test(String(error)) ||
      wasDamaged ||
      (tabs > 1 && /is gone/.test(String(error)));
    if (this.isAlive && !isExpected) world.fail(error);
  }
}

/** Text is never typed twice in a history, so all of it is news that the queue must hold. */
function assertTypedWasQueued(edits: readonly RowEdit[], { changes, saw }: Save): void {
  const queued = JSON.stringify(changes);
  for (const { entity, id, fields } of edits) {
    const seen = JSON.stringify(saw.get(`${entity}/${id}`) ?? {});
    for (const [typed] of JSON.stringify(fields).matchAll(/"new \d+"/g)) {
      assert.ok(queued.includes(typed) || seen.includes(typed), `${typed} was saved but not queued.`);
    }
  }
}
