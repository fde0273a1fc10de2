import type * as z from 'zod';
import type { KeyValueStorage } from '../platform/ports';
import { takeTurns } from '../platform/turns';
import { keysUnder, notSavedError, readEntries, readStored, userPrefix } from './stored';

/** Declares a small value that one device keeps for one user. Make it a module's constant. */
export interface DeviceValue<Value> {
  name: string;
  schema: z.ZodType<Value>;
  /** Also stands in for a stored value that the schema refuses. */
  initial: Value;
}

/** Read once at sign-in, so that `get` needs no waiting. */
export class DeviceValues {
  private prefix: string | null = null;
  private held = new Map<string, { text: string; read?: { value: unknown } }>();
  private readonly inTurn = takeTurns();
  private writes = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onChange: () => void,
  ) {}

  get<Value>({ name, schema, initial }: DeviceValue<Value>): Value {
    const held = this.held.get(`${this.prefix}${name}`);
    if (!held) return initial;
    held.read ??= { value: readStored(held.text, schema) };
    return held.read.value === undefined ? initial : (held.read.value as Value);
  }

  /** `get` gives the new value at once. Nothing is kept while nobody is signed in. */
  async set<Value>({ name }: DeviceValue<Value>, value: Value): Promise<void> {
    if (this.prefix === null) return;
    const key = this.prefix + name;
    const text = JSON.stringify(value);
    if (this.held.get(key)?.text === text) return;
    this.held.set(key, { text, read: { value } });
    this.writes += 1;
    const written = this.inTurn(() => this.storage.multiSet([[key, text]]));
    this.onChange();
    await written.catch((cause: unknown) => Promise.reject(notSavedError(cause)));
  }

  /** Reads a user's values, or reads them again after another tab has written. */
  load(userId: string | null): Promise<void> {
    const prefix = (this.prefix = userId === null ? null : `${userPrefix(userId)}value/`);
    const { writes } = this;
    return this.inTurn(async () => {
      const entries =
        prefix === null ? [] : await readEntries(this.storage, await keysUnder(this.storage, prefix));
      for (const [key, text] of entries) {
        const held = this.held.get(key);
        if (!held || (held.text !== text && writes === this.writes)) this.held.set(key, { text });
      }
      if (prefix === null) this.held = new Map();
    });
  }
}
