import type { ReactElement } from 'react';
import { tintOf, useScheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { SOFT_GROUNDS, type Mood } from './tones';

interface Props {
  label: string;
  tone?: Mood;
  /** A member's colour, in place of a tone. */
  colour?: string;
  icon?: IconName;
}

/** A role or a state, in a small tinted pill. In a column, wrap it in a `flex-row`. */
export function Tag({ label, tone = 'muted', colour, icon }: Props): ReactElement {
  const scheme = useScheme();
  const tint = colour ? tintOf(colour, scheme) : undefined;
  return (
    <Box
      className={`shrink flex-row items-center gap-1 rounded-xl px-2 py-[3px] ${SOFT_GROUNDS[tone]}`}
      style={tint && { backgroundColor: tint.fill }}
    >
      {icon && <Icon name={icon} size={12} tone={tone} colour={tint?.text} />}
      <AppText variant="tag" tone={tone} colour={tint?.text} numberOfLines={2} className="shrink">
        {label}
      </AppText>
    </Box>
  );
}
