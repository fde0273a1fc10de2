import { mayEdit } from '@family-calendar/shared/access';
import { canConnectAnother, isPausedByPlan } from '@family-calendar/shared/calendar';
import type { Row } from '@family-calendar/shared/model';
import { useState, type ReactElement } from 'react';
import { ActionButton, AppText, Panel, Sheet, askToConfirm } from '../../components';
import { useHousehold, useProGate, useSave } from '../../hooks';
import { isSameCalendar, type ReadFile } from '../../lib/calendarImport/files';
import { isLinkedHere, linkHere } from '../../lib/calendarImport/links';
import { deviceCalendars, type DeviceCalendar } from '../../platform/calendars';
import { DeviceCalendarChoice } from './DeviceCalendarChoice';
import { FileNotes } from './FileNotes';
import { updateFromFile, useCalendarFile } from './useCalendarFile';
import { useRefreshCalendars } from './useRefreshCalendars';
import { useSyncWords } from './useSyncWords';

/** Where a calendar's events come from, and the ways to bring them up to date. */
export function SourcePanel({ calendar }: { calendar: Row<'calendar'> }): ReactElement {
  const view = useHousehold();
  const save = useSave();
  const hasPro = useProGate();
  const { when, why } = useSyncWords(calendar);
  const { refreshing, onRefresh } = useRefreshCalendars();
  const { file, problem, busy, choose } = useCalendarFile();
  const [choosing, setChoosing] = useState(false);
  const { id, title, origin, connectedBy } = calendar;
  const isReadHere = origin === 'device' && isLinkedHere(view, calendar);
  const mayLink = mayEdit(view, view.me, {
    entity: 'calendar',
    id,
    fields: linkHere(view, origin, calendar.deviceCalendarId),
  });
  const isInPlan =
    connectedBy === view.me.id ? !isPausedByPlan(view, calendar) : canConnectAnother(view, view.me.id);
  const ifInPlan = (action: () => void) => (): void =>
    void ((isInPlan || hasPro('moreCalendars')) && action());

  async function update(chosen: ReadFile): Promise<void> {
    const question = {
      title: 'Is this the same calendar?',
      message: `This file has none of the events in ${title}. Using it replaces them.`,
      confirmLabel: 'Replace them',
      destructive: true,
    };
    if ((await isSameCalendar(view, calendar, chosen)) || (await askToConfirm(question)))
      await updateFromFile(calendar, chosen);
  }

  async function takeOver(chosen: DeviceCalendar): Promise<void> {
    setChoosing(false);
    const message = `From now on its events come from “${chosen.title}” on this phone. Those that match keep their duties and checklists, and the rest go.`;
    if (
      !(await askToConfirm({
        title: `Update ${title} from here?`,
        message,
        confirmLabel: 'Use this calendar',
      }))
    )
      return;
    if (await save([{ entity: 'calendar', id, fields: linkHere(view, 'device', chosen.id) }])) onRefresh();
  }

  const source =
    origin === 'file'
      ? 'From a file, which is not read again by itself.'
      : `Read every hour on ${isReadHere ? 'this' : 'another'} phone.`;
  return (
    <>
      <Panel className="gap-3">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="note">{`${when}. ${why ?? source}`}</AppText>
        {isReadHere && (
          <ActionButton
            compact
            kind="outlined"
            label="Sync now"
            busy={refreshing}
            onPress={ifInPlan(onRefresh)}
          />
        )}
        {mayLink && !deviceCalendars && origin === 'file' && (
          <ActionButton
            compact
            label="Choose the file again"
            busy={busy}
            onPress={ifInPlan(() => choose(update))}
          />
        )}
        {mayLink && deviceCalendars && (!isReadHere || why) && (
          <ActionButton
            compact
            kind="outlined"
            label="Link on this phone"
            onPress={ifInPlan(() => setChoosing(true))}
          />
        )}
      </Panel>
      <FileNotes file={file} problem={problem} />
      {deviceCalendars && (
        <Sheet open={choosing} title={`Which one is ${title}?`} onClose={() => setChoosing(false)}>
          {choosing && (
            <DeviceCalendarChoice
              phone={deviceCalendars}
              chosenId={null}
              onChoose={(chosen) => void takeOver(chosen)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
