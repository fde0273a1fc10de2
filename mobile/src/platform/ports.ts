import type { Instant } from '@family-calendar/shared/time';

// What the store needs from a device. Phones, browsers and the simulation each provide their own.

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the store uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Holds the one secret: the session. */
export interface SecretStorage {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  erase(): Promise<void>;
}

export interface DiskRecord {
  key: string;
  /** The last time that the record says anything about. */
  until: Instant;
  text: string;
}

export interface DiskWrite {
  /** Describes the records as a whole. */
  head: string;
  records: readonly DiskRecord[];
  /** Removes every record first. */
  replaceAll: boolean;
}

/** One household's confirmed rows. Each call is one transaction. */
export interface RowDisk {
  /** The head, and the records with `from <= until < to`. */
  readBetween(from: Instant, to: Instant): Promise<{ head: string | null; records: DiskRecord[] }>;
  readKeys(keys: readonly string[]): Promise<DiskRecord[]>;
  /** Writes only if `allows` accepts the stored head, which another tab may have moved. */
  write(write: DiskWrite, allows: (storedHead: string | null) => boolean): Promise<boolean>;
  /** Removes the file, however damaged. The next call starts an empty one. */
  erase(): Promise<void>;
}

export interface HintSocket {
  send(text: string): void;
  close(): void;
}

export interface HintListener {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

export interface Surroundings {
  /** Also reports the state at once. */
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  onConnectionChange(listener: (connected: boolean) => void): Unsubscribe;
  /** Another tab changed the key-value storage or the session. */
  onStorageChange(listener: () => void): Unsubscribe;
}

export interface Timers {
  now(): Instant;
  after(ms: number, run: () => void): Unsubscribe;
  /** From 0 to 1, to spread retries. */
  jitter(): number;
  /** Lets the screen answer in the middle of long work. */
  breathe(): Promise<void>;
}
