import { may } from '@family-calendar/shared/access';
import type { Row } from '@family-calendar/shared/model';
import { isChild } from '@family-calendar/shared/rows';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup, showToast } from '../../components';
import { useHousehold, useSave } from '../../hooks';
import { InviteSection } from './InviteSection';
import { askToRemove } from './memberQuestions';

interface Props {
  member: Row<'member'>;
  onRemoved: () => void;
}

/** What can be done with a saved member, besides the form's fields. */
export function MemberActions({ member, onRemoved }: Props): ReactElement {
  const view = useHousehold();
  const { me } = view;
  const navigation = useNavigation();
  const save = useSave();
  const whose = { memberId: member.id };

  async function remove(): Promise<void> {
    const edits = await askToRemove(view, member);
    const removed = `${member.displayName} was removed.`;
    // An adult's access cannot be given back without an invite.
    if (!edits || !(await save(edits, isChild(member) ? { undoMessage: removed } : {}))) return;
    if (!isChild(member)) showToast(removed);
    onRemoved();
  }

  return (
    <>
      {isChild(member) && (
        <RowGroup title="Their day">
          <ItemRow
            icon="flash-outline"
            title="Energy profile"
            onPress={() => navigation.navigate('EnergyProfile', whose)}
          />
          <ItemRow
            icon="time-outline"
            title="Working hours"
            onPress={() => navigation.navigate('WorkingHours', whose)}
          />
        </RowGroup>
      )}
      {isChild(member) && may(me.role, 'invite') && <InviteSection child={member} />}
      {member.id !== me.id && may(me.role, 'removeMember') && (
        <RowGroup>
          <ItemRow
            icon="person-remove-outline"
            tone="danger"
            title="Remove from household"
            onPress={() => void remove()}
          />
        </RowGroup>
      )}
    </>
  );
}
