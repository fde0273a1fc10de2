import type { ReactElement } from 'react';
import { standsForSeries } from '@family-calendar/shared/duties';
import type { DutyKind } from '@family-calendar/shared/model';
import { coverOf, type Occurrence } from '@family-calendar/shared/schedule';
import { Sheet } from '../../components';
import { useHousehold } from '../../hooks';
import { DutyFixes } from './DutyFixes';
import { titleOfDuty } from './dutyWords';

interface Props {
  occurrence: Occurrence;
  kind: DutyKind;
  onClose: () => void;
}

export function DutySheet({ occurrence, kind, onClose }: Props): ReactElement | null {
  const view = useHousehold();
  const duty = coverOf(view, occurrence)?.[kind];
  if (!duty) return null;
  // What is settled is most often changed for one date, and that is the smaller mistake.
  const isUnsettled = duty.state === 'open' || duty.state === 'asked';
  const everyDate = isUnsettled && standsForSeries(view.rows, occurrence, duty);
  return (
    <Sheet open title={titleOfDuty(view, occurrence, kind)} onClose={onClose}>
      <DutyFixes occurrence={occurrence} kind={kind} everyDate={everyDate} onDone={onClose} />
    </Sheet>
  );
}
