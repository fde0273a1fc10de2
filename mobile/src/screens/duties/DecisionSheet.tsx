import type { ReactElement } from 'react';
import { looksAfter, nameOf } from '@family-calendar/shared/access';
import type { Decision } from '@family-calendar/shared/duties';
import { AppText, Banner, GroupLabel, Sheet } from '../../components';
import { useHousehold } from '../../hooks';
import { TripFixes } from '../travel/TripFixes';
import { titleOfGap, wordsOfGap } from './decisionWords';
import { DutyFixes } from './DutyFixes';

interface Props {
  decision: Decision;
  onClose: () => void;
}

export function DecisionSheet({ decision: { gap, duty, everyDate }, onClose }: Props): ReactElement {
  const view = useHousehold();
  return (
    <Sheet open title={titleOfGap(view, gap)} onClose={onClose}>
      {gap.kind === 'clash' && <Banner tone="warning" message={wordsOfGap(view, gap)} />}
      {gap.kind === 'short' && (
        <>
          <Banner
            tone="warning"
            title={`The trip after ${gap.squeeze.before.title} is ${gap.trip.shortMin} min short`}
            message={`It takes ${gap.trip.minutes} min, with ${gap.squeeze.availableMin} min to do it in.`}
          />
          <TripFixes trip={gap.trip} onChosen={onClose} />
          {!looksAfter(view.rows, view.me, gap.memberId) && (
            <AppText variant="note">Only {nameOf(view.rows, gap.memberId)} can change their trips.</AppText>
          )}
          {duty && <GroupLabel>{`Or someone else could ${duty.kind}`}</GroupLabel>}
        </>
      )}
      {duty && <DutyFixes {...duty} everyDate={everyDate} onDone={onClose} />}
    </Sheet>
  );
}
