import { useState, type ReactElement } from 'react';
import { nameOf } from '@family-calendar/shared/access';
import { giveDuty, type DutyChoice, type DutyTarget } from '@family-calendar/shared/duties';
import { EVERY_DATE } from '@family-calendar/shared/model';
import { describeRepeat, seriesStartOf } from '@family-calendar/shared/repeat';
import { coverOf, type DutyCover } from '@family-calendar/shared/schedule';
import { dateAt } from '@family-calendar/shared/time';
import { ActionButton, AppText, Box, Segments, showProblem, showToast } from '../../components';
import { useHousehold, useProGate, useSave, useToday, type MyHousehold } from '../../hooks';
import { formatDay, formatDayInSentence } from '../../lib/format';
import { shareText } from '../../platform/share';
import { AskAnswer } from './AskAnswer';
import { askingNow } from './askingNow';
import { DutyChoices } from './DutyChoices';
import { messageOfAsk, whenOfDuty, wordsOfCover } from './dutyWords';

function wordsOfSaved({ rows, me }: MyHousehold, choice: DutyChoice): string {
  if (choice.cover !== 'adult') return choice.cover === 'nobody' ? 'Left open' : 'Covered';
  return choice.memberId === me.id ? 'It is on your day' : `Asked ${nameOf(rows, choice.memberId)}`;
}

interface Props extends DutyTarget {
  onDone: () => void;
}

/** The inside of every sheet that settles a duty. `everyDate` is where the choice of dates starts. */
export function DutyFixes({ occurrence, kind, onDone, ...opened }: Props): ReactElement | null {
  const view = useHousehold();
  const [today, save, mayUse] = [useToday(), useSave(), useProGate()];
  const [everyDate, setEveryDate] = useState(opened.everyDate);
  const duty = coverOf(view, occurrence)?.[kind];
  if (!duty) return null;
  const target = { occurrence, kind, everyDate };
  const ask = duty.state === 'asked' && duty.memberId === view.me.id ? duty.row : null;
  const hasDates =
    occurrence.occurrenceKey !== EVERY_DATE && (ask === null || ask.occurrenceKey === EVERY_DATE);
  const thisDate = `Only ${formatDayInSentence(dateAt(view.zone, occurrence.start), today)}`;
  const { event } = occurrence;
  const repeats =
    hasDates && event.repeat && describeRepeat(event.repeat, seriesStartOf(view.zone, event), formatDay);
  const who = wordsOfCover(view, duty);

  async function choose(choice: DutyChoice): Promise<void> {
    if (choice.cover !== 'nobody' && !mayUse('family')) return onDone();
    const edits = giveDuty(view.rows, target, choice, askingNow(view));
    if (await save(edits, { undoMessage: wordsOfSaved(view, choice) })) onDone();
  }

  async function passOn(asked: DutyCover): Promise<void> {
    const outcome = await shareText(messageOfAsk(view, occurrence, asked));
    if (outcome === 'dismissed') return;
    onDone();
    if (outcome === 'copied') showToast('Message copied');
  }

  return (
    <>
      <Box className="gap-0.5">
        <AppText variant="plain">
          {[whenOfDuty(view, occurrence, kind, today), occurrence.location].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="note">
          {[duty.state === 'agreed' ? `${who} agreed` : who, repeats].filter(Boolean).join(' · ')}
        </AppText>
      </Box>
      {hasDates && (
        <Segments
          label="Which dates"
          options={[
            { value: true, label: 'Every time' },
            { value: false, label: thisDate },
          ]}
          value={everyDate}
          onChange={setEveryDate}
        />
      )}
      {ask ? (
        <AskAnswer {...target} ask={ask} onAnswered={onDone} />
      ) : (
        <DutyChoices {...target} view={view} onChoose={(choice) => void choose(choice)} />
      )}
      {(duty.state === 'asked' || duty.state === 'open') && (
        <ActionButton
          compact
          kind="link"
          icon="share-outline"
          label="Pass on as a message"
          onPress={() => passOn(duty).catch(showProblem)}
        />
      )}
    </>
  );
}
