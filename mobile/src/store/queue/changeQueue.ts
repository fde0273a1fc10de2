import type { RowEdit } from '@family-calendar/shared/model';
import type { ChangeRefusal } from '@family-calendar/shared/protocol';
import { inBatches, instantOf, type Stamp } from '@family-calendar/shared/sync';
import { HOUR } from '@family-calendar/shared/time';
import type { Device } from '../device';
import { keysUnder, notSavedError, readEntries, readStored, removeKeys, userPrefix } from '../stored';
import {
  QUEUE_VERSION,
  bySaveOrder,
  storedChange,
  storedRefusal,
  type QueuedChange,
  type StoredRefusal,
} from './queueFormat';
import { groupRefusals, type Refusal, type RefusedSave } from './refusedSaves';

const LEFT_HOUSEHOLD = {
  code: 'leftHousehold',
  message: 'This was for a household that you are no longer in.',
} as const;
const UNREADABLE = {
  code: 'unreadable',
  message: 'A change that was waiting on this device can no longer be read.',
} as const;

/** A change that the server has handled, and that is still in the storage. */
interface Settled {
  change: QueuedChange;
  /** Must be stored before the change is removed. */
  refusals: Map<string, StoredRefusal>;
}

/**
 * A user's changes that the server has not confirmed, and those that it refused, each under its own key.
 * Every launch and tab numbers its changes under a queue id of its own and may push anyone's, so tabs
 * need no lock. Its async methods must take turns.
 */
export class ChangeQueue {
  waiting: readonly QueuedChange[] = [];
  refused: readonly RefusedSave[] = [];
  private readonly refusals = new Map<string, Refusal>();
  private readonly settled = new Set<Settled>();
  private readonly seenKeys = new Set<string>();
  private readonly prefix: string;
  private own: { queueId: string; seq: number } | null = null;

  constructor(
    private readonly device: Device,
    userId: string,
    private readonly memberId: string,
  ) {
    this.prefix = `${userPrefix(userId)}queue/`;
  }

  /** Reads what earlier launches and other tabs have stored, and returns the changes among it. */
  async scan(): Promise<QueuedChange[]> {
    const { storage, timers, warn } = this.device;
    const keys = new Set(await keysUnder(storage, this.prefix));
    const found: QueuedChange[] = [];
    const unseen = [...keys].filter((key) => !this.seenKeys.has(key));
    for (const [key, text] of await readEntries(storage, unseen)) {
      const change = readStored(text, storedChange);
      if (change && !keys.has(this.keyOf(change.queueId, change.lastSeq))) {
        // Its save was cut short and never said "saved", unless another tab is still writing it.
        if (timers.now() - instantOf(change.stamp) > HOUR) await removeKeys(storage, [key]).catch(warn);
        continue;
      }
      this.seenKeys.add(key);
      if (change?.memberId === this.memberId) found.push({ ...change, key });
      else this.show(key, change ? { ...change, ...LEFT_HOUSEHOLD } : readStored(text, storedRefusal));
    }
    const unstored = new Set([...this.settled].flatMap(({ refusals }) => [...refusals.keys()]));
    this.hide([...this.refusals.keys()].filter((key) => !keys.has(key) && !unstored.has(key)));
    this.enqueue(found);
    return found;
  }

  /** Stores all of a save or none of it. */
  async append(edits: readonly RowEdit[], stamp: Stamp): Promise<QueuedChange[]> {
    const { storage, timers, newId, warn } = this.device;
    const { queueId, seq } = this.own ?? { queueId: newId(), seq: 0 };
    const batches = inBatches(edits);
    const lastSeq = seq + batches.length;
    const changes: QueuedChange[] = [];
    try {
      for (const batch of batches) {
        if (changes.length > 0) await timers.breathe();
        const numbered = { queueId, seq: seq + changes.length + 1, lastSeq };
        const change = {
          version: QUEUE_VERSION,
          memberId: this.memberId,
          ...numbered,
          stamp,
          edits: batch,
        } as const;
        const key = this.keyOf(queueId, change.seq);
        changes.push({ ...change, key });
        this.seenKeys.add(key);
        await storage.multiSet([[key, JSON.stringify(change)]]);
      }
    } catch (cause) {
      // Its numbers are never used again, in case a part of it stays behind.
      this.own = null;
      await removeKeys(storage, changes.map(({ key }) => key).reverse()).catch(warn);
      throw notSavedError(cause);
    }
    this.own = { queueId, seq: lastSeq };
    this.enqueue(changes);
    return changes;
  }

