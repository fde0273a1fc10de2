import type { ReactElement } from 'react';
import { tintOf, useScheme } from '../theme';
import { Icon } from './Icon';
import { InitialDisc } from './InitialDisc';
import type { Option } from './option';
import { Box, Tappable } from './primitives';

interface Props {
  label: string;
  /** Each colour with the name that a screen reader says. One that is taken shows its holder's initial. */
  options: readonly (Option<string> & { takenBy?: string })[];
  value: string;
  onChange: (colour: string) => void;
}

export function Swatches({ label, options, value, onChange }: Props): ReactElement {
  const scheme = useScheme();
  return (
    <Box role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1 p-2.5">
      {options.map(({ value: colour, label: name, takenBy = '' }) => {
        const chosen = colour.toUpperCase() === value.toUpperCase();
        return (
          <Tappable
            key={colour}
            role="radio"
            aria-label={name}
            aria-checked={chosen}
            onPress={() => onChange(colour)}
            className="h-11 w-11 p-1 active:opacity-60"
          >
            <Box
              className="flex-1 items-center justify-center rounded-full"
              style={{ backgroundColor: colour }}
            >
              {chosen ? (
                <Icon name="checkmark" colour={tintOf(colour, scheme).onSolid} />
              ) : (
                <InitialDisc name={takenBy} colour={colour} size={36} />
              )}
            </Box>
          </Tappable>
        );
      })}
    </Box>
  );
}
