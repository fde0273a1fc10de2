import type { ReactNode } from 'react';
import type { PressableProps, TextProps, TextStyle, ViewProps } from 'react-native';

type Side = 'Top' | 'Bottom' | 'Left' | 'Right';

/** The styles that mean the same to React Native and to CSS, so a browser takes them as they are. */
export type PlainStyle = {
  [
    Name in
      | Lowercase<Side>
      | `${'margin' | 'padding'}${Side}`
      | 'width'
      | 'height'
      | 'minHeight'
      | 'maxHeight'
      | 'borderWidth'
      | 'borderLeftWidth'
      | 'borderRadius'
      | 'fontSize'
  ]?: Extract<TextStyle[Name], number | `${number}%`>;
} & { [Name in 'color' | 'backgroundColor' | 'borderColor' | 'borderLeftColor']?: string } & {
  position?: 'absolute';
};

interface CommonProps extends Pick<
  ViewProps,
  'role' | 'testID' | Extract<keyof ViewProps, `aria-${string}`>
> {
  className?: string;
  style?: PlainStyle;
  children?: ReactNode;
}

export interface BoxProps extends CommonProps, Pick<ViewProps, 'accessible'> {
  pointerEvents?: 'none' | 'box-none';
}

export interface TappableProps extends CommonProps, Pick<PressableProps, 'accessible'> {
  /** How far beyond its edges a tap still counts, where nothing else takes it. */
  hitSlop?: { top: number; bottom: number };
  disabled?: boolean;
  /** -1 for a wider target of a control that the keyboard already reaches. */
  tabIndex?: -1;
  onPress?: () => unknown;
}

export interface WordsProps
  extends
    CommonProps,
    Pick<TextProps, 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  'aria-level'?: number;
  style?: PlainStyle & Pick<TextStyle, 'fontVariant'>;
}
