import type { Item } from '@family-calendar/shared/schedule';
import type { Cue } from '@family-calendar/shared/upNext';
import type { ReactElement } from 'react';
import { AppText, Box, Icon, ProgressBar } from '../../components';
import { PHASE_LOOKS } from './cueWords';
import { ReplyPill } from './ReplyPill';

/** What to do now, the time left for it as a bar, and what can be said about it. */
export function CueRow({ item, cue, words }: { item: Item; cue: Cue; words: string }): ReactElement {
  const { icon, tone } = PHASE_LOOKS[cue.phase];
  const isCrowded = cue.canSayLeaving && cue.canSayHere;
  return (
    <Box className="min-h-11 flex-row items-center gap-2">
      <Box className="flex-1 gap-1.5 py-1 pr-1">
        <Box className="flex-row items-center gap-1.5">
          {!isCrowded && <Icon name={icon} tone={tone} size={16} />}
          <AppText variant="row" tone={tone} className="shrink">
            {words}
          </AppText>
        </Box>
        {cue.fractionLeft !== null && <ProgressBar fraction={cue.fractionLeft} tone={tone} />}
      </Box>
      {cue.canSayLeaving && <ReplyPill item={item} reply="leaving" isMain />}
      {cue.canSayHere && <ReplyPill item={item} reply="here" isMain={!cue.canSayLeaving} />}
    </Box>
  );
}
