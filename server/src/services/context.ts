import type { KeyObject } from 'node:crypto';
import type { Row } from '@family-calendar/shared/model';
import type { Membership } from '@family-calendar/shared/protocol';
import type { Instant } from '@family-calendar/shared/time';
import type { Logger } from 'pino';
import type { Mailer } from '../adapters/mail';
import type { Transcriber } from '../adapters/speech/transcriber';
import type { Connection, Database } from '../db/database';
import type { Settings } from '../settings';
import { ApiError } from './apiError';

/** All that the app is built from. */
export interface ServerContext {
  connection: Connection;
  /** The connection's own. */
  db: Database;
  clock(): Instant;
  logger: Logger;
  mailer: Mailer;
  transcriber: Transcriber;
  settings: Settings;
  signingKey: KeyObject;
  /** Where links in mail point. It comes from the settings, never from a request. */
  publicUrl: string;
}

interface Seat extends Membership {
  role: Row<'member'>['role'];
}

export interface UserCaller {
  userId: string;
  sessionId: string;
  member: Seat | null;
  /** Until they have said whether they made the account, they count as in no household. */
  mustAnswer: boolean;
}

export type MemberCaller = UserCaller & Seat;

export function asMember({ userId, sessionId, mustAnswer, member }: UserCaller): MemberCaller {
  if (!member) throw new ApiError('noHousehold', 'You are not in a household. Create one, or join one.');
  const { householdId, memberId, role } = member;
  return { userId, sessionId, mustAnswer, member, householdId, memberId, role };
}
