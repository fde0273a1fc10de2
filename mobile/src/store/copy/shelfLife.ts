import { EVERY_DATE, occurrenceIdOf, type Row } from '@family-calendar/shared/model';
import { ALL_TIME, reachOf } from '@family-calendar/shared/rows';
import { instantOf, isSealed, type DecodedRow } from '@family-calendar/shared/sync';
import { DAY, type Instant } from '@family-calendar/shared/time';
import { rowKey, type HeldRow } from './heldRow';

const ALWAYS = ALL_TIME.end;
/** A trip that was timed can still teach a place's minutes. */
const TIMED_TRIP_LIFE = 180 * DAY;

export interface Relatives {
  get(key: string): HeldRow | undefined;
  /** The rows whose `leaderOf` is this key. */
  followersOf(key: string): Iterable<HeldRow>;
}

function occasionKey(id: string, occurrenceKey: string): string {
  return occurrenceKey === EVERY_DATE
    ? rowKey('event', id)
    : rowKey('occurrence', occurrenceIdOf(id, occurrenceKey));
}

/** The row that this one is needed for as long as. */
export function leaderOf(decoded: DecodedRow | null): string | null {
  if (!decoded?.row) return null;
  switch (decoded.entity) {
    case 'duty':
    case 'tick':
      return occasionKey(decoded.row.eventId, decoded.row.occurrenceKey);
    case 'tripChoice':
      return occasionKey(decoded.row.sourceId, decoded.row.occurrenceKey);
    case 'checklistItem':
    case 'mute':
      return rowKey('event', decoded.row.eventId);
    case 'block':
    case 'proposal':
      return rowKey('task', decoded.row.taskId);
    case 'task':
      return decoded.row.parentId === null ? null : rowKey('task', decoded.row.parentId);
    default:
      return null;
  }
}

function afterOccurrence(occurrenceKey: string): Instant {
  return (/^\d{4}-/.test(occurrenceKey) ? Date.parse(occurrenceKey) : Number(occurrenceKey)) + 3 * DAY;
}

/** Until a date of a series has a row of its own, its duties and ticks lie under that date. */
export function followersLieAt(key: string): Instant | null {
  const occurrenceKey = /^occurrence\/.*\|(\d.*)$/.exec(key)?.[1];
  return occurrenceKey === undefined ? null : afterOccurrence(occurrenceKey);
}

function taskLife({ doneAt, deadline }: Row<'task'>): Instant {
  return doneAt === null ? ALWAYS : Math.max(doneAt, Date.parse(deadline) + 2 * DAY);
}

/** A task and its steps come and go together, since each one's status depends on the others. */
function taskFamilyLife(key: string, task: Row<'task'>, relatives: Relatives): Instant {
  const steps = [...relatives.followersOf(key)].flatMap(({ decoded }) =>
    decoded?.entity === 'task' && decoded.row && !decoded.row.deleted ? [decoded.row] : [],
  );
  const counted = steps.length > 0 && task.doneAt === null ? steps : [task, ...steps];
  return Math.max(...counted.map(taskLife));
}

function lifeIfLive({ key, decoded }: HeldRow, relatives: Relatives): Instant {
  if (!decoded) return ALWAYS;
  if (!decoded.row) return ALL_TIME.start;
  const leader = relatives.get(leaderOf(decoded) ?? '');
  const withLeader = (ifAlone: Instant): Instant => (leader ? neededUntil(leader, relatives) : ifAlone);
  switch (decoded.entity) {
    case 'event':
      // Any date of a series can have been moved past its end.
      return decoded.row.repeat === null ? reachOf('event', decoded.row).end : ALWAYS;
    case 'occurrence':
      return reachOf('occurrence', decoded.row).end;
    case 'dayPlan':
      return reachOf('dayPlan', decoded.row).end;
    case 'arrival':
      return reachOf('arrival', decoded.row).end + (decoded.row.placeId === null ? 0 : TIMED_TRIP_LIFE);
    case 'block':
    case 'proposal':
      return Math.max(decoded.row.end, withLeader(ALWAYS));
    case 'duty':
    case 'tick':
    case 'tripChoice':
      return decoded.row.occurrenceKey === EVERY_DATE
        ? withLeader(ALWAYS)
        : Math.max(afterOccurrence(decoded.row.occurrenceKey), withLeader(0));
    case 'task':
      return decoded.row.parentId === null ? taskFamilyLife(key, decoded.row, relatives) : withLeader(ALWAYS);
    default:
      return withLeader(ALWAYS);
  }
}

/** The last time at which a screen needs this row. Rows that are long past stay on disk at start. */
export function neededUntil(held: HeldRow, relatives: Relatives): Instant {
  const { wire, decoded } = held;
  const life = Math.min(lifeIfLive(held, relatives), ALWAYS);
  // The app opens on the user's own member row, also while it has yet to hear that they were removed.
  if (!decoded?.row?.deleted || decoded.entity === 'member' || !isSealed(wire)) return life;
  return Math.min(life, instantOf(typeof wire[3] === 'number' ? wire[3] : (wire[3].deleted ?? 0)));
}
