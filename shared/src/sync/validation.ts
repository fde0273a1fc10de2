import * as z from 'zod';
import { rowId, type EntityName, type RowProblem } from '../model';
import { isEntityName, shapeOf, type AnyRow, type FieldValues } from './fields';

/** An edit whose values have not been checked yet. */
export interface UncheckedEdit {
  entity: string;
  id: string;
  fields: FieldValues;
}

export interface CheckedEdit extends UncheckedEdit {
  entity: EntityName;
}

const deletedFlag = z.boolean();

/** Checks each value by its field's schema, and gives it back as that schema tidies it. */
export function checkEdit({ entity, id, fields }: UncheckedEdit): CheckedEdit | RowProblem {
  if (!isEntityName(entity))
    return { field: 'entity', message: 'The server does not know this kind of item.' };
  if (!rowId.safeParse(id).success) return { field: 'id', message: 'That is not a valid id.' };
  const { declaration, groups } = shapeOf(entity);
  const parsed: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    if (!groups.has(field)) return { field, message: 'This has a detail that the server does not know.' };
    const result = (declaration.fields[field] ?? deletedFlag).safeParse(value);
    if (!result.success) return { field, message: result.error.issues[0]?.message ?? 'That is not valid.' };
    parsed[field] = result.data;
  }
  return { entity, id, fields: parsed };
}

export function isProblem(result: object): result is RowProblem {
  return 'message' in result;
}

/** Half of a `together` group could leave a row that nobody wrote. */
export function splitGroupProblem({ entity, fields }: CheckedEdit): RowProblem | null {
  const { groups } = shapeOf(entity);
  for (const field of Object.keys(fields)) {
    const absent = groups.get(field)?.find((other) => !(other in fields));
    if (absent) return { field: absent, message: `Change ${field} together with ${absent}.` };
  }
  return null;
}

export function missingField(entity: EntityName, fields: FieldValues): string | undefined {
  return shapeOf(entity).required.find((name) => fields[name] === undefined);
}

/** What is wrong with a whole row whose single values are valid. */
export function rowProblem(entity: EntityName, row: AnyRow): RowProblem | null {
  const missing = missingField(entity, row);
  if (missing) return { field: missing, message: 'This belongs to something that was not saved.' };
  const { idOf, problem } = shapeOf(entity).declaration;
  if (idOf && idOf(row) !== row.id)
    return { field: 'id', message: 'This id does not match what it is about.' };
  return problem?.(row) ?? null;
}
