import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import {
  ENTITIES,
  ENTITY_NAMES,
  defaultsOf,
  type EntityName,
  type RowEdit,
} from '@family-calendar/shared/model';
import type { HouseholdRows, RowLists } from '@family-calendar/shared/rows';
import type { FieldValues } from '@family-calendar/shared/sync';
import { MINUTE } from '@family-calendar/shared/time';
import { RowTables } from '../server/src/db/sync/rows';
import { liveRows } from './edits';
import type { Ledger, Save } from './ledger';
import type { Stage } from './stage';

// The oracle reads no stamp and calls no merge. It knows what each user saw and when they saved.

/** A reply's time on the way is unknown to a device, so edits this close may fall either way. */
const CLOCK_DOUBT = MINUTE;

interface Write {
  save: Save;
  /** Of a `together` group's fields, or of one field. */
  values: unknown[];
  /** The same fields as the user saw them. */
  replaced: unknown[] | undefined;
}

interface Cell {
  entity: EntityName;
  id: string;
  fields: readonly string[];
  writes: Write[];
}

function groupOf(entity: EntityName, field: string): readonly string[] {
  const groups: readonly (readonly string[])[] = ENTITIES[entity].together ?? [];
  return groups.find((group) => group.includes(field)) ?? [field];
}

function acceptedWrites(ledger: Ledger): Cell[] {
  const cells = new Map<string, Cell>();
  for (const save of ledger.saves) {
    for (const { edit, fate } of ledger.fateOfEdits(save)) {
      if (fate !== 'accepted') continue;
      const { entity, id } = edit;
      const seen = save.saw.get(`${entity}/${id}`);
      for (const field of Object.keys(edit.fields)) {
        const fields = groupOf(entity, field);
        if (field !== fields[0]) continue;
        const key = `${entity}/${id}/${field}`;
        if (!cells.has(key)) cells.set(key, { entity, id, fields, writes: [] });
        const valuesIn = (row: FieldValues) => fields.map((name) => row[name]);
        cells
          .get(key)!
          .writes.push({ save, values: valuesIn(edit.fields), replaced: seen && valuesIn(seen) });
      }
    }
  }
  return [...cells.values()];
}

function isCertainlyLater(later: Write, earlier: Write, { entity, fields, writes }: Cell): boolean {
  const [a, b] = [earlier.save, later.save];
  if (b.order <= a.order) return false;
  // Each user of a device has a clock of their own, which a change of the device's time can part from the next.
  const isSameUser = a.phone === b.phone && a.memberId === b.memberId;
  if (isSameUser && (a.launch === b.launch || a.order < b.launchedBefore)) return true;
  if (a.hadSteadyClock && b.hadSteadyClock && b.at - a.at > CLOCK_DOUBT) return true;
  // Its user was looking at a value that only the earlier write can have put there.
  const defaults: FieldValues = defaultsOf(entity);
  const isOwnValue =
    /"new \d+"|\d{13}/.test(JSON.stringify(earlier.values)) &&
    !isDeepStrictEqual(
      earlier.values,
      fields.map((name) => defaults[name]),
    ) &&
    writes.every((other) => other === earlier || !isDeepStrictEqual(other.values, earlier.values));
  return isOwnValue && isDeepStrictEqual(later.replaced, earlier.values);
}

