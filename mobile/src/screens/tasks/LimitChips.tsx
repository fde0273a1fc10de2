import type { SlotLimit } from '@family-calendar/shared/model';
import { describeLimit } from '@family-calendar/shared/planning';
import type { ReactElement } from 'react';
import { useHousehold, useNow } from '../../hooks';
import { wordingFor } from '../../lib/format';
import { DetailChip } from './DetailChip';

interface Props {
  limits: readonly SlotLimit[];
  onChange: (limits: SlotLimit[]) => void;
}

/** Lay them out in a wrapping row. */
export function LimitChips({ limits, onChange }: Props): ReactElement[] {
  const view = useHousehold();
  const words = wordingFor(view, view.me.id, useNow());
  return limits.map((limit, index) => (
    <DetailChip
      key={index}
      removes
      label={describeLimit(limit, words)}
      onPress={() => onChange(limits.filter((other) => other !== limit))}
    />
  ));
}
