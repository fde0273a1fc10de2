import type { Row } from '@family-calendar/shared/model';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Box, Icon, InitialDisc, ItemRow, Tag } from '../../components';
import { ROLE_WORDS } from './roleWords';

export function MemberRow({ member, isMe }: { member: Row<'member'>; isMe: boolean }): ReactElement {
  const navigation = useNavigation();
  const { id, displayName, colour, label, role } = member;
  const subtitle = [isMe && 'You', label].filter(Boolean).join(' · ');
  return (
    <ItemRow
      aria-label={[displayName, subtitle, ROLE_WORDS[role].name].filter(Boolean).join(', ')}
      leading={<InitialDisc name={displayName} colour={colour} size={40} />}
      title={displayName}
      subtitle={subtitle}
      trailing={
        <Box className="flex-row items-center gap-2">
          <Tag label={ROLE_WORDS[role].name} tone={role === 'organiser' ? 'accent' : 'muted'} />
          <Icon name="chevron-forward" size={16} />
        </Box>
      }
      onPress={() => navigation.navigate('MemberEdit', { memberId: id })}
    />
  );
}
