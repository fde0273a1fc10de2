import { EventEmitter } from 'node:events';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { columnsByTable, type Connection, type HouseholdSignal } from './connection';
import type { Tables } from './tables';

const CHANNEL = 'household_changed';
const SCHEMA_LOCK = 7_201_994;
const CONNECT_MS = 5000;
const LISTEN_AGAIN_MS = 1000;

/** Keeps one connection listening for as long as the server runs. Returns what stops it. */
async function listen(
  config: pg.ClientConfig,
  hear: (signal: HouseholdSignal) => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    // An error ends the connection, and that is handled below.
    client.on('error', () => {});
    client.on('notification', ({ payload = '' }) => hear(JSON.parse(payload) as HouseholdSignal));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', connectLater);
    hear({ householdId: null, membersChanged: true });
  }

  function connectLater(): void {
    if (!stopped) retry = setTimeout(() => connect().catch(connectLater), LISTEN_AGAIN_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export async function connectPostgres(url: string): Promise<Connection> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = { connectionString: url, connectionTimeoutMillis: CONNECT_MS, keepAlive: true, types };
  const signals = new EventEmitter();
  const stopListening = await listen(config, (signal) => signals.emit('signal', signal));

  // A lost connection fails its query, and the pool opens another. Unheard, the event would end the process.
  const pool = new pg.Pool(config)
    .on('error', () => {})
    .on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return {
    engine: 'postgres',
    db,
    commitSoon: (work) => db.transaction().execute(work),
    async signal(trx, signal) {
      await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(signal)})`.execute(trx);
    },
    onSignal: (listener) => void signals.on('signal', listener),
    async listColumns(reader) {
      const { rows } = await sql<{ table: string; column: string }>`
        select t.relname as "table", c.attname as "column"
        from pg_class t join pg_attribute c on c.attrelid = t.oid
        where t.relnamespace = to_regnamespace(current_schema()) and t.relkind = 'r'
          and c.attnum > 0 and not c.attisdropped
        order by t.oid, c.attnum`.execute(reader);
      return columnsByTable(rows);
    },
    async lockSchema(trx) {
      await sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(trx);
    },
    // Old row versions and the log are left to PostgreSQL's own vacuum and recycling.
    scrubFiles: async () => {},
    async close() {
      await stopListening();
      await db.destroy();
    },
  };
}
