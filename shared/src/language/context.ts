import type { Row } from '../model';
import type { Instant, Zone } from '../time';

/** What the words of a request can refer to. */
export interface ReadingContext {
  now: Instant;
  zone: Zone;
  /** Decides whether 4/3 is in March or in April. */
  country: string;
  members: readonly Pick<Row<'member'>, 'id' | 'displayName' | 'label'>[];
  places: readonly Pick<Row<'place'>, 'name' | 'aliases'>[];
  /** Titles in the user's coming days, for "after the school run". */
  itemTitles: readonly string[];
}
