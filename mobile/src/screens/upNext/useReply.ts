import type { Item } from '@family-calendar/shared/schedule';
import { replyEdits, type Reply } from '@family-calendar/shared/upNext';
import { useSave } from '../../hooks';
import { currentHousehold } from '../../hooks/useHousehold';
import { vibrate } from '../../platform/haptics';

function undoMessageOf({ kind }: Item, reply: Reply): string | undefined {
  if (reply === 'here') return kind === 'task' ? 'Marked as started' : 'Marked as arrived';
  return reply === 'leaving' ? 'Have a good trip' : undefined;
}

export function useReply(): (item: Item, reply: Reply) => void {
  const save = useSave();
  return (item, reply) => {
    const edits = replyEdits(currentHousehold(), item, reply, Date.now());
    void save(edits, { undoMessage: undoMessageOf(item, reply) }).then((isSaved) => {
      if (isSaved) vibrate(reply === 'here' ? 'success' : 'tick');
    });
  };
}
