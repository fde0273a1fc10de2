import 'fake-indexeddb/auto';
import { openRowDisk as openInSqlite } from '../rowDisk';
import { openRowDisk as openInIndexedDb } from '../rowDisk.web';

// expo-sqlite's calls, on a real SQLite.
jest.mock('expo-sqlite', () => {
  const Sqlite = require('better-sqlite3');
  const files = new Map();
  const open = new Set();
  return {
    async openDatabaseAsync(name) {
      if (!files.has(name)) files.set(name, new Sqlite(':memory:'));
      const file = files.get(name);
      open.add(name);
      return {
        execAsync: async (sql) => file.exec(sql),
        runAsync: async (sql, ...values) => file.prepare(sql).run(...values),
        getAllAsync: async (sql, ...values) => file.prepare(sql).all(...values),
        getFirstAsync: async (sql) => file.prepare(sql).get() ?? null,
        closeAsync: async () => open.delete(name),
        async withTransactionAsync(task) {
          file.exec('BEGIN');
          await task().then(
            () => file.exec('COMMIT'),
            (error) => {
              file.exec('ROLLBACK');
              throw error;
            },
          );
        },
      };
    },
    async deleteDatabaseAsync(name) {
      if (open.has(name) || !files.delete(name)) throw new Error('It is open, or it is not there.');
    },
  };
});

const FAR = 13_569_465_600_000;
const record = (key, until, text = key) => ({ key, until, text });
const always = () => true;
let disks = 0;

describe.each([
  ['SQLite', openInSqlite],
  ['IndexedDB', openInIndexedDb],
])('the row store on %s', (_, openRowDisk) => {
  let name, disk;
  const put = (records, head = 'head', replaceAll = false) =>
    disk.write({ head, records, replaceAll }, always);
  const everything = () => disk.readBetween(-FAR, FAR + 1);

  beforeEach(() => {
    disk = openRowDisk((name = `rows-${++disks}`));
  });

  it('starts empty', async () => {
    expect(await everything()).toEqual({ head: null, records: [] });
  });

  it('gives any text back unchanged, also when opened again', async () => {
    const records = [
      record('task/a', FAR, JSON.stringify(['task', 'a', { title: `Zoë's "🎻"; -- \u0000 \ud83d` }])),
    ];
    await put(records);
    disk = openRowDisk(name);
    expect(await everything()).toEqual({ head: 'head', records });
  });

  it('reads a half-open range, and single keys', async () => {
    await put([record('old', -5), record('recent', 10), record('ahead', 20)]);
    expect((await disk.readBetween(10, 20)).records).toEqual([record('recent', 10)]);
    expect(await disk.readKeys(['old', 'absent'])).toEqual([record('old', -5)]);
  });

  it('replaces one record by its key, or all of them', async () => {
    await put([record('a', 1), record('b', 2)]);
    await put([record('a', 3, 'moved')]);
    expect((await everything()).records).toEqual([record('b', 2), record('a', 3, 'moved')]);
    await put([record('c', 1)], 'rebuilt', true);
    expect(await everything()).toEqual({ head: 'rebuilt', records: [record('c', 1)] });
  });

  it('lets only one of two writers through that expect the same head', async () => {
    await put([], 'first');
    const write = (key) =>
      disk.write({ head: key, records: [record(key, 1)], replaceAll: false }, (head) => head === 'first');
    expect(await Promise.all([write('a'), write('b')])).toEqual([true, false]);
    expect(await everything()).toEqual({ head: 'a', records: [record('a', 1)] });
  });

  it('keeps nothing of a write that fails', async () => {
    await put([record('a', 1)]);
    await expect(put([record('b', 1), { until: 1 }], 'broken', true)).rejects.toBeDefined();
    expect(await everything()).toEqual({ head: 'head', records: [record('a', 1)] });
  });

  it('erases a store, opened or not, and starts again', async () => {
    await disk.erase();
    await put([record('a', 1)]);
    await disk.erase();
    expect(await everything()).toEqual({ head: null, records: [] });
  });
});
