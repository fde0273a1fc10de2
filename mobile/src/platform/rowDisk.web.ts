import { deleteDB, openDB, unwrap, type DBSchema, type IDBPDatabase } from 'idb';
import type { DiskRecord } from './ports';
import type * as Phone from './rowDisk';

interface Tables extends DBSchema {
  head: { key: number; value: string };
  records: { key: string; value: DiskRecord; indexes: { until: number } };
}

const HEAD = 1;

export const openRowDisk: typeof Phone.openRowDisk = (name) => {
  let opened: Promise<IDBPDatabase<Tables>> | null = null;

  function close(): void {
    opened?.then((database) => database.close(), ignore);
    opened = null;
  }

  function open(): Promise<IDBPDatabase<Tables>> {
    return (opened ??= openDB<Tables>(name, 1, {
      upgrade(database) {
        database.createObjectStore('head');
        database.createObjectStore('records', { keyPath: 'key' }).createIndex('until', 'until');
      },
      // Another tab is erasing it.
      blocking: close,
      terminated: close,
    }));
  }

  return {
    async readBetween(from, to) {
      const transaction = (await open()).transaction(['head', 'records']);
      const [head, records] = await Promise.all([
        transaction.objectStore('head').get(HEAD),
        transaction
          .objectStore('records')
          .index('until')
          .getAll(IDBKeyRange.bound(from, to, false, true)),
        transaction.done,
      ]);
      return { head: head ?? null, records };
    },
    async readKeys(keys) {
      const { store, done } = (await open()).transaction('records');
      const [found] = await Promise.all([Promise.all(keys.map((key) => store.get(key))), done]);
      return found.filter((record) => record !== undefined);
    },
    async write({ head, records, replaceAll }, allows) {
      const transaction = (await open()).transaction(['head', 'records'], 'readwrite');
      const heads = transaction.objectStore('head');
      const store = transaction.objectStore('records');
      const put = async (): Promise<boolean> => {
        if (!allows((await heads.get(HEAD)) ?? null)) return false;
        // Not awaited one by one: a failed request aborts the transaction, and `done` says so.
        const requests = unwrap(store);
        try {
          if (replaceAll) requests.clear();
          for (const record of records) requests.put(record);
        } catch (error) {
          transaction.abort();
          throw error;
        }
        await heads.put(head, HEAD);
        return true;
      };
      const [written] = await Promise.all([put(), transaction.done]);
      return written;
    },
    async erase() {
      close();
      await deleteDB(name);
    },
  };
};

/** Whoever asked for the database has already been told that it did not open. */
function ignore(): void {}
