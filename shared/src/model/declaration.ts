import type * as z from 'zod';
import type { ProFeature } from './plans';

export type FieldSchemas = Record<string, z.ZodType>;

export type RowOf<Fields extends FieldSchemas> = { id: string; deleted: boolean } & {
  [Name in keyof Fields]: z.output<Fields[Name]>;
};

export interface RowProblem {
  field: string;
  message: string;
}

/** Who may write a row. Each name is one rule in access/writeRules.ts. */
export type Writers =
  | 'server'
  | 'anyAdult'
  | 'itsMember'
  | 'itsMemberOrCarer'
  | 'eventEditors'
  | 'eventAttendees'
  | 'householdRule'
  | 'memberRule'
  | 'profileRule'
  | 'calendarRule'
  | 'eventRule'
  | 'occurrenceRule'
  | 'dutyRule'
  | 'taskRule'
  | 'blockRule';

/** Who sees a row whole. Each name is one rule in access/audiences.ts. */
export type Viewers =
  | 'everyone'
  | 'itsMember'
  | 'eventViewers'
  | 'profileRule'
  | 'calendarRule'
  | 'eventRule'
  | 'taskRule'
  | 'placeRule'
  | 'placePairRule';

type PointedAt = 'member' | 'calendar' | 'place' | 'event' | 'checklistItem' | 'task' | 'block';

/** All that validation, merging, storage, roles and redaction know about one entity. */
export interface Declaration<Fields extends FieldSchemas, Name extends string = keyof Fields & string> {
  /** A field with no default must be given when the row is created. */
  fields: Fields;
  /** Fields that only make sense together. They are written together and share one stamp. */
  together?: readonly (readonly Name[])[];
  /** A rule that spans fields. */
  problem?(row: RowOf<Fields>): RowProblem | null;
  /** Fields that the device fills in on every save, whatever the screen gave. */
  derived?(before: RowOf<Fields> | undefined, after: RowOf<Fields>): Partial<RowOf<Fields>>;
  /** The id that the row must have, where it is built from the fields. */
  idOf?(row: RowOf<Fields>): string;
  /** Fields that hold ids, and what in the same household each may point at. */
  points?: { readonly [Field in Name]?: readonly PointedAt[] };
  /** Given when the row is created, and never changed. */
  fixed?: readonly Name[];
  serverOnly?: readonly Name[];
  writtenBy: Writers;
  /** Creating or changing a row needs this part of Pro. Deleting one never does. */
  pro?: ProFeature;
  seenBy: Viewers;
  /** The fields that the other members get. With no list they do not get the row at all. */
  othersSee?: readonly Name[];
  /** What they get in place of hidden fields. The rest have their defaults. */
  standIns?: { readonly [Field in Name]?: string | boolean };
}

export function declareEntity<Fields extends FieldSchemas>(
  declaration: Declaration<Fields>,
): Declaration<Fields> {
  return declaration;
}
