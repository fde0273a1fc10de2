import type { Row } from '@family-calendar/shared/model';
import type { AccountReply } from '@family-calendar/shared/protocol';
import type { HouseholdView } from '@family-calendar/shared/rows';
import type { Instant } from '@family-calendar/shared/time';
import type { RefusedSave } from './queue/refusedSaves';

export type MyHousehold = HouseholdView & { me: Row<'member'> };

export interface StoreState {
  /**
   * `loading` lasts until the local copy is open or, on a new device, the first pull is whole.
   * `needsAnswer` lasts until the user has said whether they made the account.
   */
  status: 'loading' | 'signedOut' | 'needsAnswer' | 'needsHousehold' | 'ready';
  account: AccountReply | null;
  /** The user is signed out because the server refused the session. Their queue is kept. */
  expired: boolean;
  view: MyHousehold | null;
  /** Rows that only matter before this time may still be on disk. */
  loadedFrom: Instant;
  /** The last attempt to reach the server worked. */
  online: boolean;
  /** Saves that the server has not confirmed. */
  waiting: number;
  refused: readonly RefusedSave[];
}
