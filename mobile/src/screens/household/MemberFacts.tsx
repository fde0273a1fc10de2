import type { Row } from '@family-calendar/shared/model';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { ItemRow, RowGroup } from '../../components';
import { MemberHeading } from './MemberHeading';
import { ROLE_WORDS } from './roleWords';

/** An adult, as someone who is not an organiser sees them. */
export function MemberFacts({
  member: { displayName, colour, label, role },
}: {
  member: Row<'member'>;
}): ReactElement {
  const navigation = useNavigation();
  // The form was here if the viewer lost the organiser's role while it was open.
  useLayoutEffect(() => navigation.setOptions({ title: 'Member', headerRight: undefined }), [navigation]);
  return (
    <>
      <MemberHeading name={displayName} colour={colour} />
      <RowGroup note="An organiser can change an adult’s name, colour, label and role.">
        <ItemRow title="Name" value={displayName} />
        {label ? <ItemRow title="Label" value={label} /> : null}
        <ItemRow title="Role" subtitle={ROLE_WORDS[role].meaning} value={ROLE_WORDS[role].name} />
      </RowGroup>
    </>
  );
}
