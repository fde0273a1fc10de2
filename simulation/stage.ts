import { once } from 'node:events';
import { Agent, request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { MEMBER_COLOURS, type RowEdit } from '@family-calendar/shared/model';
import type { SessionReply } from '@family-calendar/shared/protocol';
import type { HttpReply, HttpRequest } from '../mobile/src/api/transport';
import { insertAccount } from '../server/src/db/accounts/accounts';
import { beginSession } from '../server/src/services/accounts/sessions';
import { writeAsServer } from '../server/src/services/sync';
import { startTestServer, type TestServer } from '../server/src/test';

export const FIRST_MORNING = Date.parse('2027-03-02T08:00:00Z');

export interface Person {
  name: string;
  userId: string;
  memberId: string;
}

export interface Family {
  householdId: string;
  /** Two organisers, then an adult. */
  adults: [Person, Person, Person];
  childId: string;
}

/** Real servers on one database, and their clock. */
export class Stage {
  now = FIRST_MORNING;
  readonly servers: TestServer[] = [];
  private readonly agent = new Agent({ keepAlive: true });
  private families = 0;

  static async start({ servers = 1, env = {} }: { servers?: number; env?: Record<string, string> } = {}) {
    const stage = new Stage();
    await stage.addServer(env);
    const { DATABASE_URL } = stage.context.settings;
    while (stage.servers.length < servers) {
      if (!DATABASE_URL) throw new Error('Several servers need PostgreSQL: set TEST_DATABASE_URL.');
      await stage.addServer({ DATABASE_URL });
    }
    return stage;
  }

  async addServer(env: Record<string, string>): Promise<void> {
    this.servers.push(await startTestServer({ clock: () => this.now, env }));
  }

  get context() {
    return this.servers[0]!.context;
  }

  async send(
    { method, path, query = {}, body, accessToken }: Omit<HttpRequest, 'timeoutMs'>,
    server = 0,
  ): Promise<HttpReply> {
    const search = new URLSearchParams(Object.entries(query).map(([name, value]) => [name, String(value)]));
    const headers = {
      'content-type': 'application/json',
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    };
    const sent = request(`${this.servers[server]!.url}${path}?${search}`, {
      method,
      headers,
      agent: this.agent,
    });
    const [reply] = (await once(sent.end(JSON.stringify(body)), 'response')) as [IncomingMessage];
    return { status: reply.statusCode ?? 0, body: JSON.parse((await text(reply)) || 'null') };
  }

  /** Written straight to the database: hashing three passwords would take longer than a whole history. */
  async newFamily(): Promise<Family> {
    const { context, now: createdAt } = this;
    const householdId = `family${++this.families}`;
    const person = (name: string) => ({
      name,
      userId: `${householdId}.user.${name}`,
      memberId: `${householdId}.${name}`,
    });
    const adults: Family['adults'] = [person('alex'), person('blair'), person('casey')];
    const childId = `${householdId}.drew`;
    const member = (id: string, fields: object): RowEdit => ({
      entity: 'member',
      id,
      fields: { colour: MEMBER_COLOURS[0].hex, createdAt, ...fields },
    });
    await context.db.transaction().execute(async (trx) => {
      for (const { userId: id } of adults) {
        await insertAccount(trx, {
          id,
          email: `${id}@example.com`,
          passwordHash: null,
          provenAt: createdAt,
          createdAt,
        });
      }
      await writeAsServer(context, trx, householdId, [
        {
          entity: 'household',
          id: householdId,
          fields: { name: 'Test', timeZone: 'UTC', country: 'GB', createdAt },
        },
        ...adults.map(({ name, userId, memberId }, index) =>
          member(memberId, { userId, displayName: name, role: index < 2 ? 'organiser' : 'adult' }),
        ),
        member(childId, { displayName: 'drew', role: 'child' }),
        { entity: 'entitlement', id: adults[0].userId, fields: { isPro: true, planId: 'yearly' } },
      ]);
    });
    return { householdId, adults, childId };
  }

  signIn({ userId }: Person): Promise<SessionReply> {
    return beginSession(this.context, userId);
  }

  async stop(): Promise<void> {
    this.agent.destroy();
    for (const server of this.servers.splice(0).reverse()) await server.stop();
  }
}
