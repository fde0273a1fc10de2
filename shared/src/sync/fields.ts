import {
  ENTITIES,
  defaultsOf,
  type Declaration,
  type EntityName,
  type FieldSchemas,
  type Row,
} from '../model';

/** A row or part of one, for code that treats every entity alike. */
export type FieldValues = Readonly<Record<string, unknown>>;
export type AnyRow = Row<EntityName> & FieldValues;

export interface EntityShape {
  declaration: Declaration<FieldSchemas>;
  /** The declared fields, and `deleted`. */
  names: readonly string[];
  required: readonly string[];
  defaults: FieldValues;
  /** Each field's `together` group, or the field alone. A group's stamp is kept under its first field. */
  groups: ReadonlyMap<string, readonly [string, ...string[]]>;
}

const shapes = new Map<string, EntityShape>();

function describe(entity: EntityName): EntityShape {
  const declaration = ENTITIES[entity] as unknown as Declaration<FieldSchemas>;
  const names = ['deleted', ...Object.keys(declaration.fields)];
  const defaults: FieldValues = defaultsOf(entity);
  const groupOf = (name: string): readonly [string, ...string[]] => {
    const [first = name, ...rest] = declaration.together?.find((group) => group.includes(name)) ?? [];
    return [first, ...rest];
  };
  return {
    declaration,
    names,
    required: names.filter((name) => !(name in defaults)),
    defaults,
    groups: new Map(names.map((name) => [name, groupOf(name)])),
  };
}

export function shapeOf(entity: EntityName): EntityShape {
  let shape = shapes.get(entity);
  if (!shape) shapes.set(entity, (shape = describe(entity)));
  return shape;
}

export function isEntityName(name: string): name is EntityName {
  return Object.prototype.hasOwnProperty.call(ENTITIES, name);
}

export function stampKeyOf(shape: EntityShape, field: string): string {
  return shape.groups.get(field)?.[0] ?? field;
}

/** For values that a schema has parsed, whose keys are therefore in one order. */
export function isSameValue(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === 'object' && a !== null && JSON.stringify(a) === JSON.stringify(b));
}
