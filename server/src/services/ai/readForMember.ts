import { readRequests, type TaskDraft } from '@family-calendar/shared/language';
import type { ParseRequest } from '@family-calendar/shared/protocol';
import { zoneNamed } from '@family-calendar/shared/time';
import { ApiError } from '../apiError';
import type { MemberCaller, ServerContext } from '../context';
import { readLiveRows } from '../sync';

const NO_TASK = 'No task was found in that. Say what needs doing, or fill it in by hand.';

/** Reads a request with the household's zone, members and the places that this member may know of. */
export async function readForMember(
  { db, clock }: ServerContext,
  { householdId, memberId }: MemberCaller,
  { text, itemTitles }: ParseRequest,
): Promise<TaskDraft[]> {
  const [household] = await readLiveRows(db, householdId, 'household');
  if (!household) throw new ApiError('noHousehold', 'This household no longer exists.');
  const places = await readLiveRows(db, householdId, 'place');
  const drafts = readRequests(text, {
    now: clock(),
    zone: zoneNamed(household.timeZone),
    country: household.country,
    members: await readLiveRows(db, householdId, 'member'),
    places: places.filter(
      ({ privateTo, sharedWith }) => privateTo === null || [privateTo, ...sharedWith].includes(memberId),
    ),
    itemTitles,
  });
  if (drafts.length === 0) throw new ApiError('unreadable', NO_TASK, 'text');
  return drafts;
}
