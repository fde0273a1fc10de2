import type { AccountReply, InviteReply, SessionReply } from '@family-calendar/shared/protocol';
import { viewOf } from '@family-calendar/shared/rows';
import { callApi, pullRows, pushEdits, type Connection } from './apiCalls';
import { demoFortnight } from './fortnight';

export const DEMO_EMAILS = { organiser: 'alex.demo@example.com', partner: 'sam.demo@example.com' };

interface Options {
  password: string;
  timeZone: string;
  country: string;
}

/** Creates the demo household through the API, as its two adults would have. */
export async function createDemoHousehold(
  url: string,
  { password, ...where }: Options,
): Promise<Record<keyof typeof DEMO_EMAILS, SessionReply>> {
  async function signUp(email: string): Promise<Required<Connection>> {
    return { url, session: await callApi<SessionReply>({ url }, '/auth/signup', { email, password }) };
  }

  async function enter(adult: Required<Connection>, path: string, body: object): Promise<string> {
    adult.session.account = await callApi<AccountReply>(adult, path, body);
    return (await pullRows(adult)).last.memberId;
  }

  const [organiser, partner] = await Promise.all([
    signUp(DEMO_EMAILS.organiser),
    signUp(DEMO_EMAILS.partner),
  ]);
  const organiserId = await enter(organiser, '/households', {
    name: 'Demo household',
    displayName: 'Alex (demo)',
    ...where,
  });
  await callApi(organiser, '/billing/purchase', { planId: 'yearly' });
  const { code } = await callApi<InviteReply>(organiser, '/households/invites', {});
  const partnerId = await enter(partner, '/households/join', { code, displayName: 'Sam (demo)' });

  const { rows, last } = await pullRows(organiser);
  const edits = demoFortnight(
    viewOf(rows, last.now),
    { organiser: organiserId, partner: partnerId },
    last.now,
  );
  await pushEdits(organiser, edits.organiser);
  await pushEdits(partner, edits.partner);
  return { organiser: organiser.session, partner: partner.session };
}
