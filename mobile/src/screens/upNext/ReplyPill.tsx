import type { Item } from '@family-calendar/shared/schedule';
import type { Reply } from '@family-calendar/shared/upNext';
import type { ReactElement } from 'react';
import { AppText, Box, Tappable } from '../../components';
import { REPLY_LABELS } from '../../lib/nudges/replies';
import { useReply } from './useReply';

/** 34 points to the eye and 44 to the thumb. */
export function ReplyPill({
  item,
  reply,
  isMain,
}: {
  item: Item;
  reply: Reply;
  isMain: boolean;
}): ReactElement {
  const send = useReply();
  return (
    <Tappable
      role="button"
      onPress={() => send(item, reply)}
      className="min-h-11 justify-center active:opacity-70"
    >
      <Box
        className={`min-h-[34px] justify-center rounded-full px-3.5 ${isMain ? 'bg-accent' : 'bg-accent-soft'}`}
      >
        <AppText variant="label" fixed tone={isMain ? 'on-accent' : 'accent'}>
          {REPLY_LABELS[reply]}
        </AppText>
      </Box>
    </Tappable>
  );
}
