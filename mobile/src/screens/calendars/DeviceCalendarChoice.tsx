import { calendarsConnectedBy } from '@family-calendar/shared/calendar';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner, EmptyNotice, LoadingRows, OptionList } from '../../components';
import { useHousehold } from '../../hooks';
import { isLinkedHere } from '../../lib/calendarImport/links';
import type { ReadPermission, DeviceCalendar, DeviceCalendars } from '../../platform/calendars';
import { watchForeground } from '../../platform/foreground';
import { NEEDS_A_BUILD } from './choices';
import { AccessDeniedBanner } from './PermissionBanner';

type Found = DeviceCalendar[] | Exclude<ReadPermission, 'granted'> | 'failed' | null;

/** Asks for access once, and looks again on each return to the app, as from the system's settings. */
function useFoundCalendars(phone: DeviceCalendars): Found {
  const [found, setFound] = useState<Found>(null);
  useEffect(() => {
    let asked: Promise<unknown> | undefined;
    async function look(): Promise<Found> {
      await (asked ??= phone.askForAccess());
      const access = await phone.access();
      return access === 'granted' ? phone.list() : access;
    }
    return watchForeground((isInFront) => isInFront && void look().then(setFound, () => setFound('failed')));
  }, [phone]);
  return found;
}

interface Props {
  phone: DeviceCalendars;
  chosenId: string | null;
  onChoose: (calendar: DeviceCalendar) => void;
}

export function DeviceCalendarChoice({ phone, chosenId, onChoose }: Props): ReactElement {
  const view = useHousehold();
  const found = useFoundCalendars(phone);
  if (found === null) return <LoadingRows />;
  if (found === 'denied') return <AccessDeniedBanner message="Allow full calendar access to choose one." />;
  if (found === 'needsBuild') return <Banner message={NEEDS_A_BUILD} />;
  if (found === 'failed')
    return (
      <Banner
        tone="warning"
        message="This phone’s calendars could not be listed. Close this and try again."
      />
    );

  const linked = calendarsConnectedBy(view.rows, view.me.id).filter((calendar) =>
    isLinkedHere(view, calendar),
  );
  const unlinked = found.filter(({ id }) => linked.every(({ deviceCalendarId }) => deviceCalendarId !== id));
  if (unlinked.length === 0) {
    const message =
      'Add an account, or show a hidden calendar, in your phone’s calendar app. Then come back.';
    return <EmptyNotice icon="calendar-outline" title="No other calendars here" message={message} />;
  }
  return (
    <OptionList
      label="Calendars on this phone"
      options={unlinked.map(({ id, title, account }) => ({
        value: id,
        label: title || account,
        subtitle: account,
      }))}
      value={chosenId}
      onChange={(chosen) => unlinked.filter(({ id }) => id === chosen).forEach(onChoose)}
    />
  );
}
