import { DAY, HOUR } from '@family-calendar/shared/time';
import { deleteExpired } from '../../db/accounts/expired';
import type { ServerContext } from '../context';
import { describeFault } from '../faults';
import { SESSION_IDLE_LIFE } from './sessions';

/** For this long an old code is still called expired or used, and not unknown. */
const OLD_INVITES_KEPT = 90 * DAY;

/** Clears out old links, counts, sessions and invites every hour. Returns what stops it. */
export function keepTidy({ db, clock, logger }: ServerContext): () => void {
  const timer = setInterval(() => {
    const now = clock();
    deleteExpired(db, {
      now,
      sessionsBefore: now - SESSION_IDLE_LIFE,
      invitesBefore: now - OLD_INVITES_KEPT,
    }).catch((error: unknown) =>
      logger.warn({ fault: describeFault(error) }, 'Old records could not be cleared.'),
    );
  }, HOUR);
  return () => clearInterval(timer);
}
