import { looksAfter } from '@family-calendar/shared/access';
import { canConnectAnother } from '@family-calendar/shared/calendar';
import type { ReactElement } from 'react';
import { ActionButton, AppText, EmptyNotice, Page } from '../../components';
import { useHousehold, useProGate } from '../../hooks';
import { deviceCalendars } from '../../platform/calendars';
import type { ScreenProps } from '../routeTypes';
import { CalendarCard } from './CalendarCard';
import { PermissionBanner } from './PermissionBanner';
import { useRefreshCalendars } from './useRefreshCalendars';

export function CalendarsScreen({ navigation }: ScreenProps<'Calendars'>): ReactElement {
  const view = useHousehold();
  const { rows, me } = view;
  const hasPro = useProGate();
  const refresh = useRefreshCalendars();
  const calendars = rows
    .all('calendar')
    .filter(({ connectedBy, memberId }) => connectedBy === me.id || looksAfter(rows, me, memberId))
    .sort((a, b) => a.createdAt - b.createdAt);

  function connect(): void {
    if (canConnectAnother(view, me.id) || hasPro('moreCalendars')) navigation.navigate('ConnectCalendar');
  }

  return (
    <Page refresh={refresh} footer={<ActionButton label="Connect a calendar" icon="add" onPress={connect} />}>
      <PermissionBanner />
      {calendars.map((calendar) => (
        <CalendarCard key={calendar.id} calendar={calendar} />
      ))}
      {calendars.length === 0 ? (
        <EmptyNotice
          icon="calendar-outline"
          title="No calendars yet"
          message="Connect work, school or your own, so that you are only offered times when you are really free."
        />
      ) : (
        <AppText variant="note" className="px-3.5">
          Blocking events take up time. Context events are only shown.{' '}
          {deviceCalendars
            ? 'Calendars on this phone are read every hour.'
            : 'To update a calendar, open it and choose its file again.'}
        </AppText>
      )}
    </Page>
  );
}
