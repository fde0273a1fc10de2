import type { ReactElement, ReactNode } from 'react';
import { AppText, type Tone } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { Box, Tappable } from './primitives';
import type { TappableProps } from './primitives/props';

interface Props extends Pick<
  TappableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'disabled' | 'testID'
> {
  title: string;
  subtitle?: string;
  /** Muted text at the right. */
  value?: string;
  icon?: IconName;
  /** In place of an icon: a disc, a dot. */
  leading?: ReactNode;
  /** Decoration at the right, inside the pressed area. It replaces the chevron. */
  trailing?: ReactNode;
  /** A control of its own at the right, outside the pressed area. */
  action?: ReactNode;
  /** `accent` or `danger` makes the row an action, with no chevron. */
  tone?: Tone;
  error?: string;
  onPress?: () => void;
}

/** A row of a list or a form: icon, title, subtitle, value and, when it can be pressed, a chevron. */
export function ItemRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  action,
  tone,
  error,
  onPress,
  ...rest
}: Props): ReactElement {
  const frame = `min-h-12 flex-1 flex-row items-center gap-3 px-3.5 py-2.5 ${rest.disabled ? 'opacity-60' : ''}`;
  const words = (
    <Box className="shrink grow gap-0.5">
      <AppText variant="row" tone={tone}>
        {title}
      </AppText>
      {subtitle ? <AppText variant="note">{subtitle}</AppText> : null}
    </Box>
  );
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} tone={tone} />)}
      {value ? (
        // The value drops under the title when both do not fit, so that neither breaks in mid-word.
        <Box className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-0.5">
          {words}
          <AppText variant="plain" tone="muted" numberOfLines={2} className="shrink">
            {value}
          </AppText>
        </Box>
      ) : (
        words
      )}
      {trailing ?? (onPress && !tone && !action && <Icon name="chevron-forward" size={16} />)}
    </>
  );
  return (
    <Box>
      <Box className="flex-row items-center">
        {onPress ? (
          <Tappable role="button" onPress={onPress} className={`${frame} active:bg-well`} {...rest}>
            {content}
          </Tappable>
        ) : (
          <Box className={frame} testID={rest.testID}>
            {content}
          </Box>
        )}
        {action ? <Box className="flex-row items-center pr-1.5">{action}</Box> : null}
      </Box>
      <ErrorText className="px-3.5 pb-2.5">{error}</ErrorText>
    </Box>
  );
}
