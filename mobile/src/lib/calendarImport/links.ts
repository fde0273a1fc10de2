import { calendarsConnectedBy, isPausedByPlan } from '@family-calendar/shared/calendar';
import type { Row, RowFields } from '@family-calendar/shared/model';
import { appStore } from '../../store/appStore';
import type { MyHousehold } from '../../store/state';

/** The fields that make this device the one that imports for a calendar. */
export function linkHere(
  { me }: MyHousehold,
  origin: Row<'calendar'>['origin'],
  deviceCalendarId: string,
): RowFields<'calendar'> {
  return { connectedBy: me.id, deviceId: appStore.deviceId(), origin, deviceCalendarId };
}

export function isLinkedHere({ me }: MyHousehold, { connectedBy, deviceId }: Row<'calendar'>): boolean {
  return connectedBy === me.id && deviceId === appStore.deviceId();
}

/** The calendars that this phone keeps up to date. */
export function calendarsReadHere(view: MyHousehold): Row<'calendar'>[] {
  return calendarsConnectedBy(view.rows, view.me.id).filter(
    (calendar) =>
      calendar.origin === 'device' && isLinkedHere(view, calendar) && !isPausedByPlan(view, calendar),
  );
}
