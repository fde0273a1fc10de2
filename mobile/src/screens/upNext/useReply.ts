import type { Item } from '@family-calendar/shared/schedule';
import { replyEdits, type Reply } from '@family-calendar/shared/upNext';
import { useCallback } from 'react';
import { useSave } from '../../hooks';
import { currentHousehold } from '../../hooks/useHousehold';
import { vibrate } from '../../platform/haptics';

function undoMessageOf({ kind }: Item, reply: Reply): string | undefined {
  if (reply === 'here') return kind === 'task' ? 'Marked as started' : 'Marked as arrived';
  return reply === 'leaving' ? 'Have a good trip' : undefined;
}

/** Saves what the member says about an item. It resolves to whether that worked. */
export function useReply(): (item: Item, reply: Reply) => Promise<boolean> {
  const save = useSave();
  return useCallback(
    async (item, reply) => {
      const edits = replyEdits(currentHousehold(), item, reply, Date.now());
      const isSaved = await save(edits, { undoMessage: undoMessageOf(item, reply) });
      if (isSaved) vibrate(reply === 'here' ? 'success' : 'tick');
      return isSaved;
    },
    [save],
  );
}
