import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../theme';
import { AppText, LARGEST_TEXT_SCALE } from './AppText';
import { Box } from './primitives';

const LOOKS = {
  boxed: { frame: 'gap-1.5', input: 'min-h-12 rounded-xl border border-rim bg-card px-3.5 py-3 text-ink' },
  brand: {
    frame: 'gap-1.5',
    input: 'min-h-12 rounded-xl border border-on-brand/40 bg-on-brand/15 px-3.5 py-3 text-on-brand',
  },
  row: {
    frame: 'px-3.5 pt-2.5 web:focus-within:bg-accent-soft',
    input: '-mt-2 min-h-11 px-0 pb-2 pt-3 text-ink web:outline-none',
  },
};

export interface TextBoxProps extends Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
  /** `row` sits in a RowGroup, `boxed` stands alone, `brand` is for the sign-in ground. */
  look?: keyof typeof LOOKS;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  onChange,
  error,
  look = 'row',
  className = '',
  ...rest
}: TextBoxProps): ReactElement {
  const palette = usePalette();
  const onBrand = look === 'brand';
  return (
    <Box className={`${LOOKS[look].frame} ${className}`}>
      <AppText variant="note" tone={onBrand ? 'on-brand' : 'muted'} className="font-medium">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        onChangeText={onChange}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        placeholderTextColor={onBrand ? palette['on-brand'] : palette.muted}
        textAlignVertical={rest.multiline ? 'top' : 'center'}
        className={`text-base ${LOOKS[look].input}`}
        {...rest}
      />
      {error ? (
        <AppText
          role="alert"
          variant={onBrand ? 'label' : 'note'}
          tone={onBrand ? 'on-brand' : 'danger'}
          className={look === 'row' ? 'pb-2.5' : ''}
        >
          {error}
        </AppText>
      ) : null}
    </Box>
  );
}
