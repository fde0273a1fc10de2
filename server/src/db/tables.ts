import type { EntityName, Row } from '@family-calendar/shared/model';
import type { Stamp } from '@family-calendar/shared/sync';
import type { Instant } from '@family-calendar/shared/time';
import type { AccountTables } from './accounts/tables';

/** On both engines a flag is 0 or 1, and a list or an object is JSON text. */
type Stored<Value> = Value extends boolean ? number : Value extends object ? string : Value;

type EntityTables = {
  [Entity in EntityName]: { householdId: string; stamps: string } & {
    [Field in keyof Row<Entity>]: Stored<Row<Entity>[Field]>;
  };
};

/** One row a household. Writers lock it, so its `version` orders their commits. */
export interface SyncHead {
  householdId: string;
  version: number;
  era: string;
  latestStamp: Stamp;
  /** New and random whenever a row that servers keep in memory changes. */
  coreMark: string;
  /** Seals the household's rows and disguises its private places. */
  secret: string;
  /** The household had Pro until at least this moment, whatever its rows say now. */
  proHeldUntil: Instant;
}

/** What a pull sends of one row, worked out when the row or its privacy last changed. */
export interface FeedEntry {
  householdId: string;
  entity: EntityName;
  id: string;
  version: number;
  /** The members who get `whole`, as a JSON list. Null is everyone. */
  audience: string | null;
  whole: string;
  /** What the other members get, if anything. */
  others: string | null;
  /** Names the place that a live item is at. */
  stopKey: string | null;
}

export interface QueueRecord {
  householdId: string;
  memberId: string;
  queueId: string;
  handled: number;
  lastStamp: Stamp;
  /** The refusals that the device has not acknowledged, as JSON. */
  refusals: string;
}

export interface Tables extends AccountTables, EntityTables {
  syncHead: SyncHead;
  /** Eras that have ended. */
  syncEra: { householdId: string; era: string; lastVersion: number };
  syncFeed: FeedEntry;
  syncQueue: QueueRecord;
  dataFormat: { version: number };
}
