import type { ReactElement } from 'react';
import { useTint } from '../theme';
import { AppText } from './AppText';
import { Box } from './primitives';

interface Props {
  name: string;
  colour: string;
  size?: number;
}

/** Decoration: the name belongs beside it, or in its control's label. */
export function InitialDisc({ name, colour, size = 32 }: Props): ReactElement {
  const tint = useTint(colour);
  const [initial = ''] = name.trim();
  return (
    <Box
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tint.solid }}
    >
      <AppText
        variant="strong"
        allowFontScaling={false}
        colour={tint.onSolid}
        style={{ fontSize: Math.round(size * 0.46) }}
      >
        {initial.toUpperCase()}
      </AppText>
    </Box>
  );
}
