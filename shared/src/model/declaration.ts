import type * as z from 'zod';

export type FieldSchemas = Record<string, z.ZodType>;

export type RowOf<Fields extends FieldSchemas> = { id: string; deleted: boolean } & {
  [Name in keyof Fields]: z.output<Fields[Name]>;
};

export interface RowProblem {
  field: string;
  message: string;
}

/** All that validation, merging, storage and redaction know about one entity. */
export interface Declaration<Fields extends FieldSchemas> {
  /** A field with no default must be given when the row is created. */
  fields: Fields;
  /** Fields that only make sense together. They are written together and share one stamp. */
  together?: readonly (readonly (keyof Fields & string)[])[];
  /** A rule that spans fields. */
  problem?(row: RowOf<Fields>): RowProblem | null;
  /** Fields that the device fills in on every save, whatever the screen gave. */
  derived?(before: RowOf<Fields> | undefined, after: RowOf<Fields>): Partial<RowOf<Fields>>;
}

export function declareEntity<Fields extends FieldSchemas>(
  declaration: Declaration<Fields>,
): Declaration<Fields> {
  return declaration;
}
