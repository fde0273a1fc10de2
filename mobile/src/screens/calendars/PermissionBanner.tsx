import type { ReactElement } from 'react';
import { Banner, showProblem } from '../../components';
import { useDeviceValue, useHousehold } from '../../hooks';
import { LAST_READS } from '../../lib/calendarImport/importReading';
import { calendarsReadHere } from '../../lib/calendarImport/links';
import { deviceCalendars } from '../../platform/calendars';

export function AccessDeniedBanner({ message }: { message: string }): ReactElement {
  const onPress = (): void => void deviceCalendars?.openSettings().catch(showProblem);
  return (
    <Banner
      tone="warning"
      icon="calendar-outline"
      message={message}
      action={{ label: 'Open Settings', onPress }}
    />
  );
}

export function PermissionBanner(): ReactElement | null {
  const view = useHousehold();
  const [reads] = useDeviceValue(LAST_READS);
  const isDenied = calendarsReadHere(view).some(({ id }) => reads[id]?.trouble === 'denied');
  return isDenied ? (
    <AccessDeniedBanner message="Calendar access is off, so your events are not updating." />
  ) : null;
}
