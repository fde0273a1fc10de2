import { useState, type ReactElement, type Ref } from 'react';
import { TextInput } from 'react-native';
import { usePalette } from '../theme';
import { AppText, LARGEST_TEXT_SCALE } from './AppText';
import { ErrorText } from './ErrorText';
import { ItemRow } from './ItemRow';
import { PillChoices } from './PillChoices';
import { Box } from './primitives';

export interface NumberRowProps {
  label: string;
  subtitle?: string;
  /** Null when the field is blank, NaN when what was typed is no number. The text itself is kept. */
  value: number | null;
  onChange: (value: number | null) => void;
  onBlur?: () => void;
  unit?: string;
  placeholder?: string;
  presets?: readonly number[];
  error?: string;
  ref?: Ref<TextInput>;
}

function readNumber(text: string): number | null {
  const typed = text.trim().replace(',', '.');
  if (typed === '') return null;
  return /^-?\d*\.?\d+$/.test(typed) ? Number(typed) : NaN;
}

export function NumberRow({
  label,
  subtitle,
  value,
  onChange,
  unit,
  presets,
  error,
  ...rest
}: NumberRowProps): ReactElement {
  const palette = usePalette();
  const [typed, setTyped] = useState('');
  const text = Object.is(readNumber(typed), value) ? typed : String(value ?? '');
  const type = (next: string): void => {
    setTyped(next);
    onChange(readNumber(next));
  };
  return (
    <Box>
      <ItemRow
        title={label}
        subtitle={subtitle}
        action={
          <Box className="flex-row items-center gap-2 py-1 pr-2">
            <TextInput
              aria-label={label}
              aria-invalid={Boolean(error)}
              inputMode="numeric"
              selectTextOnFocus
              value={text}
              onChangeText={type}
              maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
              placeholderTextColor={palette.muted}
              className="min-h-11 w-16 rounded-lg bg-well px-2 text-center text-base text-ink"
              {...rest}
            />
            {unit ? (
              <AppText variant="plain" tone="muted">
                {unit}
              </AppText>
            ) : null}
          </Box>
        }
      />
      {presets && (
        <PillChoices
          label={`Presets for ${label}`}
          className="px-3.5 pb-1.5"
          options={presets.map((preset) => ({
            value: preset,
            label: unit ? `${preset} ${unit}` : String(preset),
          }))}
          value={value}
          onChange={onChange}
        />
      )}
      <ErrorText className="px-3.5 pb-2.5">{error}</ErrorText>
    </Box>
  );
}
