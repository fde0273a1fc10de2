import * as z from 'zod';
import { readStored } from '../stored';

/** A copy of another version is rebuilt from the server. */
export const COPY_VERSION = 1;

const copyHead = z.object({
  version: z.literal(COPY_VERSION),
  memberId: z.string(),
  since: z.int(),
  era: z.string(),
  clock: z.object({ offset: z.number(), last: z.number() }),
});

/** Says whose the stored rows are and how far they go. A copy that is still being written has none. */
export type CopyHead = z.infer<typeof copyHead>;

export function readHead(text: string | null, memberId: string): CopyHead | undefined {
  const head = readStored(text, copyHead);
  return head?.memberId === memberId ? head : undefined;
}
