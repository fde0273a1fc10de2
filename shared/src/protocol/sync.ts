import * as z from 'zod';
import { rowId } from '../model';
import { SYNC_LIMITS, type Change, type WireRow } from '../sync';

const count = z.int().min(0);
const tooMany = `Send at most ${SYNC_LIMITS.edits} edits at a time.`;

/** How far a device has read. `era` tells one history of the household from another after a restore. */
const cursor = z.object({ since: count, era: z.string().regex(/^[\w-]{0,64}$/, 'That is not a valid era.') });
export type SyncCursor = z.infer<typeof cursor>;
export const FIRST_CURSOR: SyncCursor = { since: 0, era: '' };

/** The household that the device believes it is in. Any other is answered with `noHousehold`. */
const expectedHousehold = rowId.optional();

/** `GET /sync` */
export const pullQuery = z.object({
  householdId: expectedHousehold,
  since: z.coerce.number().pipe(count).default(0),
  era: cursor.shape.era.default(''),
});

/** Checked apart from its push, so that a change that can never be accepted is refused alone. */
export const changeBody = z.object({
  stamp: count,
  edits: z
    .array(z.object({ entity: z.string(), id: z.string(), fields: z.record(z.string(), z.unknown()) }))
    .max(SYNC_LIMITS.edits, tooMany),
});

/** `POST /sync`: a push and a pull in one. */
export const pushRequest = z.object({
  householdId: expectedHousehold,
  queueId: rowId,
  /** The device has stored the outcomes up to this number, so the server may forget them. */
  acknowledged: count.default(0),
  since: count.default(0),
  era: cursor.shape.era.default(''),
  changes: z.array(z.looseObject({ seq: z.int().min(1) })).max(SYNC_LIMITS.edits, tooMany),
});
export type PushRequest = SyncCursor & {
  householdId?: string;
  queueId: string;
  acknowledged: number;
  changes: Change[];
};

export const REFUSAL_STATUS = {
  invalid: 400,
  /** It edits or points at a row that is not there, usually because an earlier change was refused. */
  missing: 400,
  forbidden: 403,
  needsPro: 403,
  lastOrganiser: 409,
  slotClash: 409,
  dutyTaken: 409,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const changeRefusal = z.object({
  seq: count,
  status: z.literal([400, 403, 409]),
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string(),
  /** Null when the whole change was refused. A clashing slot or a taken duty is refused alone, by its index. */
  editIndexes: z.array(count).nullable(),
});
export type ChangeRefusal = z.infer<typeof changeRefusal>;

export const pullReply = cursor.extend({
  householdId: z.string(),
  /** The viewer. A local copy made for another member or household is to be rebuilt. */
  memberId: z.string(),
  now: z.int(),
  latestStamp: count,
  /** Pull again with this reply's cursor. */
  more: z.boolean(),
  /**
   * The server has lost history that this device has seen. Nothing was applied and no rows are sent:
   * send every sealed row to `POST /sync/recover`, then rebuild the local copy from `FIRST_CURSOR`.
   */
  restored: z.boolean(),
  rows: z.array(z.array(z.unknown())),
});
export type PullReply = Omit<z.infer<typeof pullReply>, 'rows'> & { rows: WireRow[] };

export const pushReply = pullReply.extend({
  /** Every change up to this number has been applied, superseded or refused. */
  handled: count,
  /** All that have not been acknowledged, in order. A change can have several. */
  refusals: z.array(changeRefusal),
});
export type PushReply = PullReply & { handled: number; refusals: ChangeRefusal[] };

/** `POST /sync/recover`. Sending a row twice, or in any order, does no harm. */
export const recoverRequest = z.object({
  householdId: expectedHousehold,
  rows: z.array(z.unknown()).max(SYNC_LIMITS.edits, tooMany),
});
export const recoverReply = z.object({ recovered: count });
export type RecoverReply = z.infer<typeof recoverReply>;

/** The socket's first message is the access token. Every message from the server is `HINT`: pull now. */
export const HINTS_PATH = '/sync/hints';
export const HINT = 'changed';
/** The close code for a token that is refused, has expired or has lost its household. */
export const HINTS_REFUSED = 4401;
