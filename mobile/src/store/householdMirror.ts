import type { Row, RowEdit } from '@family-calendar/shared/model';
import type { ChangeRefusal, PullReply } from '@family-calendar/shared/protocol';
import { hasPro, viewOf } from '@family-calendar/shared/rows';
import { tickClock, type Stamp } from '@family-calendar/shared/sync';
import type { Instant } from '@family-calendar/shared/time';
import { takeTurns } from '../platform/turns';
import { rowKey } from './copy/heldRow';
import { LocalCopy, type CopyPlace, type Timed } from './copy/localCopy';
import { prepareSave } from './prepareSave';
import { ChangeQueue } from './queue/changeQueue';
import type { QueuedChange } from './queue/queueFormat';
import { ShownRows } from './shownRows';
import type { MyHousehold } from './state';
import { isStorageFull } from './stored';

interface Listeners {
  onChange(): void;
  /** There is something to push, or the copy has to be rebuilt. */
  onWork(): void;
}

function keysEditedBy(changes: readonly { edits: readonly RowEdit[] }[]): string[] {
  return changes.flatMap(({ edits }) => edits.map(({ entity, id }) => rowKey(entity, id)));
}

/** One member's household on this device: the local copy, the queue, and what they show together. */
export class HouseholdMirror {
  readonly queue: ChangeQueue;
  /** Null until there is a whole one. A damaged one stays on the screen until its successor is ready. */
  copy: LocalCopy | null = null;
  needsRebuild = true;
  isClosed = false;
  private shown: ShownRows | null = null;
  private latestView: MyHousehold | null = null;
  // Apart, so that a save never waits for a long write of the copy. A queue turn may take a copy turn.
  private readonly queueTurn = takeTurns();
  private readonly copyTurn = takeTurns();

  constructor(
    readonly place: CopyPlace,
    userId: string,
    private readonly listeners: Listeners,
  ) {
    this.queue = new ChangeQueue(place.device, userId, place.memberId);
  }

  async open(): Promise<void> {
    const [copy] = await Promise.all([
      LocalCopy.open(this.place).catch((error: unknown) => this.dropDamaged(error)),
      this.queue.scan().catch(this.place.device.warn),
    ]);
    if (!copy) return;
    this.show(copy);
    await this.read((open) => open.loadKeys(keysEditedBy(this.queue.waiting)));
    if (!this.view()) await this.dropDamaged(new Error('The local copy has no household.'));
  }

  view(): MyHousehold | null {
    const { shown, latestView, place } = this;
    // A member who is leaving is still here until the server has agreed.
    const me = shown?.stored('member', place.memberId) as Row<'member'> | undefined;
    if (!shown || !me || shown.rows.all('household').length === 0) return null;
    const now = place.device.timers.now();
    if (latestView?.rows === shown.rows && latestView.isPro === hasPro(shown.rows, now)) return latestView;
    return (this.latestView = { ...viewOf(shown.rows, now), me: shown.rows.get('member', me.id) ?? me });
  }

  /** Resolves, with the edits that undo them, once the edits are in the queue. */
  save(edits: readonly RowEdit[]): Promise<RowEdit[]> {
    return this.queueTurn(async () => {
      const unheld = keysEditedBy([{ edits }]).filter((key) => !this.copy?.rows.get(key));
      if (this.copy?.loadedFrom !== -Infinity && unheld.length > 0)
        await this.read((copy) => copy.loadKeys(unheld));
      const { shown, copy } = this;
      if (!shown || !copy || this.isClosed) throw new Error('Not saved. Please sign in again.');
      const save = await prepareSave(this.place.device.timers, shown.stored, edits);
      if (save.edits.length > 0) await this.replay(await this.queue.append(save.edits, this.nextStamp(copy)));
      return save.undo;
    });
  }

  /** Takes in what another tab has queued, or has done about a refusal. */
  rescan(): Promise<void> {
    return this.queueTurn(async () => {
      const changes = await this.queue.scan();
      await this.read((copy) => copy.loadKeys(keysEditedBy(changes)));
      await this.replay(changes);
    });
  }

