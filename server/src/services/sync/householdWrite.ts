import { LRUCache } from 'lru-cache';
import { randomBytes } from 'node:crypto';
import type { Instant } from '@family-calendar/shared/time';
import type { Connection, Database } from '../../db/database';
import { closeEra, lockHead, saveHead } from '../../db/sync/heads';
import { RowTables } from '../../db/sync/rows';
import type { SyncHead } from '../../db/tables';
import type { ServerContext } from '../context';
import { LoadedRows, type CoreTables } from './loadedRows';

const MOST_HOUSEHOLDS_KEPT = 500;

/** What one server process remembers about a database. Neither part can go stale. */
interface Memory {
  /** By `coreMark`. */
  cores: LRUCache<string, CoreTables>;
  /** The last version of each household that this process wrote. */
  versions: Map<string, number>;
}

const memories = new WeakMap<Connection, Memory>();

function memoryOf(connection: Connection): Memory {
  let memory = memories.get(connection);
  if (!memory) {
    const cores = new LRUCache<string, CoreTables>({
      max: MOST_HOUSEHOLDS_KEPT,
      memoMethod: () => new Map(),
    });
    memories.set(connection, (memory = { cores, versions: new Map() }));
  }
  return memory;
}

function randomText(bytes = 9): string {
  return randomBytes(bytes).toString('base64url');
}

/** One household, locked for writing until its transaction ends. */
export class HouseholdWrite {
  readonly tables: RowTables;
  readonly rows: LoadedRows;
  readonly now: Instant;
  head: SyncHead;
  coreChanged = false;
  membersChanged = false;
  /** Rows may arrive before their parents. */
  isRecovery = false;

  private constructor(
    private readonly context: ServerContext,
    readonly trx: Database,
    private readonly headBefore: SyncHead,
  ) {
    this.head = { ...headBefore };
    this.now = context.clock();
    this.tables = new RowTables(trx, headBefore.householdId);
    const core = memoryOf(context.connection).cores.memo(headBefore.coreMark);
    this.rows = new LoadedRows(this.tables, core);
  }

  static async open(
    context: ServerContext,
    trx: Database,
    householdId: string,
  ): Promise<HouseholdWrite | null> {
    const head = await lockHead(trx, householdId);
    return head ? new HouseholdWrite(context, trx, head) : null;
  }

  static async create(context: ServerContext, trx: Database, householdId: string): Promise<HouseholdWrite> {
    const marks = { era: randomText(), coreMark: randomText(), secret: randomText(32) };
    const head = { householdId, version: 0, latestStamp: 0, proHeldUntil: 0, ...marks };
    await saveHead(trx, head, undefined);
    memoryOf(context.connection).versions.set(householdId, 0);
    return new HouseholdWrite(context, trx, head);
  }

  /** Saves the counter and sends the hint. */
  async finish(): Promise<void> {
    const { head, headBefore, trx } = this;
    if (head.version === headBefore.version) return;
    const memory = memoryOf(this.context.connection);
    // Unless this process has seen the history so far, the data may be a restored copy whose next
    // versions were already given out once. Under a new era they cannot be taken for the lost ones.
    if ((memory.versions.get(head.householdId) ?? Infinity) > headBefore.version) {
      await closeEra(trx, headBefore);
      head.era = randomText();
    }
    memory.versions.set(head.householdId, head.version);
    if (this.coreChanged) {
      memory.cores.delete(head.coreMark);
      head.coreMark = randomText();
    }
    await saveHead(trx, head, headBefore);
    await this.context.connection.signal(trx, {
      householdId: head.householdId,
      membersChanged: this.membersChanged,
    });
  }
}
