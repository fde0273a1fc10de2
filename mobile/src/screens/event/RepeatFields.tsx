import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  describeRepeat,
  everyOne,
  monthlyOptions,
  ruleOfChoice,
  type RepeatChoice,
} from '@family-calendar/shared/repeat';
import { dayNumberOf, shiftDate, weekdayOfDate, type Zone } from '@family-calendar/shared/time';
import {
  Box,
  ChoiceRow,
  FormChoice,
  FormDate,
  FormNumber,
  Pill,
  RowGroup,
  SegmentsRow,
  type Option,
} from '../../components';
import { formatDay, formatWeekday } from '../../lib/format';
import { AS_AN_EDIT, type FormPartProps } from './formParts';
import { PauseRows } from './PauseRows';

type Kind = RepeatChoice['unit'] | 'never' | 'asItIs';

const KINDS: Option<Kind>[] = [
  { value: 'never', label: 'Never' },
  { value: 'day', label: 'Daily' },
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
  { value: 'year', label: 'Yearly' },
];
const ENDINGS = [
  { value: 'never', label: 'Never' },
  { value: 'date', label: 'On a date' },
  { value: 'times', label: 'After' },
] as const;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const A_TERM = { days: 84, times: 12 };

export function RepeatFields({
  form: { control, setValue },
  zone,
}: FormPartProps & { zone: Zone }): ReactElement {
  const [repeat, startDate, pauses] = useWatch({ control, name: ['repeat', 'startDate', 'pauses'] });
  const choice = repeat === 'asItIs' ? null : repeat;
  const firstDay = dayNumberOf(startDate);
  const inWords = (one: RepeatChoice): string =>
    describeRepeat(ruleOfChoice(one, firstDay), { zone, day: firstDay, minutes: 0 }, formatDay);

  function chooseKind(kind: Kind): void {
    const ending = { lastDate: choice?.lastDate ?? null, times: choice?.times ?? null };
    setValue(
      'repeat',
      kind === 'never' ? null : kind === 'asItIs' ? kind : { ...everyOne(kind), ...ending },
      AS_AN_EDIT,
    );
  }

  const change = (fields: Partial<RepeatChoice>): void =>
    setValue('repeat', choice && { ...choice, ...fields }, AS_AN_EDIT);
  const weekdays = choice?.weekdays.length ? choice.weekdays : [weekdayOfDate(startDate)];
  const toggled = (day: number): number[] =>
    weekdays.includes(day) ? weekdays.filter((one) => one !== day) : [...weekdays, day];
  const ending = choice?.lastDate ? 'date' : choice?.times === null ? 'never' : 'times';

  return (
    <RowGroup
      note={choice && Number.isInteger(choice.every) && choice.every > 0 ? inWords(choice) : undefined}
    >
      <ChoiceRow<Kind>
        label="Repeat"
        options={KINDS}
        placeholder="Custom"
        value={repeat === 'asItIs' ? repeat : (repeat?.unit ?? 'never')}
        onChange={chooseKind}
      />
      {choice && (
        <FormNumber
          control={control}
          name="repeat.every"
          label="Every"
          unit={choice.every === 1 ? choice.unit : `${choice.unit}s`}
        />
      )}
      {choice?.unit === 'week' && (
        <Box role="group" aria-label="On these days" className="flex-row flex-wrap gap-x-2 px-3.5 py-1">
          {WEEKDAYS.map((day) => (
            <Pill
              key={day}
              label={formatWeekday(day, 'weekdayShort')}
              selected={weekdays.includes(day)}
              onPress={() => change({ weekdays: toggled(day) })}
            />
          ))}
        </Box>
      )}
      {choice?.unit === 'month' && (
        <FormChoice
          control={control}
          name="repeat.monthlyOn"
          label="On"
          options={monthlyOptions(firstDay).map((monthlyOn) => ({
            value: monthlyOn,
            label: inWords({ ...everyOne('month'), monthlyOn }),
          }))}
        />
      )}
      {choice && (
        <SegmentsRow
          label="Stop repeating"
          options={ENDINGS}
          value={ending}
          onChange={(next) =>
            change({
              lastDate: next === 'date' ? shiftDate(startDate, A_TERM.days) : null,
              times: next === 'times' ? A_TERM.times : null,
            })
          }
        />
      )}
      {choice && ending === 'date' && (
        <FormDate control={control} name="repeat.lastDate" label="Last date" min={startDate} />
      )}
      {choice && ending === 'times' && (
        <FormNumber control={control} name="repeat.times" label="Number of times" />
      )}
      {repeat && (
        <PauseRows
          pauses={pauses}
          from={startDate}
          onChange={(next) => setValue('pauses', next, AS_AN_EDIT)}
        />
      )}
    </RowGroup>
  );
}
