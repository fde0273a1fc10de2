import type { Shortage, WayOut } from '@family-calendar/shared/planning';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup, type IconName } from '../../components';

const ICONS: Record<WayOut['kind'], IconName> = {
  dueDay: 'today-outline',
  deadline: 'flag-outline',
  limit: 'options-outline',
  dismissed: 'arrow-undo-outline',
  shorter: 'contract-outline',
  sittings: 'cut-outline',
  steps: 'list-outline',
  adult: 'person-outline',
};

interface Props {
  ways: Shortage['ways'];
  memberId: string;
  onChoose: (way: WayOut) => void;
}

export function WaysOut({ ways, memberId, onChoose }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup title={ways.length > 0 ? 'What would work' : undefined}>
      {ways.map((way) => (
        <ItemRow
          key={way.label}
          icon={ICONS[way.kind]}
          title={way.label}
          subtitle={way.detail}
          onPress={() => onChoose(way)}
        />
      ))}
      {ways.length === 0 && (
        <ItemRow
          icon="time-outline"
          title="Check the working hours"
          onPress={() => navigation.navigate('WorkingHours', { memberId })}
        />
      )}
    </RowGroup>
  );
}
