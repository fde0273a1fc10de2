import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../theme';
import type { Tone } from './AppText';

export function Spinner({
  tone = 'accent',
  label = 'Working',
}: {
  tone?: Tone;
  label?: string;
}): ReactElement {
  return <ActivityIndicator aria-label={label} color={usePalette()[tone]} />;
}
