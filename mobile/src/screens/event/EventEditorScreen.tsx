import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { looksAfterEvent } from '@family-calendar/shared/access';
import {
  blankEventForm,
  eventForm,
  formOfOccurrence,
  isSynced,
  suggestedStart,
  type EventForm,
} from '@family-calendar/shared/events';
import { EVERY_DATE } from '@family-calendar/shared/model';
import { occurrenceOf, type Occurrence } from '@family-calendar/shared/schedule';
import { EmptyNotice, Page, useFormHeader } from '../../components';
import { useHousehold } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { EventFields } from './EventFields';
import { useEventSaving } from './useEventSaving';

type Props = ScreenProps<'EventEditor'>;

function Editor({
  navigation,
  route: { params = {} },
  occurrence,
}: Props & { occurrence: Occurrence | null }): ReactElement {
  const { rows, zone, me } = useHousehold();
  const [opened] = useState(() =>
    occurrence
      ? formOfOccurrence(zone, occurrence)
      : blankEventForm(
          zone,
          params.start ?? suggestedStart(zone, Date.now(), params.date),
          params.memberId ?? me.id,
        ),
  );
  const form = useForm<EventForm>({ resolver: zodResolver(eventForm), defaultValues: opened });
  // Another device may have changed the series since the form was opened.
  const event = occurrence && (rows.get('event', occurrence.event.id) ?? occurrence.event);
  const current = useMemo(() => occurrence && event && { ...occurrence, event }, [occurrence, event]);
  const saveEvent = useEventSaving(form, opened, current);
  const { isDirty } = form.formState;

  async function submit(values: EventForm): Promise<void> {
    if (occurrence && !isDirty) return close();
    const saved = await saveEvent(values);
    if (saved === null) return;
    release();
    const { routes, index } = navigation.getState();
    const isOverDetail = routes[index - 1]?.name === 'ItemDetail';
    if (!isOverDetail) return navigation.goBack();
    const memberId = values.memberIds.find((id) => id === me.id) ?? values.memberIds[0] ?? me.id;
    navigation.popTo('ItemDetail', {
      memberId,
      sourceId: saved.eventId,
      occurrenceKey: saved.occurrenceKey,
      part: 'own',
    });
  }

  const { close, release } = useFormHeader({
    title: occurrence ? 'Edit event' : 'New event',
    dirty: isDirty,
    onSave: () => form.handleSubmit(submit)(),
  });
  return (
    <Page>
      <EventFields form={form} opened={opened} occurrence={current} />
    </Page>
  );
}

export function EventEditorScreen(props: Props): ReactElement {
  const view = useHousehold();
  const { eventId, occurrenceKey = EVERY_DATE } = props.route.params ?? {};
  // Kept from the first render, so that typed text outlives a change from another device.
  const [occurrence] = useState(() =>
    eventId === undefined ? null : occurrenceOf(view, eventId, occurrenceKey),
  );
  const isEditable =
    occurrence !== null &&
    !isSynced(occurrence.event) &&
    looksAfterEvent(view.rows, view.me, occurrence.event);
  if (eventId === undefined || isEditable) return <Editor {...props} occurrence={occurrence} />;
  return (
    <Page>
      <EmptyNotice
        icon="calendar-outline"
        title="This event can’t be edited here"
        message="It has been deleted, belongs to another adult or comes from a connected calendar."
        action={{ label: 'Go back', onPress: props.navigation.goBack }}
      />
    </Page>
  );
}
