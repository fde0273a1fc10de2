import { FIRST_CURSOR, type PullReply, type SyncCursor } from '@family-calendar/shared/protocol';
import { ALL_TIME } from '@family-calendar/shared/rows';
import { NEW_CLOCK, hearServer, type StampClock } from '@family-calendar/shared/sync';
import { DAY, type Instant } from '@family-calendar/shared/time';
import type { DiskRecord, RowDisk } from '../../platform/ports';
import type { Device } from '../device';
import { inSlices } from '../inSlices';
import { COPY_VERSION, readHead, type CopyHead } from './copyHead';
import { holdRow, readRecord, type HeldRow } from './heldRow';
import { HeldRows } from './heldRows';
import { followersLieAt, leaderOf } from './shelfLife';

/** How far back rows are loaded at start. */
const RECENT = 35 * DAY;
const BEYOND_ALL = ALL_TIME.end + 1;
/** The offset to the server is not written again for less than this. */
const DRIFT_MS = 2000;
const SLOW_REPLY_MS = 30_000;

/** By the device's own clock. */
export type Timed<Reply> = Reply & { askedAt: Instant; receivedAt: Instant };

export interface CopyPlace {
  device: Device;
  disk: RowDisk;
  householdId: string;
  memberId: string;
}

/**
 * The rows that the server has confirmed: the recent ones in memory, and all of them on disk.
 * Its async methods must take turns. One that reads throws if the disk is damaged.
 */
export class LocalCopy {
  readonly rows = new HeldRows();
  cursor: SyncCursor = FIRST_CURSOR;
  clock: StampClock = NEW_CLOCK;
  loadedFrom: Instant = -Infinity;
  /** Told of each row that comes into memory or changes there. */
  onRow: (held: HeldRow) => void = () => undefined;
  /** The disk holds everything up to this. */
  private written: CopyHead | null = null;

  constructor(private readonly place: CopyPlace) {}

  /** Null when the disk holds no whole copy for this member. */
  static async open(place: CopyPlace): Promise<LocalCopy | null> {
    const from = place.device.timers.now() - RECENT;
    const { head: text, records } = await place.disk.readBetween(from, BEYOND_ALL);
    const head = readHead(text, place.memberId);
    if (!head) return null;
    const copy = new LocalCopy(place);
    copy.written = head;
    copy.cursor = { since: head.since, era: head.era };
    copy.clock = head.clock;
    copy.loadedFrom = from;
    copy.take(records);
    return copy;
  }

  get isOnDisk(): boolean {
    return this.written !== null;
  }

  async loadHistory(from: Instant, to: Instant = this.loadedFrom): Promise<void> {
    if (from >= to) return;
    const { head, records } = await this.place.disk.readBetween(from, to);
    if (!readHead(head, this.place.memberId)) throw new Error('The local copy is gone.');
    await inSlices(this.place.device.timers, records, (slice) => this.take(slice));
    this.loadedFrom = from <= ALL_TIME.start ? -Infinity : Math.min(this.loadedFrom, from);
  }

  /** Makes sure that any of these rows that exists is in memory, with the rows that go with it. */
  async loadKeys(keys: readonly string[]): Promise<void> {
    if (this.loadedFrom === -Infinity) return;
    const absent = keys.filter((key) => !this.rows.get(key));
    let earliest = Infinity;
    for (const at of absent.map(followersLieAt))
      if (at !== null && at < this.loadedFrom) earliest = Math.min(earliest, at);
    await inSlices(this.place.device.timers, absent, async (slice) => {
      for (const record of await this.place.disk.readKeys(slice)) {
        if (readRecord(record).decoded?.row) earliest = Math.min(earliest, record.until, this.loadedFrom);
      }
    });
    // To the very end, because another tab may have just moved them out of the past.
    await this.loadHistory(earliest, BEYOND_ALL);
  }

  async absorb(reply: Timed<PullReply>): Promise<void> {
    // A reply that lay waiting while the phone slept would set the offset wrong by that long.
    const isLate = reply.receivedAt - reply.askedAt > SLOW_REPLY_MS && this.cursor !== FIRST_CURSOR;
    const receivedAt = isLate ? reply.now - this.clock.offset : reply.receivedAt;
    await inSlices(this.place.device.timers, reply.rows, async (slice) => {
      const pulled = slice.map((wire) => holdRow(wire));
      await this.loadKeys(pulled.flatMap(({ key, decoded }) => [key, leaderOf(decoded) ?? key]));
      // Before the rows, so that an edit to one of them is stamped later than it.
      this.clock = hearServer(this.clock, reply, receivedAt);
      for (const held of pulled) {
        this.rows.markUnwritten(held);
        this.put(held);
      }
    });
    this.clock = hearServer(this.clock, reply, receivedAt);
    this.cursor = { since: reply.since, era: reply.era };
  }

  /** False when the disk holds something that these rows cannot be added to, so the copy must be rebuilt. */
  async flush(): Promise<boolean> {
    const head: CopyHead = {
      version: COPY_VERSION,
      memberId: this.place.memberId,
      ...this.cursor,
      clock: this.clock,
    };
    const rows = this.written ? this.rows.dueForWriting() : this.rows.all();
    if (!(await (this.written ? this.addTo(this.written, head, rows) : this.writeWhole(head, rows)))) {
      return !this.written;
    }
    this.rows.markWritten(rows);
    return true;
  }

  /** Another tab may write the same disk, so rows are added only to a copy that is between the two heads. */
  private async addTo(written: CopyHead, head: CopyHead, rows: HeldRow[]): Promise<boolean> {
    const isUnchanged = head.since === written.since && head.era === written.era && rows.length === 0;
    if (isUnchanged && Math.abs(head.clock.offset - written.clock.offset) < DRIFT_MS) return true;
    let isAhead = false;
    const records = rows.map((held) => this.rows.recordOf(held));
    const added = await this.place.disk.write(
      { head: JSON.stringify(head), records, replaceAll: false },
      (text) => {
        const stored = readHead(text, head.memberId);
        if (!stored || (stored.era !== written.era && stored.era !== head.era)) return false;
        isAhead = stored.era === head.era && stored.since > head.since;
        return stored.since >= written.since && stored.since <= head.since;
      },
    );
    if (added || isAhead) this.written = head;
    return added || isAhead;
  }

  /** In slices, under a mark that no reader takes for a head, and that shows if another tab steps in. */
  private async writeWhole(head: CopyHead, rows: HeldRow[]): Promise<boolean> {
    const { disk, device } = this.place;
    const mark = `writing ${device.newId()}`;
    const wasNeeded = await disk.write({ head: mark, records: [], replaceAll: true }, (text) => {
      const stored = readHead(text, head.memberId);
      return stored?.era !== head.era || stored.since < head.since;
    });
    let isMine = true;
    const add = async (text: string, slice: HeldRow[]): Promise<void> => {
      const records = slice.map((held) => this.rows.recordOf(held));
      isMine &&= await disk.write({ head: text, records, replaceAll: false }, (stored) => stored === mark);
    };
    if (wasNeeded) {
      await inSlices(device.timers, rows, (slice) => add(mark, slice));
      await add(JSON.stringify(head), []);
    }
    if (isMine) this.written = head;
    return isMine;
  }

  private take(records: readonly DiskRecord[]): void {
    for (const record of records) if (!this.rows.get(record.key)) this.put(readRecord(record));
  }

  private put(held: HeldRow): void {
    this.rows.put(held);
    this.onRow(held);
  }
}
