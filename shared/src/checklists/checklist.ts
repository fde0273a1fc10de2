import { checklistItemIdOf, deletionOf, tickIdOf, type Row, type RowEdit } from '../model';
import type { HouseholdRows, HouseholdView } from '../rows';
import { templateFinder } from './matching';

type SavedEvent = Pick<Row<'event'>, 'id' | 'title' | 'checklistId'>;

export interface ChecklistEntry {
  id: string;
  text: string;
  done: boolean;
}

/** `attachChecklist` for many events, with the templates read once. */
export function checklistAttacher({ rows, isPro }: HouseholdView): (event: SavedEvent) => RowEdit[] {
  const findTemplate = templateFinder(rows);
  return ({ id: eventId, title, checklistId }) => {
    const template = isPro ? findTemplate(title) : undefined;
    if (!template || template.id === checklistId || rows.under('checklistItem', eventId).length > 0)
      return [];
    return [
      { entity: 'event', id: eventId, fields: { checklistId: template.id } },
      ...template.items.map((text, order): RowEdit => ({
        entity: 'checklistItem',
        id: checklistItemIdOf(eventId, order),
        fields: { eventId, text, order, deleted: false },
      })),
    ];
  };
}

/** The edits to save after an event's own. An event that has a checklist keeps it as it is. */
export function attachChecklist(view: HouseholdView, event: SavedEvent): RowEdit[] {
  return checklistAttacher(view)(event);
}

export function checklistFor(rows: HouseholdRows, eventId: string, occurrenceKey: string): ChecklistEntry[] {
  return [...rows.under('checklistItem', eventId)]
    .sort((a, b) => a.order - b.order)
    .map(({ id, text }) => ({
      id,
      text,
      done: rows.get('tick', tickIdOf(id, occurrenceKey))?.done ?? false,
    }));
}

export function tickEdit(eventId: string, occurrenceKey: string, { id, done }: ChecklistEntry): RowEdit {
  return {
    entity: 'tick',
    id: tickIdOf(id, occurrenceKey),
    fields: { eventId, checklistItemId: id, occurrenceKey, done, deleted: false },
  };
}

/** The event goes on naming its template, so that the next save or import does not bring it back. */
export function removeChecklist(rows: HouseholdRows, eventId: string): RowEdit[] {
  return (['tick', 'checklistItem'] as const).flatMap((entity) =>
    rows.under(entity, eventId).map(({ id }) => deletionOf(entity, id)),
  );
}
