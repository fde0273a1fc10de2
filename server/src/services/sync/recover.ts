import { hasOrganiser } from '@family-calendar/shared/access';
import type { EntityName, Row } from '@family-calendar/shared/model';
import type { RecoverReply } from '@family-calendar/shared/protocol';
import {
  isEntityName,
  mergeCopies,
  unpackRow,
  type SealedRow,
  type StampedRow,
} from '@family-calendar/shared/sync';
import { membershipOf } from '../../db/accounts/memberships';
import { readEntries } from '../../db/sync/feed';
import type { MemberCaller, ServerContext } from '../context';
import type { RowChange } from './dependants';
import type { HouseholdWrite } from './householdWrite';
import { rowsAfter } from './judge';
import { openAsMember } from './push';
import { saveRows } from './saveRows';
import { sealOf } from './seals';

/** No real row nests this deep, and a deeper one could overflow the stack while it is checked. */
const MOST_DEPTH = 8;

interface HeldRow {
  entity: EntityName;
  held: StampedRow;
}

function isShallow(value: unknown, depthLeft: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return depthLeft > 0 && Object.values(value).every((inner) => isShallow(inner, depthLeft - 1));
}

/** A good seal shows that this household once had exactly this row, so no role check is needed. */
function unseal(secret: string, wire: unknown): HeldRow[] {
  if (!Array.isArray(wire) || !isShallow(wire, MOST_DEPTH)) return [];
  if (wire[4] !== sealOf(secret, JSON.stringify(wire.slice(0, 4)))) return [];
  const [entity] = wire as SealedRow;
  return isEntityName(entity) ? [{ entity, held: unpackRow(entity, wire as SealedRow) }] : [];
}

/** A row that has a feed entry but is not stored was erased with its owner's account, and stays erased. */
async function wasErased({ trx, head }: HouseholdWrite, { entity, after }: RowChange): Promise<boolean> {
  return (await readEntries(trx, head.householdId, entity, [after.row.id])).length > 0;
}

/** Someone who has joined a household again since the restore does not get a second seat. */
async function withOneSeat({ trx }: HouseholdWrite, change: RowChange): Promise<RowChange> {
  const member = change.after.row as Row<'member'>;
  const seat = member.userId === null || member.deleted ? null : await membershipOf(trx, member.userId);
  if (!seat || seat.memberId === member.id) return change;
  return { ...change, after: { ...change.after, row: { ...member, deleted: true } } };
}

/** Members go one at a time, those who are organisers first, and never leave the household without one. */
async function saveMembers(write: HouseholdWrite, changes: readonly RowChange[]): Promise<number> {
  const rank = ({ after }: RowChange): number => Number(after.row.deleted || after.row.role !== 'organiser');
  let saved = 0;
  for (const held of [...changes].sort((a, b) => rank(a) - rank(b))) {
    const change = await withOneSeat(write, held);
    if (!(await write.rows.settle(() => hasOrganiser(rowsAfter(write.rows, [change]))))) continue;
    await saveRows(write, [change], null);
    saved += 1;
  }
  return saved;
}

async function newerChanges(write: HouseholdWrite, heldRows: readonly HeldRow[]): Promise<RowChange[]> {
  const { rows } = write;
  const merged = await rows.settle(() => {
    const changes = new Map<string, RowChange>();
    for (const { entity, held } of heldRows) {
      const key = `${entity} ${held.row.id}`;
      const before = rows.stored(entity, held.row.id);
      const latest = changes.get(key)?.after ?? before;
      const after = latest ? mergeCopies(entity, latest, held) : held;
      if (after !== before) changes.set(key, { entity, before, after });
    }
    return [...changes.values()];
  });
  const kept: RowChange[] = [];
  for (const change of merged) if (change.before || !(await wasErased(write, change))) kept.push(change);
  return kept;
}

/** Takes back, from a device's copy, the fields that a restore from an older backup lost. */
export function recover(
  context: ServerContext,
  caller: MemberCaller,
  wireRows: unknown[],
): Promise<RecoverReply> {
  return context.db.transaction().execute(async (trx) => {
    const write = await openAsMember(context, trx, caller);
    write.isRecovery = true;
    const changes = await newerChanges(
      write,
      wireRows.flatMap((wire) => unseal(write.head.secret, wire)),
    );
    const others = changes.filter(({ entity }) => entity !== 'member');
    const members = await saveMembers(
      write,
      changes.filter(({ entity }) => entity === 'member'),
    );
    await saveRows(write, others, caller.memberId);
    await write.finish();
    return { recovered: members + others.length };
  });
}
