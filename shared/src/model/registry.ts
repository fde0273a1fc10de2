import type { RowOf } from './declaration';
import { arrival } from './entities/arrival';
import { block } from './entities/block';
import { calendar } from './entities/calendar';
import { checklistItem } from './entities/checklistItem';
import { dayPlan } from './entities/dayPlan';
import { duty } from './entities/duty';
import { entitlement } from './entities/entitlement';
import { event } from './entities/event';
import { household } from './entities/household';
import { member } from './entities/member';
import { mute } from './entities/mute';
import { occurrence } from './entities/occurrence';
import { place } from './entities/place';
import { placePair } from './entities/placePair';
import { profile } from './entities/profile';
import { proposal } from './entities/proposal';
import { task } from './entities/task';
import { template } from './entities/template';
import { tick } from './entities/tick';
import { tripChoice } from './entities/tripChoice';

export const ENTITIES = {
  household,
  member,
  profile,
  dayPlan,
  entitlement,
  calendar,
  place,
  placePair,
  template,
  event,
  occurrence,
  duty,
  checklistItem,
  tick,
  mute,
  task,
  block,
  proposal,
  tripChoice,
  arrival,
};

export type EntityName = keyof typeof ENTITIES;
export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

type RowByEntity = { [Entity in EntityName]: RowOf<(typeof ENTITIES)[Entity]['fields']> };
export type Row<Entity extends EntityName> = RowByEntity[Entity];
export type RowFields<Entity extends EntityName> = Partial<Omit<Row<Entity>, 'id'>>;

/** Creates a row, or changes some of its fields. Deleting sets `deleted`. */
export type RowEdit<Among extends EntityName = EntityName> = {
  [Entity in Among]: { entity: Entity; id: string; fields: RowFields<Entity> };
}[Among];

export function deletionOf(entity: EntityName, id: string): RowEdit {
  return { entity, id, fields: { deleted: true } };
}

const defaults = new Map<EntityName, object>();

/** The value of each field that has a default. */
export function defaultsOf<Entity extends EntityName>(entity: Entity): RowFields<Entity> {
  if (!defaults.has(entity)) {
    const parsed = Object.entries(ENTITIES[entity].fields).map(([name, schema]) => [
      name,
      schema.safeParse(undefined).data,
    ]);
    defaults.set(entity, {
      deleted: false,
      ...Object.fromEntries(parsed.filter(([, value]) => value !== undefined)),
    });
  }
  return defaults.get(entity) as RowFields<Entity>;
}

/** A whole row from the given fields and the defaults. Nothing is validated here. */
export function rowWithDefaults<Entity extends EntityName>(
  entity: Entity,
  id: string,
  fields: RowFields<Entity>,
): Row<Entity> {
  return { id, ...defaultsOf(entity), ...fields } as Row<Entity>;
}
