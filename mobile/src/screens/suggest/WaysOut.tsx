import type { Shortage, WayOut } from '@family-calendar/shared/planning';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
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

const MOST_AT_ONCE = 5;

interface Props {
  ways: Shortage['ways'];
  memberId: string;
  onChoose: (way: WayOut) => void;
}

export function WaysOut({ ways, memberId, onChoose }: Props): ReactElement {
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll || ways.length <= MOST_AT_ONCE ? ways : ways.slice(0, MOST_AT_ONCE - 1);
  return (
    <RowGroup title={ways.length > 0 ? 'What would work' : undefined}>
      {shown.map((way) => (
        <ItemRow
          key={way.label}
          icon={ICONS[way.kind]}
          title={way.label}
          subtitle={way.detail}
          onPress={() => onChoose(way)}
        />
      ))}
      {shown !== ways && (
        <ItemRow icon="chevron-down" tone="accent" title="More ways" onPress={() => setShowsAll(true)} />
      )}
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
