import { may } from '@family-calendar/shared/access';
import { isChild } from '@family-calendar/shared/rows';
import type { ReactElement } from 'react';
import { EmptyNotice, Page } from '../../components';
import { useHousehold } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { MemberFacts } from './MemberFacts';
import { MemberForm } from './MemberForm';

function SavedMember({ memberId }: { memberId: string }): ReactElement {
  const { rows, me } = useHousehold();
  const member = rows.get('member', memberId);
  if (!member) {
    return (
      <EmptyNotice
        icon="people-outline"
        title="No longer in the household"
        message="Close this to see who is."
      />
    );
  }
  return may(me.role, isChild(member) ? 'editChild' : 'editAdult') ? (
    // A child who accepts an invite becomes an adult, which is another form.
    <MemberForm key={member.userId} member={member} />
  ) : (
    <MemberFacts member={member} />
  );
}

export function MemberEditScreen({ route }: ScreenProps<'MemberEdit'>): ReactElement {
  const memberId = route.params?.memberId;
  return <Page>{memberId ? <SavedMember key={memberId} memberId={memberId} /> : <MemberForm />}</Page>;
}
