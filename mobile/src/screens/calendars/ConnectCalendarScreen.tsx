import { calendarsConnectedBy, canConnectAnother, fittedText } from '@family-calendar/shared/calendar';
import { TEXT_LIMITS, type Row } from '@family-calendar/shared/model';
import { useState, type ReactElement } from 'react';
import {
  ActionButton,
  IconDisc,
  ItemRow,
  Page,
  RowGroup,
  Spinner,
  showProblem,
  showToast,
} from '../../components';
import { newId, useHousehold, useProGate, useSave } from '../../hooks';
import { importFile, isSameCalendar, type ReadFile } from '../../lib/calendarImport/files';
import { linkHere } from '../../lib/calendarImport/links';
import { formatCount } from '../../lib/format';
import { deviceCalendars, type DeviceCalendar } from '../../platform/calendars';
import type { ScreenProps } from '../routeTypes';
import { AudienceRows, type Audience } from './AudienceRows';
import { DeviceCalendarChoice } from './DeviceCalendarChoice';
import { FileNotes } from './FileNotes';
import { ModeRow } from './ModeRow';
import { updateFromFile, useCalendarFile } from './useCalendarFile';

const WHERE_TO_EXPORT =
  'Google Calendar, Apple Calendar, Outlook and most schools can export one. Only titles, times and places are kept.';

export function ConnectCalendarScreen({ navigation }: ScreenProps<'ConnectCalendar'>): ReactElement {
  const view = useHousehold();
  const save = useSave();
  const hasPro = useProGate();
  const { file, problem, busy, choose } = useCalendarFile();
  const [onPhone, setOnPhone] = useState<DeviceCalendar | null>(null);
  const [mode, setMode] = useState<Row<'calendar'>['mode']>('blocking');
  const [audience, setAudience] = useState<Audience>({ memberId: view.me.id, sharing: 'busy' });
  const [connecting, setConnecting] = useState(false);
  const source = file ? { id: file.name, title: file.name } : onPhone;

  async function updateIfConnected(chosen: ReadFile): Promise<void> {
    for (const calendar of calendarsConnectedBy(view.rows, view.me.id)) {
      // Outlook calls every calendar "Calendar", so the name is not enough.
      if (calendar.deviceCalendarId !== chosen.name || !(await isSameCalendar(view, calendar, chosen)))
        continue;
      await updateFromFile(calendar, chosen);
      return navigation.goBack();
    }
  }

  async function connect(): Promise<void> {
    if (!source || !(canConnectAnother(view, view.me.id) || hasPro('moreCalendars'))) return;
    const id = newId();
    const title = fittedText(source.title, TEXT_LIMITS.title) || 'Calendar';
    const fields = {
      ...linkHere(view, file ? 'file' : 'device', source.id),
      ...audience,
      mode,
      title,
      createdAt: Date.now(),
    };
    setConnecting(true);
    if (!(await save([{ entity: 'calendar', id, fields }]))) return setConnecting(false);
    // A phone's calendar is read by CalendarSync as soon as it is saved.
    await (file ? importFile(id, file) : Promise.resolve()).then(
      () => showToast(`${title} is connected`),
      showProblem,
    );
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page
      footer={
        <ActionButton label="Connect" disabled={!source} busy={connecting} onPress={() => void connect()} />
      }
    >
      {deviceCalendars ? (
        <DeviceCalendarChoice phone={deviceCalendars} chosenId={onPhone?.id ?? null} onChoose={setOnPhone} />
      ) : (
        <RowGroup note={file ? undefined : WHERE_TO_EXPORT}>
          <ItemRow
            leading={
              <IconDisc
                icon={file ? 'checkmark' : 'document-text-outline'}
                tone={file ? 'success' : 'accent'}
              />
            }
            title={file?.name ?? 'Choose a calendar file'}
            subtitle={
              file
                ? `${formatCount(file.occurrences.length, 'event')}, up to two years ahead`
                : 'Its name ends in .ics'
            }
            trailing={busy ? <Spinner /> : undefined}
            disabled={busy || connecting}
            onPress={() => choose(updateIfConnected)}
          />
        </RowGroup>
      )}
      <FileNotes file={file} problem={problem} />
      <RowGroup>
        <ModeRow value={mode} onChange={setMode} />
      </RowGroup>
      <AudienceRows value={audience} onChange={(change) => setAudience({ ...audience, ...change })} />
    </Page>
  );
}
