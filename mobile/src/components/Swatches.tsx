import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { tintOf, useScheme } from '../theme';
import { Icon } from './Icon';
import type { Option } from './option';

interface Props {
  label: string;
  /** Each colour with the name that a screen reader says. */
  options: readonly Option<string>[];
  value: string;
  onChange: (colour: string) => void;
}

export function Swatches({ label, options, value, onChange }: Props): ReactElement {
  const scheme = useScheme();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1 p-2.5">
      {options.map(({ value: colour, label: name }) => {
        const chosen = colour.toUpperCase() === value.toUpperCase();
        return (
          <Pressable
            key={colour}
            role="radio"
            aria-label={name}
            aria-checked={chosen}
            onPress={() => onChange(colour)}
            className="h-11 w-11 p-1 active:opacity-60"
          >
            <View
              className="flex-1 items-center justify-center rounded-full"
              style={{ backgroundColor: colour }}
            >
              {chosen && <Icon name="checkmark" colour={tintOf(colour, scheme).onSolid} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
