import type { Instant } from '@family-calendar/shared/time';
import type { Database } from '../database';

interface CutOffs {
  now: Instant;
  sessionsBefore: Instant;
  invitesBefore: Instant;
}

export async function deleteExpired(
  db: Database,
  { now, sessionsBefore, invitesBefore }: CutOffs,
): Promise<void> {
  await db.deleteFrom('magicLink').where('expiresAt', '<', now).execute();
  await db.deleteFrom('rateCount').where('resetsAt', '<', now).execute();
  await db.deleteFrom('session').where('refreshedAt', '<', sessionsBefore).execute();
  await db.deleteFrom('invite').where('expiresAt', '<', invitesBefore).execute();
}
