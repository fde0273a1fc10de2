import type { ReactElement } from 'react';
import { looksAfterEvent } from '@family-calendar/shared/access';
import { changeOccurrence, isSynced } from '@family-calendar/shared/events';
import { EVERY_DATE, type RowEdit } from '@family-calendar/shared/model';
import { calendarOf, isKeptPrivate } from '@family-calendar/shared/rows';
import type { Occurrence } from '@family-calendar/shared/schedule';
import { AppText, ChoiceRow, InitialDisc, ItemRow, Panel, RowGroup } from '../../components';
import { useHousehold, useSave } from '../../hooks';
import { askScope } from '../event/askScope';
import { DRAIN_OPTIONS } from '../event/drainOptions';

export function EventFacts({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { rows, me } = useHousehold();
  const save = useSave();
  const { event } = occurrence;
  const calendar = calendarOf(rows, event);
  const mayEdit = looksAfterEvent(rows, me, event);
  const attendees = occurrence.memberIds.flatMap((id) => rows.get('member', id) ?? []);

  async function setDrain(drainScore: number): Promise<void> {
    const scope = await askScope(
      'Which dates should change?',
      occurrence.occurrenceKey === EVERY_DATE ? ['this'] : ['this', 'all'],
    );
    const series: RowEdit = { entity: 'event', id: event.id, fields: { drainScore } };
    if (scope === 'this') await save(changeOccurrence(occurrence, { drainScore }));
    if (scope === 'all') await save([...changeOccurrence(occurrence, { drainScore: null }), series]);
  }

  return (
    <>
      <RowGroup title="Who is going">
        {attendees.map(({ id, displayName, colour }) => (
          <ItemRow
            key={id}
            title={displayName}
            leading={<InitialDisc name={displayName} colour={colour} />}
          />
        ))}
      </RowGroup>
      {!event.redacted && (
        <RowGroup
          note={
            isSynced(event)
              ? 'Change its title, time or location in the calendar that it comes from.'
              : undefined
          }
        >
          {mayEdit && occurrence.blocking && (
            <ChoiceRow
              label="How draining"
              options={DRAIN_OPTIONS}
              value={occurrence.drainScore}
              onChange={(score) => void setDrain(score)}
            />
          )}
          {calendar && <ItemRow title="Calendar" value={calendar.title} />}
          <ItemRow title="The family sees" value={isKeptPrivate(rows, event) ? 'Busy only' : 'The details'} />
        </RowGroup>
      )}
      {event.notes ? (
        <Panel>
          <AppText variant="plain" selectable>
            {event.notes}
          </AppText>
        </Panel>
      ) : null}
    </>
  );
}
