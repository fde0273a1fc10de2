import type { ReactElement } from 'react';
import { AppText, Box, Icon, Tappable, type IconName } from '../../components';

interface Props {
  label: string;
  icon?: IconName;
  /** Nobody said this: it is outlined, where what was said is filled. */
  isDefault?: boolean;
  /** A tap takes it away. */
  removes?: boolean;
  onPress: () => void;
}

/** One thing that is known about a task. A tap corrects or removes it. */
export function DetailChip({ label, icon, isDefault, removes, onPress }: Props): ReactElement {
  const tone = isDefault ? 'muted' : 'accent';
  const spoken = removes ? `Remove: ${label}` : `${label}${isDefault ? ', by default' : ''}. Change`;
  return (
    <Tappable
      role="button"
      aria-label={spoken}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60"
    >
      <Box
        className={`min-h-8 flex-row items-center gap-1 rounded-full border px-2.5 ${isDefault ? 'border-dashed border-rim' : 'border-transparent bg-accent-soft'}`}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </AppText>
        {removes && <Icon name="close" size={15} tone={tone} />}
      </Box>
    </Tappable>
  );
}
