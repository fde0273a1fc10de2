import { looksAfter } from '@family-calendar/shared/access';
import { dayPlanIdOf, type RowEdit, type RowFields, type WallHours } from '@family-calendar/shared/model';
import { ALL_TIME, profileOf } from '@family-calendar/shared/rows';
import { instantOn, shiftDate, weekdayOfDate, datesFrom, type LocalDate } from '@family-calendar/shared/time';
import { useState, type ReactElement } from 'react';
import { ChoiceRow, EmptyNotice, IconButton, ItemRow, Page, RowGroup, ToggleRow } from '../../components';
import { useHousehold, useSave, useToday } from '../../hooks';
import { formatDuration, formatRelativeDay, formatWeekday, weekOpeningOf } from '../../lib/format';
import type { ScreenProps } from '../routeTypes';
import { HoursSheet, type HoursValues } from './HoursSheet';
import { hoursInWords } from './taskWords';

const CAPS_MIN = [30, 60, 90, 120, 180, 240, 360, 480, 720];
const STARTING_HOURS = { start: 9 * 60, end: 17 * 60 };

const isWeekend = (weekday: number): boolean => weekday % 6 === 0;

function hoursOr(hours: WallHours | null | undefined, otherwise: string): string {
  return hours ? hoursInWords(hours) : otherwise;
}

function WorkingHours({ memberId }: { memberId: string }): ReactElement {
  const { rows, zone, household } = useHousehold();
  const today = useToday();
  const save = useSave();
  const [editing, setEditing] = useState<{ weekday: number } | { date: LocalDate } | null>(null);
  const { windows, dailyTaskCapMin } = profileOf(rows, memberId);
  const weekdays = datesFrom(weekOpeningOf(today, household.country), 7).map(weekdayOfDate);
  const changedDates = rows
    .near('dayPlan', { start: instantOn(zone, today, 0), end: ALL_TIME.end })
    .filter((plan) => plan.memberId === memberId && plan.date >= today && (plan.away || plan.window !== null))
    .sort((a, b) => (a.date < b.date ? -1 : 1));

  const planOn = (date: LocalDate): RowFields<'dayPlan'> =>
    rows.get('dayPlan', dayPlanIdOf(memberId, date)) ?? {};
  const dateEdit = (date: LocalDate, fields: RowFields<'dayPlan'>): RowEdit => ({
    entity: 'dayPlan',
    id: dayPlanIdOf(memberId, date),
    fields: { memberId, date, ...fields },
  });
  const backToUsual = (date: LocalDate): RowEdit => dateEdit(date, { window: null, away: false });
  const close = (): void => setEditing(null);
  const saveAndClose = async (edits: RowEdit[]): Promise<void> => {
    if (await save(edits)) close();
  };

  function weekdaySheet(weekday: number): ReactElement {
    const window = windows[weekday] ?? null;
    const onSave = ({ isOff, hours, reach }: HoursValues): Promise<void> => {
      const isReached = (day: number): boolean =>
        day === weekday || reach === 'all' || (reach === 'alike' && isWeekend(day) === isWeekend(weekday));
      const chosen = isOff ? null : hours;
      return saveAndClose([
        {
          entity: 'profile',
          id: memberId,
          fields: { windows: windows.map((old, day) => (isReached(day) ? chosen : old)) },
        },
      ]);
    };
    const names = { name: formatWeekday(weekday), alike: isWeekend(weekday) ? 'Weekend' : 'Weekdays' };
    return (
      <HoursSheet
        weekday={names}
        opened={{ date: today, isOff: !window, hours: window ?? STARTING_HOURS, reach: 'one' }}
        onSave={onSave}
        onClose={close}
      />
    );
  }

  function dateSheet(date: LocalDate): ReactElement {
    const { away = false, window } = planOn(date);
    const onSave = ({ date: chosen, isOff, hours }: HoursValues): Promise<void> =>
      saveAndClose([
        ...(chosen !== date && (away || window) ? [backToUsual(date)] : []),
        dateEdit(chosen, { away: isOff, window: isOff ? null : hours }),
      ]);
    const hours = window ?? windows[weekdayOfDate(date)] ?? STARTING_HOURS;
    return <HoursSheet opened={{ date, isOff: away, hours, reach: 'one' }} onSave={onSave} onClose={close} />;
  }

  function addDate(): void {
    let date = shiftDate(today, 1);
    while (planOn(date).away || planOn(date).window) date = shiftDate(date, 1);
    setEditing({ date });
  }

  return (
    <Page>
      <RowGroup>
        <ToggleRow
          icon="battery-half-outline"
          label="Low energy today"
          subtitle="No errands or high-energy tasks are offered for the rest of today"
          value={planOn(today).lowEnergy ?? false}
          onChange={(lowEnergy) => save([dateEdit(today, { lowEnergy })])}
        />
      </RowGroup>
      <RowGroup
        title="Usual week"
        note="Times are suggested only inside these hours, unless you ask for another."
      >
        {weekdays.map((weekday) => (
          <ItemRow
            key={weekday}
            title={formatWeekday(weekday)}
            value={hoursOr(windows[weekday], 'Day off')}
            onPress={() => setEditing({ weekday })}
          />
        ))}
      </RowGroup>
      <RowGroup title="Shifts and days away">
        {changedDates.map(({ date, window }) => (
          <ItemRow
            key={date}
            title={formatRelativeDay(date, today)}
            value={hoursOr(window, 'Away')}
            onPress={() => setEditing({ date })}
            action={
              <IconButton
                icon="close"
                tone="muted"
                label={`Use the usual hours on ${formatRelativeDay(date, today)}`}
                onPress={() => save([backToUsual(date)], { undoMessage: 'Back to the usual hours' })}
              />
            }
          />
        ))}
        <ItemRow icon="add" tone="accent" title="Change one date" onPress={addDate} />
      </RowGroup>
      <RowGroup note="Plan my tasks puts no more than this on one day.">
        <ChoiceRow
          label="Daily limit for tasks"
          options={CAPS_MIN.map((value) => ({ value, label: formatDuration(value) }))}
          placeholder={formatDuration(dailyTaskCapMin)}
          value={dailyTaskCapMin}
          onChange={(minutes) =>
            save([{ entity: 'profile', id: memberId, fields: { dailyTaskCapMin: minutes } }])
          }
        />
      </RowGroup>
      {editing && ('weekday' in editing ? weekdaySheet(editing.weekday) : dateSheet(editing.date))}
    </Page>
  );
}

export function WorkingHoursScreen({ route }: ScreenProps<'WorkingHours'>): ReactElement {
  const { rows, me } = useHousehold();
  const memberId = route.params?.memberId ?? me.id;
  if (rows.get('member', memberId) && looksAfter(rows, me, memberId))
    return <WorkingHours memberId={memberId} />;
  return (
    <Page>
      <EmptyNotice
        icon="time-outline"
        title="These hours are not yours to change"
        message="You can set your own hours, and a child’s."
      />
    </Page>
  );
}
