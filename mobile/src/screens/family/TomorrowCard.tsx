import { useNavigation } from '@react-navigation/native';
import { mayEdit } from '@family-calendar/shared/access';
import { tickEdit } from '@family-calendar/shared/checklists';
import { tomorrowFrom, type Tomorrow } from '@family-calendar/shared/family';
import { QUARTER_HOUR, type Zone } from '@family-calendar/shared/time';
import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import {
  ActionButton,
  Banner,
  CheckRow,
  Icon,
  InitialDisc,
  ItemRow,
  RowGroup,
  Sheet,
} from '../../components';
import { useHousehold, useNow, useSave } from '../../hooks';
import { formatCount, formatDay, formatTime, formatTimeRange } from '../../lib/format';
import { DutySheet } from '../duties/DutySheet';
import { shortTitle, wordsOfOuting } from './familyWords';

function summaryOf(zone: Zone, { firstTrip, outings }: Tomorrow): string {
  const open = outings.filter(({ uncovered }) => uncovered).length;
  const unticked = outings.flatMap(({ toPack }) => toPack).filter(({ done }) => !done).length;
  const parts = [
    firstTrip ? `leave at ${formatTime(zone, firstTrip.start)}` : 'no trips for you',
    open > 0 && `${formatCount(open, 'outing')} to cover`,
    unticked > 0 && `${unticked} to pack`,
  ];
  return `Tomorrow: ${parts.filter(Boolean).join(' · ')}`;
}

/** From the evening: when to leave, who takes whom and what to pack. */
export function TomorrowCard(): ReactElement | null {
  const navigation = useNavigation();
  const view = useHousehold();
  const now = useNow(QUARTER_HOUR);
  const save = useSave();
  const [open, setOpen] = useState(false);
  const [duty, setDuty] = useState<Omit<ComponentProps<typeof DutySheet>, 'onClose'> | null>(null);
  const tomorrow = useMemo(() => tomorrowFrom(view, view.me.id, now), [view, now]);
  if (!tomorrow) return null;
  const { date, firstTrip, outings } = tomorrow;

  function seeFamily(): void {
    setOpen(false);
    navigation.navigate('Tabs', { screen: 'Family', params: { date } }, { pop: true });
  }

  return (
    <>
      <Banner
        icon="moon"
        message={summaryOf(view.zone, tomorrow)}
        action={{ label: 'See plan', onPress: () => setOpen(true) }}
      />
      <Sheet open={open} title={`Tomorrow, ${formatDay(date)}`} onClose={() => setOpen(false)}>
        {firstTrip && (
          <RowGroup>
            <ItemRow
              icon="exit-outline"
              title={`Leave at ${formatTime(view.zone, firstTrip.start)}`}
              subtitle={`For ${shortTitle(firstTrip.item)}`}
            />
          </RowGroup>
        )}
        {outings.length > 0 && (
          <RowGroup title="Who takes whom">
            {outings.map(({ occurrence, cover, overnight, uncovered }) => (
              <ItemRow
                key={occurrence.event.id + occurrence.occurrenceKey}
                leading={cover.children.slice(0, 1).map(({ id, displayName, colour }) => (
                  <InitialDisc key={id} name={displayName} colour={colour} />
                ))}
                title={`${cover.children.map(({ displayName }) => displayName).join(' and ')}: ${occurrence.title}`}
                subtitle={`${overnight ? `Until ${formatTime(view.zone, occurrence.end)}` : formatTimeRange(view.zone, occurrence)} · ${wordsOfOuting(view, cover)}`}
                trailing={uncovered && <Icon name="alert-circle" tone="warning" />}
                onPress={uncovered ? () => setDuty({ occurrence, kind: uncovered }) : undefined}
              />
            ))}
          </RowGroup>
        )}
        {outings
          .filter(({ toPack }) => toPack.length > 0)
          .map(({ occurrence: { event, occurrenceKey, title }, toPack }) => (
            <RowGroup key={event.id + occurrenceKey} title={`To pack for ${title}`}>
              {toPack.map((entry) => (
                <CheckRow
                  key={entry.id}
                  title={entry.text}
                  checked={entry.done}
                  disabled={!mayEdit(view, view.me, tickEdit(event.id, occurrenceKey, entry))}
                  onChange={(done) => void save([tickEdit(event.id, occurrenceKey, { ...entry, done })])}
                />
              ))}
            </RowGroup>
          ))}
        <ActionButton label="See everyone’s day" onPress={seeFamily} />
        {duty && <DutySheet {...duty} onClose={() => setDuty(null)} />}
      </Sheet>
    </>
  );
}
