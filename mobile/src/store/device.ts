import type { Transport } from '../api/transport';
import type { KeyValueStorage, RowDisk, SecretStorage, Surroundings, Timers } from '../platform/ports';

/** Everything outside the store, passed in so that it runs under plain Node too. */
export interface Device {
  storage: KeyValueStorage;
  secrets: SecretStorage;
  openRowDisk(name: string): RowDisk;
  transport: Transport;
  surroundings: Surroundings;
  timers: Timers;
  newId(): string;
  /** Told of a failure that the store works around, and that no screen is waiting to show. */
  warn(error: unknown): void;
}
