import { useMemo, type ReactElement } from 'react';
import { answerAsk, whoCan, type DutyTarget } from '@family-calendar/shared/duties';
import type { Row } from '@family-calendar/shared/model';
import { ActionButton, Banner, Box } from '../../components';
import { useHousehold, useNow, useSave, useToday } from '../../hooks';
import { wordsOfFit } from './dutyWords';
import { useMarkSeen } from './useMarkSeen';

interface Props extends DutyTarget {
  ask: Row<'duty'>;
  onAnswered: () => void;
}

export function AskAnswer({ ask, occurrence, kind, everyDate, onAnswered }: Props): ReactElement {
  const view = useHousehold();
  const now = useNow();
  const today = useToday();
  const save = useSave();
  const mine = useMemo(
    () => whoCan(view, { occurrence, kind, everyDate }, now).find(({ member }) => member.id === view.me.id),
    [view, occurrence, kind, everyDate, now],
  );
  useMarkSeen(ask);

  async function answer(state: 'agreed' | 'declined'): Promise<void> {
    const edits = answerAsk(view.rows, { occurrence, kind, everyDate }, ask, state);
    if (await save(edits, { undoMessage: state === 'agreed' ? 'It is on your day' : 'Declined' }))
      onAnswered();
  }

  return (
    <>
      {mine && (
        <Banner tone={mine.obstacle ? 'warning' : 'success'} message={wordsOfFit(view, mine, today)} />
      )}
      <Box className="flex-row gap-2">
        <ActionButton
          kind="outlined"
          className="flex-1"
          label="Decline"
          onPress={() => void answer('declined')}
        />
        <ActionButton className="flex-1" label="Accept" onPress={() => void answer('agreed')} />
      </Box>
    </>
  );
}
