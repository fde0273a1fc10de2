import { CallError, NEEDS_A_CONNECTION } from '../api/callError';
import type { Transport } from '../api/transport';
import type { DiskRecord, KeyValueStorage, RowDisk, SecretStorage } from '../platform/ports';
import type { Device } from '../store/device';

export interface MemoryDisk {
  head: string | null;
  records: Map<string, DiskRecord>;
}

/** What a device keeps while its app is closed. */
export class Memory {
  values = new Map<string, string>();
  secret: string | null = null;
  disks = new Map<string, MemoryDisk>();
}

/** Runs before each use of a storage, and may throw or wait. */
export type StorageHook = (
  use: 'read' | 'write' | 'remove',
  storage: 'values' | 'secret' | 'disk',
) => unknown;

function memoryStorage({ values }: Memory, before: StorageHook): KeyValueStorage {
  return {
    async getAllKeys() {
      await before('read', 'values');
      return [...values.keys()];
    },
    async multiGet(keys) {
      await before('read', 'values');
      return keys.map((key) => [key, values.get(key) ?? null]);
    },
    // One key at a time, as in a browser.
    async multiSet(entries) {
      for (const [key, text] of entries) {
        await before('write', 'values');
        values.set(key, text);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await before('remove', 'values');
        values.delete(key);
      }
    },
  };
}

function memorySecrets(memory: Memory, before: StorageHook): SecretStorage {
  return {
    async read() {
      await before('read', 'secret');
      return memory.secret;
    },
    async write(text) {
      await before('write', 'secret');
      memory.secret = text;
    },
    async erase() {
      await before('remove', 'secret');
      memory.secret = null;
    },
  };
}

function memoryDisk({ disks }: Memory, name: string, before: StorageHook): RowDisk {
  const disk = (): MemoryDisk => disks.get(name) ?? { head: null, records: new Map() };
  return {
    async readBetween(from, to) {
      await before('read', 'disk');
      const { head, records } = disk();
      return { head, records: [...records.values()].filter(({ until }) => until >= from && until < to) };
    },
    async readKeys(keys) {
      await before('read', 'disk');
      return keys.flatMap((key) => disk().records.get(key) ?? []);
    },
    async write({ head, records, replaceAll }, allows) {
      await before('write', 'disk');
      if (!allows(disk().head)) return false;
      const kept = replaceAll ? new Map<string, DiskRecord>() : disk().records;
      for (const record of records) kept.set(record.key, record);
      disks.set(name, { head, records: kept });
      return true;
    },
    async erase() {
      await before('remove', 'disk');
      disks.delete(name);
    },
  };
}

export const noConnection: Transport = {
  send: () => Promise.reject(new CallError('offline', NEEDS_A_CONNECTION)),
  openSocket: () => ({ send() {}, close() {} }),
};

let ids = 0;
const idPrefix = Math.random().toString(36).slice(2);
const never = () => () => {};

/** A device in memory, with no timers and no hints: it syncs after a save and when it is told to. */
export function memoryDevice(
  parts: Partial<Device> = {},
  memory = new Memory(),
  before: StorageHook = () => {},
): Device {
  return {
    storage: memoryStorage(memory, before),
    secrets: memorySecrets(memory, before),
    openRowDisk: (name) => memoryDisk(memory, name, before),
    transport: noConnection,
    surroundings: { onForegroundChange: never, onConnectionChange: never, onStorageChange: never },
    timers: { now: () => Date.now(), after: never, jitter: () => 0, breathe: async () => {} },
    newId: () => `${idPrefix}-${++ids}`,
    warn() {},
    ...parts,
  };
}