  /** Takes the handled changes out of those waiting, and returns them. `tidy` removes them from storage. */
  settle(queueId: string, handled: number, refusals: readonly ChangeRefusal[]): QueuedChange[] {
    const isHandled = (change: QueuedChange): boolean => change.queueId === queueId && change.seq <= handled;
    const changes = this.waiting.filter(isHandled);
    this.waiting = this.waiting.filter((change) => !isHandled(change));
    for (const change of changes) {
      const { version, memberId, stamp } = change;
      const kept = new Map<string, StoredRefusal>();
      for (const { code, message, editIndexes } of refusals.filter(({ seq }) => seq === change.seq)) {
        const edits = change.edits.filter((_, index) => editIndexes?.includes(index) ?? true);
        const key = `${change.key}/refused/${kept.size}`;
        kept.set(key, { version, memberId, stamp, code, message, edits });
        this.seenKeys.add(key);
        this.show(key, kept.get(key));
      }
      this.settled.add({ change, refusals: kept });
    }
    return changes;
  }

  /** Call it once the local copy on disk shows what became of the settled changes. */
  async tidy(): Promise<void> {
    const { storage } = this.device;
    // The accepted ones go first, which makes room for the refusals.
    for (const withRefusals of [false, true]) {
      const due = [...this.settled].filter(({ refusals }) => withRefusals || refusals.size === 0);
      const entries = due.flatMap(({ refusals }) => [...refusals]).filter(([key]) => this.refusals.has(key));
      if (entries.length > 0)
        await storage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]));
      await removeKeys(
        storage,
        due.map(({ change }) => change.key),
      );
      due.forEach((settled) => this.settled.delete(settled));
    }
  }

  /** A new change is stamped later than this, so that the next launch reads the queue in the order of saving. */
  latestStoredStamp(): Stamp {
    const settled = [...this.settled].map(({ change }) => change);
    return [...settled, ...this.waiting].reduce((latest, { stamp }) => Math.max(latest, stamp), 0);
  }

  /** The number up to which the server may forget this queue's outcomes. */
  acknowledged(queueId: string, handled: number): number {
    const unstored = [...this.settled].filter(({ change }) => change.queueId === queueId);
    return unstored.reduce((least, { change }) => Math.min(least, change.seq - 1), handled);
  }

  async discard(keys: readonly string[]): Promise<void> {
    await removeKeys(this.device.storage, keys);
    this.hide(keys);
  }

  private keyOf(queueId: string, seq: number): string {
    return `${this.prefix}${queueId}/${seq}`;
  }

  private enqueue(changes: readonly QueuedChange[]): void {
    if (changes.length > 0) this.waiting = [...this.waiting, ...changes].sort(bySaveOrder);
  }

  private show(key: string, stored: (Omit<Refusal, 'key'> & { memberId: string }) | undefined): void {
    const refusal = stored ?? { ...UNREADABLE, stamp: 0, edits: [] };
    const isElsewhere = stored !== undefined && stored.memberId !== this.memberId;
    this.refusals.set(key, { ...refusal, ...(isElsewhere && LEFT_HOUSEHOLD), key });
    this.refused = groupRefusals([...this.refusals.values()]);
  }

  private hide(keys: readonly string[]): void {
    if (keys.filter((key) => this.refusals.delete(key)).length > 0) {
      this.refused = groupRefusals([...this.refusals.values()]);
    }
  }
}
