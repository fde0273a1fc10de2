import { useState, type ReactElement } from 'react';
import { pauseDuties } from '@family-calendar/shared/duties';
import { EVERY_DATE, dutyKind, type DutyKind } from '@family-calendar/shared/model';
import { coverOf, type Item, type Occurrence } from '@family-calendar/shared/schedule';
import { dateAt } from '@family-calendar/shared/time';
import { RowGroup } from '../../components';
import { useHousehold, useProGate, useSave } from '../../hooks';
import { PauseRows } from '../event/PauseRows';
import { DutyRow } from './DutyRow';
import { DutySheet } from './DutySheet';
import { wordsOfCover, wordsOfSwap } from './dutyWords';

const TITLE = 'Who takes and collects';

function DutyPauses({ occurrence: { event, start } }: { occurrence: Occurrence }): ReactElement {
  const { zone } = useHousehold();
  const [save, mayUse] = [useSave(), useProGate()];
  return (
    <PauseRows
      pauses={event.dutyPauses}
      from={dateAt(zone, start)}
      addLabel="Pause for a holiday"
      onChange={(pauses) => {
        const isAdding = pauses.length > event.dutyPauses.length;
        const undoMessage = isAdding ? 'Nobody is needed on those dates' : undefined;
        if (!isAdding || mayUse('family')) void save([pauseDuties(event, pauses)], { undoMessage });
      }}
    />
  );
}

/** Who takes, collects or stays, on a child's event and on each of its duties. */
export function DutyPanel({ item: { occurrence } }: { item: Item }): ReactElement | null {
  const view = useHousehold();
  const mayUse = useProGate();
  const [openKind, setOpenKind] = useState<DutyKind | null>(null);
  if (occurrence === null) return null;
  const cover = coverOf(view, occurrence);
  if (cover === null) {
    const isPaused =
      coverOf(view, { ...occurrence, event: { ...occurrence.event, dutyPauses: [] } }) !== null;
    return isPaused ? (
      <RowGroup title={TITLE} note="Nobody is needed on this date.">
        <DutyPauses occurrence={occurrence} />
      </RowGroup>
    ) : null;
  }

  const isSeries = occurrence.occurrenceKey !== EVERY_DATE;
  const needsBoth = !cover.accompanied && cover.stay.state === 'open';
  const shown = dutyKind.options
    .map((kind) => cover[kind])
    .filter(({ state }) => needsBoth || state !== 'open');
  if (shown.length === 0) return null;
  return (
    <>
      <RowGroup title={TITLE}>
        {shown.map((duty) => {
          const { kind, row, state } = duty;
          const dates =
            row?.occurrenceKey === EVERY_DATE ? 'Every time' : wordsOfSwap(view, occurrence, kind);
          return (
            <DutyRow
              key={kind}
              kind={kind}
              who={state === 'open' && row?.state !== 'declined' ? null : wordsOfCover(view, duty)}
              subtitle={isSeries && state !== 'open' ? dates : undefined}
              // After a downgrade a duty can still be answered or given up.
              onPress={() => (state !== 'open' || mayUse('family')) && setOpenKind(kind)}
            />
          );
        })}
        {isSeries && <DutyPauses occurrence={occurrence} />}
      </RowGroup>
      {openKind && <DutySheet occurrence={occurrence} kind={openKind} onClose={() => setOpenKind(null)} />}
    </>
  );
}