/** Each field on the server holds an accepted edit's value, and no accepted edit was certainly later. */
export async function assertLastEditsStand(stage: Stage, householdId: string, ledger: Ledger): Promise<void> {
  const tables = new RowTables(stage.context.db, householdId);
  const stored = new Map<string, FieldValues>();
  for (const entity of ENTITY_NAMES)
    for (const { row } of await tables.all(entity)) stored.set(`${entity}/${row.id}`, row);

  const cells = acceptedWrites(ledger);
  // A calendar's events are deleted with it.
  const disconnected = new Set<unknown>(
    cells
      .filter(
        ({ entity, fields, writes }) =>
          entity === 'calendar' && fields[0] === 'deleted' && writes.some(({ values }) => values[0]),
      )
      .map(({ id }) => id),
  );
  for (const cell of cells) {
    const { entity, id, fields, writes } = cell;
    const row = stored.get(`${entity}/${id}`);
    assert.ok(row, `The server accepted ${entity} ${id} and does not have it.`);
    if (entity === 'event' && fields[0] === 'deleted' && disconnected.has(row.calendarId)) continue;
    const values = fields.map((name) => row[name]);
    const standing = writes.filter((write) => !writes.some((other) => isCertainlyLater(other, write, cell)));
    if (standing.some((write) => isDeepStrictEqual(write.values, values))) continue;
    const expected = standing.map((write) => JSON.stringify(write.values)).join(' or ');
    const told = writes.map(({ save: { saw, changes, ...save }, ...write }) => {
      const queued = changes.map(({ edits, ...change }) => change);
      return JSON.stringify({ ...write, ...save, queued });
    });
    assert.fail(
      `An edit was lost: ${entity} ${id} has ${fields} = ${JSON.stringify(values)}, not ${expected}.\n${told.join('\n')}`,
    );
  }
  ledger.count('fields checked', cells.length);
  ledger.count('fields written more than once', cells.filter(({ writes }) => writes.length > 1).length);

  const accepted = JSON.stringify(cells.map(({ writes }) => writes.map(({ values }) => values)));
  for (const [typed] of JSON.stringify([...stored.values()]).matchAll(/"new \d+"/g)) {
    assert.ok(
      accepted.includes(typed),
      `The server holds ${typed}, which it refused or which was never saved.`,
    );
  }
}

/** A save reached the server whole or not at all, as its user was told, and each refusal was shown. */
export function assertAccountedFor(ledger: Ledger, save: Save, onReview: readonly RowEdit[]): void {
  const fates = ledger.fateOfEdits(save);
  const unsent = fates.filter(({ fate }) => fate === 'unsent').length;
  const allowed = { saved: [0], failed: [fates.length], unknown: [0, fates.length] }[save.outcome];
  assert.ok(
    allowed.includes(unsent),
    `Save ${save.order} was ${save.outcome}, and ${unsent} of its ${fates.length} edits were not sent.`,
  );
  const shown = new Set(onReview.map((edit) => JSON.stringify(edit)));
  for (const { edit, fate } of fates) {
    const text = JSON.stringify(edit);
    assert.ok(
      fate !== 'refused' || shown.has(text) || ledger.reviewed.has(text),
      `A refusal was never shown: ${text}`,
    );
  }
}

export function assertSameRows(shown: HouseholdRows, onServer: RowLists, who: string): void {
  for (const entity of ENTITY_NAMES) {
    const expected = [...(onServer[entity] ?? [])].sort((a, b) => (a.id < b.id ? -1 : 1));
    assert.deepEqual(liveRows(shown, entity), expected, `${who} and the server differ on ${entity} rows.`);
  }
}

/** Before any history is loaded, all that today's screens show is there. */
export function assertHasWhatIsCurrent(
  shown: HouseholdRows,
  onServer: HouseholdRows,
  now: number,
  who: string,
): void {
  const has = (entity: EntityName, { id }: { id: string }) =>
    assert.ok(shown.get(entity, id), `${who} started without ${entity} ${id}.`);
  for (const event of liveRows(onServer, 'event').filter(({ end }) => end === null || end > now)) {
    if (event.endDate !== null && Date.parse(event.endDate) < now) continue;
    has('event', event);
    if (event.repeat !== null) continue;
    for (const entity of ['duty', 'checklistItem', 'tick'] as const)
      for (const row of onServer.under(entity, event.id)) has(entity, row);
  }
  for (const task of onServer.all('task').filter(({ doneAt }) => doneAt === null)) {
    const steps = onServer.under('task', task.id);
    const isOrphan = task.parentId !== null && !onServer.get('task', task.parentId);
    if (isOrphan || (steps.length > 0 && steps.every(({ doneAt }) => doneAt !== null))) continue;
    for (const row of [task, ...steps]) has('task', row);
    for (const block of onServer.under('block', task.id)) has('block', block);
  }
}
