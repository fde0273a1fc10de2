import type { ReactElement } from 'react';
import { AppText } from './AppText';
import type { Option } from './option';
import { Box, Tappable } from './primitives';

export interface SegmentsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Each segment is as wide as its word needs. With large text, those that do not fit start a second line. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>): ReactElement {
  return (
    <Box role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-xl bg-well">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink grow p-[3px] active:opacity-60"
          >
            <Box
              className={`grow items-center justify-center rounded-[9px] px-1 ${chosen ? 'bg-accent' : ''}`}
            >
              <AppText variant="label" tone={chosen ? 'on-accent' : 'ink'} className="text-center">
                {option.label}
              </AppText>
            </Box>
          </Tappable>
        );
      })}
    </Box>
  );
}
