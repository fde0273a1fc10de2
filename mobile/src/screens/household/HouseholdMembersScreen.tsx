import { may } from '@family-calendar/shared/access';
import type { Row } from '@family-calendar/shared/model';
import { isChild, membersInOrder } from '@family-calendar/shared/rows';
import type { ReactElement } from 'react';
import { ItemRow, Page, RowGroup } from '../../components';
import { useHousehold } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { InviteSection } from './InviteSection';
import { MemberRow } from './MemberRow';
import { OwnPlaceRows } from './OwnPlaceRows';

export function HouseholdMembersScreen({ navigation }: ScreenProps<'HouseholdMembers'>): ReactElement {
  const { rows, me } = useHousehold();
  const members = membersInOrder(rows);
  const children = members.filter(isChild);
  const mayInvite = may(me.role, 'invite');
  const rowOf = (member: Row<'member'>): ReactElement => (
    <MemberRow key={member.id} member={member} isMe={member.id === me.id} />
  );
  return (
    <Page>
      <RowGroup title="Adults" note={mayInvite ? undefined : 'An organiser can invite another adult.'}>
        {members.filter((member) => !isChild(member)).map(rowOf)}
      </RowGroup>
      {mayInvite && <InviteSection />}
      <RowGroup
        title="Children"
        note={children.length === 0 ? 'A child needs no login. Any adult can plan their day.' : undefined}
      >
        {children.map(rowOf)}
        {may(me.role, 'addChild') && (
          <ItemRow
            icon="add-circle-outline"
            tone="accent"
            title="Add a child"
            onPress={() => navigation.navigate('MemberEdit', {})}
          />
        )}
      </RowGroup>
      <OwnPlaceRows />
    </Page>
  );
}
