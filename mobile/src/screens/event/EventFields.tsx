import { memo, type ComponentProps, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { includesChild } from '@family-calendar/shared/events';
import { membersInOrder } from '@family-calendar/shared/rows';
import { FormSegments, FormText, FormToggle, RowGroup } from '../../components';
import { useHousehold } from '../../hooks';
import { LocationField } from '../travel/LocationField';
import { DRAIN_OPTIONS } from './drainOptions';
import { DutyFields } from './DutyFields';
import { PeopleField } from './PeopleField';
import { RepeatFields } from './RepeatFields';
import { TimeFields } from './TimeFields';

export const EventFields = memo(function EventFields(props: ComponentProps<typeof DutyFields>): ReactElement {
  const { form, occurrence } = props;
  const { rows, zone } = useHousehold();
  const { control } = form;
  const [allDay, memberIds] = useWatch({ control, name: ['allDay', 'memberIds'] });
  const members = membersInOrder(rows);
  return (
    <>
      <RowGroup>
        <FormText control={control} name="title" label="Title" autoFocus={occurrence === null} />
        <LocationField control={control} travels={!allDay} />
      </RowGroup>
      <TimeFields form={form} />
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
});