  discard(keys: readonly string[]): Promise<void> {
    return this.queueTurn(() => this.queue.discard(keys)).then(this.listeners.onChange);
  }

  async loadHistory(from: Instant): Promise<void> {
    if (this.copy && this.copy.loadedFrom <= from) return;
    const wasRead = await this.read((copy) => copy.loadHistory(from));
    this.listeners.onChange();
    if (!wasRead) throw new Error('Older items need a connection, to be fetched again.');
  }

  /** False if the copy turned out to be damaged. */
  absorb(reply: Timed<PullReply>): Promise<boolean> {
    return this.read((copy) => copy.absorb(reply));
  }

  /** Puts a copy that has been pulled whole in place of the present one. */
  replaceCopy(copy: LocalCopy): Promise<void> {
    return this.queueTurn(() => this.copyTurn(async () => this.show(copy)));
  }

  settle(queueId: string, handled: number, refusals: readonly ChangeRefusal[]): Promise<void> {
    return this.queueTurn(async () => {
      for (const change of this.queue.settle(queueId, handled, refusals)) this.shown?.withdraw(change);
    });
  }

  /** Shows what has been pulled, writes it, and only then lets the settled changes go. */
  async commit(): Promise<void> {
    this.listeners.onChange();
    const isSafe = await this.copyTurn(async () => {
      const { copy } = this;
      if (!copy || this.isClosed || this.needsRebuild) return false;
      try {
        this.needsRebuild = !(await copy.flush());
        return !this.needsRebuild;
      } catch (error) {
        if (copy.isOnDisk && !isStorageFull(error)) await this.dropDamaged(error);
        else this.place.device.warn(error);
        // With no copy on disk, no launch can show the rows as they were before those changes.
        return !copy.isOnDisk;
      }
    });
    if (isSafe)
      await this.queueTurn(async () => this.isClosed || this.queue.tidy()).catch(this.place.device.warn);
  }

  /** Resolves once nothing more will be written. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.queueTurn(() => this.copyTurn(async () => undefined));
  }

  /** For a closed mirror whose member is gone. Unsent changes stay, and are shown as refused. */
  async leave(): Promise<void> {
    const { disk, memberId } = this.place;
    const leaving = this.queue.waiting.filter(({ edits }) =>
      edits.some(({ entity, id, fields }) => entity === 'member' && id === memberId && fields.deleted),
    );
    await disk.erase();
    await this.queue.tidy();
    await this.queue.discard(leaving.map(({ key }) => key));
  }

  private nextStamp(copy: LocalCopy): Stamp {
    const last = Math.max(copy.clock.last, this.queue.latestStoredStamp());
    copy.clock = tickClock({ ...copy.clock, last }, this.place.device.timers.now());
    return copy.clock.last;
  }

  private async replay(changes: readonly QueuedChange[]): Promise<void> {
    for (const [index, change] of changes.entries()) {
      if (index > 0) await this.place.device.timers.breathe();
      this.shown?.replay(change);
    }
    this.listeners.onChange();
    if (changes.length > 0) this.listeners.onWork();
  }

  private show(copy: LocalCopy): void {
    const shown = new ShownRows(copy.rows);
    copy.onRow = (held) => shown.confirm(held);
    copy.rows.all().forEach(copy.onRow);
    this.queue.waiting.forEach((change) => shown.replay(change));
    this.copy = copy;
    this.shown = shown;
    this.needsRebuild = false;
  }

  private read(work: (copy: LocalCopy) => Promise<void>): Promise<boolean> {
    return this.copyTurn(async () => {
      if (!this.copy || this.isClosed) return false;
      try {
        await work(this.copy);
        return true;
      } catch (error) {
        await this.dropDamaged(error);
        this.listeners.onWork();
        return false;
      }
    });
  }

  private async dropDamaged(error: unknown): Promise<null> {
    const { device, disk } = this.place;
    device.warn(error);
    this.needsRebuild = true;
    await disk.erase().catch(device.warn);
    return null;
  }
}
