import {
  REFUSAL_STATUS,
  changeBody,
  type ChangeRefusal,
  type PushReply,
  type pushRequest,
} from '@family-calendar/shared/protocol';
import {
  SYNC_LIMITS,
  checkEdit,
  clampStamp,
  instantOf,
  isProblem,
  splitGroupProblem,
  type CheckedEdit,
  type Stamp,
} from '@family-calendar/shared/sync';
import { DAY } from '@family-calendar/shared/time';
import * as z from 'zod';
import type { Database } from '../../db/database';
import { readQueue, saveQueue } from '../../db/sync/queues';
import type { QueueRecord } from '../../db/tables';
import type { MemberCaller, ServerContext } from '../context';
import { describeFault } from '../faults';
import { HouseholdWrite } from './householdWrite';
import { judge, refusedWhole, type Refusal, type Submission, type Verdict } from './judge';
import { isAheadOfHistory, notInHousehold, readPage, restoredPage, type Page } from './pull';
import { proUntil, saveRows } from './saveRows';

type Push = z.output<typeof pushRequest>;
type PushPage = Page<PushReply>;

/** How long work that was done offline under Pro is still taken after Pro has ended. */
const OFFLINE_GRACE = 90 * DAY;
/** Past this, a queue waits until its device has acknowledged some. */
const MOST_REFUSALS_KEPT = 2000;

const compiledChange = z.compile(changeBody);

/** The change's edits with their values tidied, or what is wrong with it. */
function readChange(change: unknown): { stamp: Stamp; edits: CheckedEdit[] } | string {
  const { data, error } = compiledChange.safeParse(change);
  if (!data)
    return error.issues[0]?.code === 'too_big'
      ? 'This change is too large.'
      : 'This change could not be read.';
  const edits = new Map<string, CheckedEdit>();
  for (const unchecked of data.edits) {
    const edit = checkEdit(unchecked);
    if (isProblem(edit)) return edit.message;
    const problem = splitGroupProblem(edit);
    if (problem) return problem.message;
    edits.set(`${edit.entity} ${edit.id}`, edit);
  }
  return edits.size < data.edits.length
    ? 'A change may edit each row once.'
    : { stamp: data.stamp, edits: [...edits.values()] };
}

function hadPro({ rows, head, now }: HouseholdWrite, stamp: Stamp): boolean {
  const editedAt = Math.max(Math.min(instantOf(stamp), now), now - OFFLINE_GRACE);
  return editedAt < Math.max(head.proHeldUntil, proUntil(rows));
}

/** A fault in a rule would recur at every retry, so it refuses the change. A database fault fails the push. */
async function verdictOn(
  { logger }: ServerContext,
  { rows }: HouseholdWrite,
  submission: Submission,
): Promise<Verdict> {
  await rows.settle(() => submission.edits.map(({ entity, id }) => rows.stored(entity, id)));
  const result = await rows.settle((): Verdict | { fault: unknown } => {
    try {
      return judge(rows, submission);
    } catch (fault) {
      return { fault };
    }
  });
  if (!('fault' in result)) return result;
  logger.error({ fault: describeFault(result.fault) }, 'A change could not be judged.');
  return refusedWhole('invalid', 'The server could not make sense of this change.');
}

async function applyChange(
  context: ServerContext,
  write: HouseholdWrite,
  queue: QueueRecord,
  change: unknown,
): Promise<Refusal[]> {
  const read = readChange(change);
  if (typeof read === 'string') return refusedWhole('invalid', read).refusals;
  const { memberId } = queue;
  const stamp = Math.max(clampStamp(read.stamp, write.now, write.head.latestStamp), queue.lastStamp);
  const isPro = (): boolean => hadPro(write, stamp);
  const { accepted, refusals } = await verdictOn(context, write, {
    memberId,
    edits: read.edits,
    stamp,
    isPro,
  });
  await saveRows(write, accepted, memberId);
  // A device never hears a refused change's stamp, so its next launch could lose to a change lifted that far.
  queue.lastStamp = Math.min(stamp, write.head.latestStamp);
  return refusals;
}

/** The member is looked up again under the lock, in case they were removed since the request began. */
export async function openAsMember(
  context: ServerContext,
  trx: Database,
  { householdId, memberId }: MemberCaller,
): Promise<HouseholdWrite> {
  const write = await HouseholdWrite.open(context, trx, householdId);
  const me = await write?.rows.settle(() => write.rows.get('member', memberId));
  if (!write || !me || me.deleted) throw notInHousehold();
  return write;
}

/** The outcomes are stored in the transaction that applies the changes, so each is applied once. */
async function pushWithin(
  context: ServerContext,
  trx: Database,
  caller: MemberCaller,
  push: Push,
): Promise<PushPage> {
  const { householdId, memberId } = caller;
  const write = await openAsMember(context, trx, caller);
  const key = { householdId, memberId, queueId: push.queueId };
  const stored = await readQueue(trx, key);
  const queue = stored ? { ...stored } : { ...key, handled: 0, lastStamp: 0, refusals: '[]' };
  const refusals = (JSON.parse(queue.refusals) as ChangeRefusal[]).filter(
    ({ seq }) => seq > push.acknowledged,
  );
  const withOutcomes = ({ envelope, slices }: Page): PushPage => ({
    envelope: Object.assign(envelope, { handled: queue.handled, refusals }),
    slices,
  });
  if (await isAheadOfHistory(trx, write.head, push))
    return withOutcomes(restoredPage(write.head, memberId, push, write.now));

  let editCount = 0;
  for (const change of push.changes) {
    const { seq, edits } = change;
    if (seq <= queue.handled) continue;
    if (editCount >= SYNC_LIMITS.edits || refusals.length >= MOST_REFUSALS_KEPT) break;
    editCount += Array.isArray(edits) ? edits.length : 0;
    const refused = await applyChange(context, write, queue, change);
    refusals.push(...refused.map((refusal) => ({ seq, status: REFUSAL_STATUS[refusal.code], ...refusal })));
    queue.handled = seq;
  }
  queue.refusals = JSON.stringify(refusals);
  if (queue.handled > 0) await saveQueue(trx, queue, stored);
  await write.finish();
  return withOutcomes(await readPage(trx, write.head, memberId, push.since, write.now));
}

export function push(context: ServerContext, caller: MemberCaller, request: Push): Promise<PushPage> {
  return context.connection.commitSoon((trx) => pushWithin(context, trx, caller, request));
}
