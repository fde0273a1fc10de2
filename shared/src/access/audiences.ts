import type { EntityName, Row, Viewers } from '../model';
import { calendarOf, isChild, isKeptPrivate, ownerIdOf, type HouseholdRows } from '../rows';
import { shapeOf, type AnyRow } from '../sync';

/** The members who see a row whole. Null is everyone. */
export type Audience = readonly string[] | null;

type AudienceRule<Entity extends EntityName> = (rows: HouseholdRows, row: Row<Entity>) => Audience;

// A row whose parent cannot be found is shown to nobody.
const NOBODY: Audience = [];

function only(rows: HouseholdRows, memberId: string, ...others: string[]): Audience {
  return isChild(rows.get('member', memberId)) ? null : [memberId, ...others];
}

const eventRule: AudienceRule<'event'> = (rows, event) => {
  if (!isKeptPrivate(rows, event)) return null;
  const importerId = calendarOf(rows, event)?.connectedBy;
  return [ownerIdOf(rows, event), ...event.attendeeIds, ...(importerId ? [importerId] : [])];
};

const placeRule: AudienceRule<'place'> = (_rows, { privateTo, sharedWith }) =>
  privateTo === null ? null : [privateTo, ...sharedWith];

const AUDIENCES = {
  everyone: (): Audience => null,
  itsMember: (_rows, { memberId }: { memberId: string }): Audience => [memberId],
  profileRule: (rows, { id }: Row<'profile'>): Audience => only(rows, id),
  calendarRule: (rows, { sharing, memberId, connectedBy }: Row<'calendar'>): Audience =>
    sharing === 'details' ? null : only(rows, memberId, connectedBy),
  eventRule,
  eventViewers(rows, { eventId }: { eventId: string }): Audience {
    const event = rows.get('event', eventId);
    return event ? eventRule(rows, event) : NOBODY;
  },
  taskRule(rows, task: Row<'task'>): Audience {
    const parent = task.parentId === null ? task : rows.get('task', task.parentId);
    if (!parent) return [task.memberId];
    if (parent.private) return only(rows, parent.memberId, task.memberId);
    return task.private ? only(rows, task.memberId) : null;
  },
  placeRule,
  placePairRule(rows, { placeId, otherPlaceId }: Row<'placePair'>): Audience {
    const [one = null, other = null] = [placeId, otherPlaceId].map((id) => {
      const place = rows.get('place', id);
      return place ? placeRule(rows, place) : NOBODY;
    });
    return one?.filter((memberId) => isAmong(other, memberId)) ?? other;
  },
} satisfies Record<Viewers, (rows: HouseholdRows, row: never) => Audience>;

/** Sorted and without repeats, so that two can be compared. */
export function audienceOf(rows: HouseholdRows, entity: EntityName, row: Row<EntityName>): Audience {
  const audience = AUDIENCES[shapeOf(entity).declaration.seenBy](rows, row as never);
  return audience && [...new Set(audience)].sort();
}

export function isAmong(audience: Audience, memberId: string): boolean {
  return audience === null || audience.includes(memberId);
}

/** What members outside the audience get, or null for nothing. A field is hidden unless it is listed. */
export function redact(entity: EntityName, row: AnyRow): AnyRow | null {
  const { declaration, defaults } = shapeOf(entity);
  if (!declaration.othersSee) return null;
  const shown = Object.fromEntries(
    ['id', 'deleted', ...declaration.othersSee].map((name) => [name, row[name]]),
  );
  return { ...defaults, ...declaration.standIns, ...shown } as AnyRow;
}
