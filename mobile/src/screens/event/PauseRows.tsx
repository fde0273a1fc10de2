import type { ReactElement } from 'react';
import type { DateRange } from '@family-calendar/shared/model';
import { shiftDate, type LocalDate } from '@family-calendar/shared/time';
import { Box, DateRow, IconButton, ItemRow } from '../../components';

const USUAL_DAYS = 7;

interface Props {
  pauses: readonly DateRange[];
  /** A new pause begins the week after this date. */
  from: LocalDate;
  addLabel?: string;
  onChange: (pauses: DateRange[]) => void;
}

export function PauseRows({
  pauses,
  from,
  addLabel = 'Pause for some dates',
  onChange,
}: Props): ReactElement {
  const replace = (index: number, ...next: DateRange[]): void =>
    onChange(pauses.flatMap((pause, position) => (position === index ? next : [pause])));
  const added = { from: shiftDate(from, USUAL_DAYS), to: shiftDate(from, 2 * USUAL_DAYS - 1) };
  return (
    <Box>
      {pauses.map((pause, index) => (
        <Box key={index}>
          <ItemRow
            title="Paused"
            action={
              <IconButton
                icon="close"
                label="Remove this pause"
                tone="muted"
                onPress={() => replace(index)}
              />
            }
          />
          <DateRow
            label="First day off"
            value={pause.from}
            onChange={(date) => replace(index, { from: date, to: date > pause.to ? date : pause.to })}
          />
          <DateRow
            label="Last day off"
            value={pause.to}
            min={pause.from}
            onChange={(date) => replace(index, { from: date < pause.from ? date : pause.from, to: date })}
          />
        </Box>
      ))}
      <ItemRow title={addLabel} tone="accent" onPress={() => onChange([...pauses, added])} />
    </Box>
  );
}
