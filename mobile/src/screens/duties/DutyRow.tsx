import type { ReactElement } from 'react';
import type { DutyKind } from '@family-calendar/shared/model';
import { ItemRow, type IconName } from '../../components';
import { KIND_LABELS } from './dutyWords';

const ICONS: Record<DutyKind, IconName> = {
  take: 'arrow-forward-circle-outline',
  collect: 'arrow-back-circle-outline',
  stay: 'people-outline',
};

interface Props {
  kind: DutyKind;
  /** Null while nobody has it. */
  who: string | null;
  subtitle?: string;
  onPress: () => void;
}

export function DutyRow({ kind, who, subtitle, onPress }: Props): ReactElement {
  const value = who ?? (kind === 'stay' ? 'No' : 'Nobody yet');
  return (
    <ItemRow
      icon={ICONS[kind]}
      title={KIND_LABELS[kind]}
      subtitle={subtitle}
      value={value}
      onPress={onPress}
    />
  );
}
