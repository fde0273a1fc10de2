import { SECOND } from '@family-calendar/shared/time';
import { Fragment, type ReactElement } from 'react';
import { AppText } from '../../components';

const EVEN_DIGITS = { fontVariant: ['tabular-nums' as const] };

/** "12m 05s", which cannot be mistaken for a time of day. Beside hours the seconds step back. */
export function Countdown({ milliseconds }: { milliseconds: number }): ReactElement {
  const total = Math.max(0, Math.ceil(milliseconds / SECOND));
  const hours = Math.floor(total / 3600);
  const parts = [
    ...(hours > 0 ? [{ count: hours, unit: 'h' }] : []),
    { count: Math.floor(total / 60) % 60, unit: 'm' },
    { count: total % 60, unit: 's' },
  ];
  return (
    <AppText testID="countdown" variant="title" fixed numberOfLines={1} style={EVEN_DIGITS}>
      {parts.map(({ count, unit }, index) => {
        const digits = index === 0 ? String(count) : String(count).padStart(2, '0');
        const isQuiet = index === 2;
        return (
          <Fragment key={unit}>
            {!isQuiet && digits}
            <AppText variant="label" tone="muted" fixed>
              {`${isQuiet ? digits : ''}${unit}${unit === 's' ? '' : ' '}`}
            </AppText>
          </Fragment>
        );
      })}
    </AppText>
  );
}
