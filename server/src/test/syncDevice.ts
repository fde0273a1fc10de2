import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { EntityName, Row, RowEdit } from '@family-calendar/shared/model';
import {
  FIRST_CURSOR,
  type ChangeRefusal,
  type PullReply,
  type PushReply,
} from '@family-calendar/shared/protocol';
import {
  NEW_CLOCK,
  decodeRow,
  hearServer,
  inBatches,
  isSealed,
  prepareEdits,
  stampAt,
  tickClock,
  type Change,
  type WireRow,
} from '@family-calendar/shared/sync';
import { bodyOf, type TestMember } from './people';

/** The least that speaks the sync protocol, for tests of the server. The app's store has its own. */
export class SyncDevice {
  readonly queueId = randomUUID();
  readonly held = new Map<string, WireRow>();
  /** Every reply's text, for searching. */
  readonly heard: string[] = [];
  cursor = FIRST_CURSOR;
  queued: Change[] = [];
  private seq = 0;
  private acknowledged = 0;
  private clock = NEW_CLOCK;

  constructor(public user: TestMember) {}

  static async of(user: TestMember): Promise<SyncDevice> {
    const device = new SyncDevice(user);
    await device.pull();
    return device;
  }

  get memberId(): string {
    return this.user.memberId;
  }

  /** The confirmed row, deleted or not. */
  row = <Entity extends EntityName>(entity: Entity, id: string): Row<Entity> | undefined => {
    const wire = this.held.get(`${entity} ${id}`);
    return ((wire && decodeRow(wire)?.row) ?? undefined) as Row<Entity> | undefined;
  };

  /** Queues the edits exactly as given. */
  queueRaw(edits: unknown[], editedAt?: number): void {
    this.clock = tickClock(this.clock, Date.now());
    const stamp = editedAt === undefined ? this.clock.last : stampAt(editedAt);
    this.queued.push({ seq: ++this.seq, stamp, edits: edits as RowEdit[] });
  }

  /** Queues the edits as the app would. */
  queue(edits: RowEdit[], editedAt?: number): void {
    const prepared = prepareEdits(this.row, edits);
    assert.ok('edits' in prepared, JSON.stringify(prepared));
    for (const batch of inBatches(prepared.edits)) this.queueRaw(batch, editedAt);
  }

  async push(): Promise<ChangeRefusal[]> {
    const refusals: ChangeRefusal[] = [];
    do {
      const { queueId, acknowledged, cursor } = this;
      const changes = this.queued.slice(0, 1);
      const reply = await bodyOf<PushReply>(
        this.user.post('/sync', { queueId, acknowledged, ...cursor, changes }),
      );
      await this.take(reply);
      refusals.push(...reply.refusals);
      this.acknowledged = reply.handled;
      this.queued = this.queued.filter(({ seq }) => seq > reply.handled);
    } while (this.queued.length > 0);
    return refusals;
  }

  async pull(): Promise<PullReply> {
    const reply = await bodyOf<PullReply>(this.user.get('/sync').query(this.cursor));
    await this.take(reply);
    return reply;
  }

  /** Edits that must be accepted. */
  async save(...edits: RowEdit[]): Promise<void> {
    await this.pull();
    this.queue(edits);
    assert.deepEqual(await this.push(), []);
  }

  /** The refusal, if there is one. */
  async attempt(...edits: unknown[]): Promise<ChangeRefusal | undefined> {
    this.queueRaw(edits);
    return (await this.push())[0];
  }

  private async take(reply: PullReply): Promise<void> {
    this.heard.push(JSON.stringify(reply));
    this.clock = hearServer(this.clock, reply, Date.now());
    if (reply.restored) {
      for (const rows of inBatches([...this.held.values()].filter(isSealed))) {
        await bodyOf(this.user.post('/sync/recover', { rows }));
      }
      this.held.clear();
    }
    for (const wire of reply.rows) this.held.set(`${wire[0]} ${wire[1]}`, wire);
    this.cursor = reply.restored ? FIRST_CURSOR : { since: reply.since, era: reply.era };
    if (reply.more || reply.restored) await this.pull();
  }
}
