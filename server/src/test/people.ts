import { randomUUID } from 'node:crypto';
import type {
  AccountReply,
  InviteReply,
  Membership,
  NewHouseholdRequest,
  SessionReply,
} from '@family-calendar/shared/protocol';
import supertest, { type Response, type Test } from 'supertest';

export const TEST_PASSWORD = 'a test password';

interface Reachable {
  url: string;
}

/** Calls the API as one person. */
export interface Caller {
  get(path: string): Test;
  post(path: string, body?: object): Test;
  delete(path: string): Test;
}

export interface TestUser extends Caller, Reachable {
  userId: string;
  email: string;
  session: SessionReply;
  /** Takes new tokens, as is needed after the server's clock has moved on by 15 minutes. */
  refresh(): Promise<void>;
}

export type TestMember = TestUser & Membership;

export function callerWith(server: Reachable, accessToken: () => string = () => ''): Caller {
  const signed = (test: Test): Test => (accessToken() ? test.auth(accessToken(), { type: 'bearer' }) : test);
  return {
    get: (path) => signed(supertest(server.url).get(path)),
    post: (path, body) => signed(supertest(server.url).post(path)).send(body),
    delete: (path) => signed(supertest(server.url).delete(path)),
  };
}

/** The body of a reply that must have succeeded. */
export async function bodyOf<Body>(call: PromiseLike<Response>): Promise<Body> {
  const { status, text, body } = await call;
  if (status >= 400) throw new Error(`The server answered ${status}: ${text}`);
  return body as Body;
}

/** A refusal in short, such as `400 invalid email`: status, code and any field. */
export async function refusalOf(call: PromiseLike<Response>): Promise<string> {
  const { status, body } = await call;
  return [status, body.error?.code, body.error?.field].filter(Boolean).join(' ');
}

export function userWith(server: Reachable, session: SessionReply): TestUser {
  const user: TestUser = {
    ...callerWith(server, () => user.session.accessToken),
    url: server.url,
    userId: session.account.userId,
    email: session.account.email,
    session,
    async refresh() {
      user.session = await bodyOf(user.post('/auth/refresh', { refreshToken: user.session.refreshToken }));
    },
  };
  return user;
}

export async function signUpUser(
  server: Reachable,
  email = `${randomUUID()}@example.com`,
): Promise<TestUser> {
  return userWith(
    server,
    await bodyOf(callerWith(server).post('/auth/signup', { email, password: TEST_PASSWORD })),
  );
}

/** Another session of the same user, as on a second device. */
export async function signInAgain<User extends TestUser>(server: Reachable, user: User): Promise<User> {
  const session = await bodyOf<SessionReply>(
    user.post('/auth/login', { email: user.email, password: TEST_PASSWORD }),
  );
  const again: TestUser = Object.assign(userWith(server, session), session.account.membership);
  return again as User;
}

async function enter(user: TestUser, path: string, body: object): Promise<TestMember> {
  user.session.account = await bodyOf<AccountReply>(user.post(path, body));
  return Object.assign(user, user.session.account.membership as Membership);
}

type OrganiserOptions = Partial<NewHouseholdRequest> & { email?: string; pro?: boolean };

/** A new user with a new household. */
export async function newOrganiser(
  server: Reachable,
  { email, pro, ...details }: OrganiserOptions = {},
): Promise<TestMember> {
  const household = { name: 'Test household', timeZone: 'Europe/London', country: 'GB', displayName: 'Alex' };
  const organiser = await enter(await signUpUser(server, email), '/households', { ...household, ...details });
  if (pro) await bodyOf(organiser.post('/billing/purchase', { planId: 'yearly' }));
  return organiser;
}

/** A new user who accepts the organiser's invite. */
export async function newAdult(
  server: Reachable,
  organiser: TestUser,
  {
    displayName = 'Sam',
    email,
    forMemberId,
  }: { displayName?: string; email?: string; forMemberId?: string } = {},
): Promise<TestMember> {
  const { code } = await bodyOf<InviteReply>(organiser.post('/households/invites', { forMemberId }));
  return enter(await signUpUser(server, email), '/households/join', { code, displayName });
}
