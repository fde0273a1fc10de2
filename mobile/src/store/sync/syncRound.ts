import type { PullReply, PushReply } from '@family-calendar/shared/protocol';
import { ALL_TIME } from '@family-calendar/shared/rows';
import { inBatches, isSealed, nextPush } from '@family-calendar/shared/sync';
import { CallError, failedWith } from '../../api/callError';
import type { ApiClient } from '../../api/client';
import { pullRows, pushChanges, recoverRows } from '../../api/sync';
import { LocalCopy, type Timed } from '../copy/localCopy';
import type { QueuedChange } from '../queue/queueFormat';
import type { HouseholdMirror } from '../householdMirror';

/** A copy that cannot be kept is rebuilt this often in one round, and then after a pause. */
const MOST_REBUILDS = 3;

/** The changes at the head of the queue that can go in one push. */
function nextChanges(waiting: readonly QueuedChange[]): QueuedChange[] {
  const otherQueue = waiting.findIndex(({ queueId }) => queueId !== waiting[0]?.queueId);
  return nextPush(otherQueue < 0 ? waiting : waiting.slice(0, otherQueue));
}

/** Pushes all that waits and pulls all that is new. It throws when the server cannot be reached. */
export async function syncRound(mirror: HouseholdMirror, api: ApiClient): Promise<void> {
  const { place, queue } = mirror;
  const { householdId } = place;

  async function timed<Reply extends PullReply>(call: Promise<Reply>): Promise<Timed<Reply>> {
    const askedAt = place.device.timers.now();
    const reply = await call;
    if (reply.memberId !== place.memberId || mirror.isClosed) {
      throw new CallError('noHousehold', 'You are no longer in this household.');
    }
    return { ...reply, askedAt, receivedAt: place.device.timers.now() };
  }

  function pull(copy: LocalCopy): Promise<Timed<PullReply>> {
    return timed(pullRows(api, { ...copy.cursor, householdId }));
  }

  /** Gives a server that has lost history every row that this device holds. */
  async function giveBack(copy: LocalCopy): Promise<void> {
    await mirror.loadHistory(ALL_TIME.start).catch(place.device.warn);
    const held = copy.rows.all().map(({ wire }) => wire);
    for (const rows of inBatches(held.filter(isSealed))) await recoverRows(api, householdId, rows);
    mirror.needsRebuild = true;
    // Its cursor points into history that is gone, and would pass for being ahead of the new copy's.
    await place.disk.erase().catch(place.device.warn);
  }

  async function rebuild(): Promise<void> {
    const copy = new LocalCopy(place);
    for (let more = true; more;) {
      const reply = await pull(copy);
      if (reply.restored) return;
      await copy.absorb(reply);
      more = reply.more;
    }
    await mirror.replaceCopy(copy);
  }

  /** False if the copy has to be rebuilt first. */
  async function readToEnd(copy: LocalCopy, first: Timed<PullReply>): Promise<boolean> {
    for (let reply = first; ; reply = await pull(copy)) {
      if (reply.restored) await giveBack(copy);
      if (reply.restored || !(await mirror.absorb(reply))) return false;
      if (!reply.more) return true;
    }
  }

  function send(
    copy: LocalCopy,
    queueId: string,
    handled: number,
    changes: QueuedChange[],
  ): Promise<PushReply> {
    return pushChanges(api, {
      ...copy.cursor,
      householdId,
      queueId,
      acknowledged: queue.acknowledged(queueId, handled),
      changes: changes.map(({ seq, stamp, edits }) => ({ seq, stamp, edits })),
    });
  }

  async function push(copy: LocalCopy, changes: QueuedChange[]): Promise<void> {
    const [first] = changes;
    if (!first) return;
    const { queueId, seq } = first;
    let reply: Timed<PushReply>;
    try {
      reply = await timed(send(copy, queueId, seq - 1, changes));
    } catch (error) {
      // Such as a proxy's limit on size. What can never get through must not hold up the rest.
      if (!failedWith(error, 'tooLarge', 'invalid')) throw error;
      if (changes.length > 1) return push(copy, [first]);
      const { message } = error as CallError;
      return mirror.settle(queueId, seq, [{ seq, status: 400, code: 'invalid', message, editIndexes: null }]);
    }
    if (!(await readToEnd(copy, reply))) return;
    if (reply.handled < seq) throw new Error('The server takes no more until its refusals are stored.');
    await mirror.settle(queueId, reply.handled, reply.refusals);
    if (reply.refusals.length > 0 && !queue.waiting.some((change) => change.queueId === queueId)) {
      // No later push of this queue may come to say that its refusals have been stored.
      await mirror.commit();
      // Another tab may have pushed further, and only that tab can store those refusals.
      await send(copy, queueId, Math.min(reply.handled, changes.at(-1)?.seq ?? seq), []);
    }
  }

  let rebuilds = 0;
  do {
    const { copy } = mirror;
    if (!copy || mirror.needsRebuild) {
      if (++rebuilds > MOST_REBUILDS) throw new Error('The local copy cannot be rebuilt.');
      await rebuild();
    } else if (queue.waiting.length > 0) await push(copy, nextChanges(queue.waiting));
    else await readToEnd(copy, await pull(copy));
    await mirror.commit();
  } while (!mirror.isClosed && (mirror.needsRebuild || queue.waiting.length > 0));
}
