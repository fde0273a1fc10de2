import { createHash, randomBytes, randomUUID } from 'node:crypto';
import {
  APP_SCHEME,
  MAGIC_LINK_LIFE,
  MAGIC_LINK_PATH,
  type LinkSentReply,
  type LinkTokenRequest,
  type SessionReply,
} from '@family-calendar/shared/protocol';
import { MINUTE } from '@family-calendar/shared/time';
import { accountByEmail, holdAccount, insertAccount, updateAccount } from '../../db/accounts/accounts';
import { revokeInvitesMadeBy } from '../../db/accounts/invites';
import { insertLink, takeLink } from '../../db/accounts/magicLinks';
import { deleteSessionsOf } from '../../db/accounts/sessions';
import type { Database } from '../../db/database';
import { ApiError } from '../apiError';
import type { ServerContext } from '../context';
import { describeFault } from '../faults';
import { companyOf } from '../households/company';
import { beginSession, isSessionOf } from './sessions';

const LIFE_IN_WORDS = `${MAGIC_LINK_LIFE / MINUTE} minutes`;

const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');

function mailText(publicUrl: string, token: string): string {
  const rest = `${MAGIC_LINK_PATH}#token=${token}`;
  return [
    'Open this link to sign in to Family Calendar:',
    `${publicUrl}/${rest}`,
    '',
    'Or, on a phone that has the app:',
    `${APP_SCHEME}://${rest}`,
    '',
    `It works once, for ${LIFE_IN_WORDS}. If you did not ask for it, there is nothing to do.`,
    '',
  ].join('\n');
}

/** Never looks the address up, so the reply cannot tell whether it has an account. */
export async function mailLink(context: ServerContext, email: string): Promise<LinkSentReply> {
  const { db, clock, mailer, logger, publicUrl } = context;
  const token = randomBytes(32).toString('base64url');
  await insertLink(db, { tokenHash: hashOf(token), email, expiresAt: clock() + MAGIC_LINK_LIFE });
  try {
    await mailer.send({ to: email, subject: 'Your sign-in link', text: mailText(publicUrl, token) });
  } catch (error) {
    logger.error({ fault: describeFault(error) }, 'A mail could not be sent. Check SMTP_URL.');
    throw new ApiError('unavailable', 'The email could not be sent. Try again, or use your password.');
  }
  return { delivery: mailer.delivery };
}

/** Whoever signed up with the address may not have been its owner, so all that they hold ends. */
async function takeFromMaker(
  context: ServerContext,
  trx: Database,
  userId: string,
  refreshToken = '',
): Promise<void> {
  const knewPassword = await isSessionOf(context, trx, userId, refreshToken);
  // Anyone else in the household may be the maker again, under another address.
  const mustAsk = !knewPassword && Boolean((await companyOf(trx, userId))?.otherAdults.length);
  await updateAccount(trx, userId, { provenAt: mustAsk ? null : context.clock(), passwordHash: null });
  await deleteSessionsOf(trx, userId);
  await revokeInvitesMadeBy(trx, userId);
}

export async function signInByLink(
  context: ServerContext,
  { token, refreshToken }: LinkTokenRequest,
): Promise<SessionReply> {
  const now = context.clock();
  const { userId, passwordRemoved } = await context.db.transaction().execute(async (trx) => {
    const email = await takeLink(trx, hashOf(token), now);
    if (email === undefined) {
      throw new ApiError(
        'linkNotValid',
        `This link was used, or is over ${LIFE_IN_WORDS} old. Ask for a new one.`,
      );
    }
    const fresh = { id: randomUUID(), email, passwordHash: null, provenAt: now, createdAt: now };
    await insertAccount(trx, fresh);
    const { id } = (await accountByEmail(trx, email)) ?? fresh;
    const account = (await holdAccount(trx, id)) ?? fresh;
    const isFirstProof = account.provenAt === null && account.passwordHash !== null;
    if (isFirstProof) await takeFromMaker(context, trx, id, refreshToken);
    return { userId: id, passwordRemoved: isFirstProof };
  });
  return { ...(await beginSession(context, userId, now)), passwordRemoved };
}
