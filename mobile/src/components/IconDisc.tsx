import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { SOFT_GROUNDS, type Mood } from './tones';

interface Props {
  icon: IconName;
  tone?: Mood;
  size?: number;
}

export function IconDisc({ icon, tone = 'accent', size = 44 }: Props): ReactElement {
  return (
    <Box
      className={`items-center justify-center rounded-full ${SOFT_GROUNDS[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </Box>
  );
}
