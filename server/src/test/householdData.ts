import type { RowEdit } from '@family-calendar/shared/model';
import type { RowLists } from '@family-calendar/shared/rows';
import { pullRows, pushEdits } from '../../../scripts/demo/apiCalls';
import type { TestUser } from './people';

/** The live rows that this user's device would get. */
export async function rowsOf({ url, session }: TestUser): Promise<RowLists> {
  return (await pullRows({ url, session })).lists;
}

export function saveEdits({ url, session }: TestUser, edits: RowEdit[]): Promise<void> {
  return pushEdits({ url, session }, edits);
}
