import type * as z from 'zod';
import type { KeyValueStorage } from '../platform/ports';

/** Undefined for text that is missing, damaged or of another shape. */
export function readStored<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return text === null ? undefined : schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** Everything that is kept for a user is under this, so it is never read for another. */
export function userPrefix(userId: string): string {
  return `user/${userId}/`;
}

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** AsyncStorage rejects an empty list of keys. */
export async function readEntries(storage: KeyValueStorage, keys: string[]): Promise<[string, string][]> {
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  return entries.flatMap(([key, text]) => (text === null ? [] : [[key, text] as [string, string]]));
}

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}

export function isStorageFull(error: unknown): boolean {
  return /quota|full|space/i.test(String(error));
}

export function notSavedError(cause: unknown): Error {
  const why = isStorageFull(cause)
    ? 'This device has no room left. Free some space, or connect so that waiting changes can be sent.'
    : 'This device’s storage did not take it. Please try again.';
  return new Error(`Not saved. ${why}`, { cause });
}
