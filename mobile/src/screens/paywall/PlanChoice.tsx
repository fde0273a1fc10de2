import type { BillingPlan, PlanId } from '@family-calendar/shared/protocol';
import type { ReactElement } from 'react';
import { AppText, Box, Icon, Tappable } from '../../components';
import { formatCount } from '../../lib/format';

interface Props {
  plans: BillingPlan[];
  value: PlanId;
  onChange: (planId: PlanId) => void;
}

export function PlanChoice({ plans, value, onChange }: Props): ReactElement {
  return (
    <Box role="radiogroup" aria-label="Plan" className="flex-row gap-2">
      {plans.map(({ id, name, months }) => {
        const chosen = id === value;
        return (
          <Tappable
            key={id}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(id)}
            className={`flex-1 flex-row items-center gap-2 rounded-xl border-2 px-3 py-2 active:opacity-70 ${chosen ? 'border-accent bg-accent-soft' : 'border-line bg-card'}`}
          >
            <Box className="flex-1">
              <AppText variant="strong">{name}</AppText>
              <AppText variant="note">{formatCount(months, 'month')}</AppText>
            </Box>
            <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} tone={chosen ? 'accent' : 'muted'} />
          </Tappable>
        );
      })}
    </Box>
  );
}
