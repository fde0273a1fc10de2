import type { Device } from './device';
import { readEntries } from './stored';

const KEY = 'deviceId';

/** If the storage fails, the id lasts for this launch only. */
export async function loadDeviceId({ storage, newId, warn }: Device): Promise<string> {
  const id = newId();
  try {
    const [stored] = await readEntries(storage, [KEY]);
    if (stored) return stored[1];
    await storage.multiSet([[KEY, id]]);
  } catch (error) {
    warn(error);
  }
  return id;
}
