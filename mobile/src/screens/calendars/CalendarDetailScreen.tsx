import { mayEdit } from '@family-calendar/shared/access';
import type { Row, RowEdit, RowFields } from '@family-calendar/shared/model';
import { isChild } from '@family-calendar/shared/rows';
import type { ReactElement } from 'react';
import { EmptyNotice, ItemRow, Page, RowGroup, SegmentsRow, ToggleRow, askToConfirm } from '../../components';
import { useHousehold, useSave } from '../../hooks';
import { DRAIN_OPTIONS } from '../event/drainOptions';
import type { ScreenProps } from '../routeTypes';
import { AudienceRows, type Audience } from './AudienceRows';
import { childMeaning } from './choices';
import { ModeRow } from './ModeRow';
import { PermissionBanner } from './PermissionBanner';
import { SourcePanel } from './SourcePanel';

export function CalendarDetailScreen({ navigation, route }: ScreenProps<'CalendarDetail'>): ReactElement {
  const view = useHousehold();
  const save = useSave();
  const id = route.params.calendarId;
  const calendar = view.rows.get('calendar', id);
  const editOf = (fields: RowFields<'calendar'>): RowEdit => ({ entity: 'calendar', id, fields });
  const change = (fields: RowFields<'calendar'>): void => void save([editOf(fields)]);

  async function changeAudience(fields: Partial<Audience>): Promise<void> {
    const owner = view.rows.get('member', fields.memberId ?? '');
    const question = owner &&
      isChild(owner) && { title: `Assign to ${owner.displayName}?`, message: childMeaning(owner) };
    if (!question || (await askToConfirm({ ...question, confirmLabel: 'Assign' }))) change(fields);
  }

  async function disconnect(connected: Row<'calendar'>): Promise<void> {
    const message =
      'Its events leave this app, with their duties and checklists. The calendar itself is not changed.';
    if (
      !(await askToConfirm({
        title: `Disconnect ${connected.title}?`,
        message,
        confirmLabel: 'Disconnect',
        destructive: true,
      }))
    )
      return;
    if (await save([editOf({ deleted: true })], { undoMessage: 'Calendar disconnected' }))
      navigation.popTo('Calendars');
  }

  if (!calendar || !mayEdit(view, view.me, editOf({ mode: calendar.mode }))) {
    const action = { label: 'See your calendars', onPress: () => navigation.popTo('Calendars') };
    return (
      <Page>
        <EmptyNotice
          icon="calendar-outline"
          title="Not connected"
          message="This is not one of your calendars."
          action={action}
        />
      </Page>
    );
  }
  return (
    <Page>
      <PermissionBanner />
      <SourcePanel calendar={calendar} />
      <RowGroup>
        <ModeRow value={calendar.mode} onChange={(mode) => change({ mode })} />
        {calendar.mode === 'blocking' && [
          <SegmentsRow
            key="drain"
            label="How draining its events are"
            subtitle="An event that you have set yourself keeps its own."
            options={DRAIN_OPTIONS}
            value={calendar.defaultDrain}
            onChange={(defaultDrain) => change({ defaultDrain })}
          />,
          <ToggleRow
            key="travel"
            label="Its locations need no travel"
            value={calendar.noTravel}
            onChange={(noTravel) => change({ noTravel })}
          />,
          <ToggleRow
            key="late"
            label="Mute late alerts"
            value={calendar.muteLate}
            onChange={(muteLate) => change({ muteLate })}
          />,
        ]}
      </RowGroup>
      {calendar.connectedBy === view.me.id && (
        <AudienceRows value={calendar} onChange={(fields) => void changeAudience(fields)} />
      )}
      {mayEdit(view, view.me, editOf({ deleted: true })) && (
        <RowGroup>
          <ItemRow title="Disconnect" tone="danger" onPress={() => void disconnect(calendar)} />
        </RowGroup>
      )}
    </Page>
  );
}
