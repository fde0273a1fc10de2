import { memo, type ComponentProps, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { includesChild } from '@family-calendar/shared/events';
import { membersInOrder } from '@family-calendar/shared/rows';
import { FormSegments, FormText, FormToggle, RowGroup } from '../../components';
import { useHousehold, useIsPainted } from '../../hooks';
import { LocationField } from '../travel/LocationField';
import { DRAIN_OPTIONS } from './drainOptions';
import { DutyFields } from './DutyFields';
import { PeopleField } from './PeopleField';
import { RepeatFields } from './RepeatFields';
import { TimeFields } from './TimeFields';

type Props = ComponentProps<typeof DutyFields>;

function FurtherFields(props: Props): ReactElement {
  const { form } = props;
  const { control } = form;
  const { rows, zone } = useHousehold();
  const memberIds = useWatch({ control, name: 'memberIds' });
  const members = membersInOrder(rows);
  return (
    <>
      <RepeatFields form={form} zone={zone} />
      {members.length > 1 && (
        <RowGroup>
          <PeopleField form={form} members={members} />
        </RowGroup>
      )}
      <DutyFields {...props} />
      <RowGroup>
        <FormSegments
          control={control}
          name="drainScore"
          label="How draining is it?"
          subtitle="Errands stay off the afternoon of a drained day."
          options={DRAIN_OPTIONS}
        />
        {!includesChild(rows, memberIds) && (
          <FormToggle
            control={control}
            name="private"
            label="Private"
            subtitle="The family sees only that you are busy."
          />
        )}
      </RowGroup>
      <RowGroup>
        <FormText control={control} name="notes" label="Notes" multiline />
      </RowGroup>
    </>
  );
}

/** What, where and when are painted first, and the rest follows beneath them. */
export const EventFields = memo(function EventFields(props: Props): ReactElement {
  const { form, occurrence } = props;
  const { control } = form;
  const allDay = useWatch({ control, name: 'allDay' });
  const isPainted = useIsPainted();
  return (
    <>
      <RowGroup>
        <FormText control={control} name="title" label="Title" autoFocus={occurrence === null} />
        <LocationField control={control} travels={!allDay} />
      </RowGroup>
      <TimeFields form={form} />
      {isPainted && <FurtherFields {...props} />}
    </>
  );
});
