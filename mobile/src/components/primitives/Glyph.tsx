import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Glyph({
  name,
  size,
  colour,
}: {
  name: IconName;
  size: number;
  colour: string;
}): ReactElement {
  return <Ionicons aria-hidden selectable={false} name={name} size={size} color={colour} />;
}
