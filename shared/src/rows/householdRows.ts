import type { EntityName, Row } from '../model';
import type { Span } from '../time';

/** The entities that pile up over the years, and so are found by time. */
export const DATED_ENTITIES = ['event', 'occurrence', 'block', 'dayPlan', 'arrival'] as const;
export type DatedEntity = (typeof DATED_ENTITIES)[number];

/** For each entity that belongs to another row, the field that names that row. */
export const PARENT_FIELDS = {
  event: 'calendarId',
  occurrence: 'eventId',
  duty: 'eventId',
  checklistItem: 'eventId',
  tick: 'eventId',
  task: 'parentId',
  block: 'taskId',
  proposal: 'taskId',
  tripChoice: 'sourceId',
  arrival: 'placeId',
} as const;
export type ChildEntity = keyof typeof PARENT_FIELDS;

/** Read access to one household's rows, in no order. Deleted rows are never returned. */
export interface HouseholdRows {
  get<Entity extends EntityName>(entity: Entity, id: string): Row<Entity> | undefined;
  all<Entity extends Exclude<EntityName, DatedEntity>>(entity: Entity): readonly Row<Entity>[];
  /** At least the rows whose reach overlaps the span, and maybe more: callers check the times. */
  near<Entity extends DatedEntity>(entity: Entity, span: Span): readonly Row<Entity>[];
  under<Entity extends ChildEntity>(entity: Entity, parentId: string): readonly Row<Entity>[];
}

export function parentIdOf<Entity extends ChildEntity>(entity: Entity, row: Row<Entity>): string | null {
  const field: string = PARENT_FIELDS[entity];
  return row[field as keyof Row<Entity>] as string | null;
}

export function isDatedEntity(entity: EntityName): entity is DatedEntity {
  return (DATED_ENTITIES as readonly EntityName[]).includes(entity);
}

export function isChildEntity(entity: EntityName): entity is ChildEntity {
  return entity in PARENT_FIELDS;
}
