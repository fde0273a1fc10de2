import type { Repair } from '@family-calendar/shared/planning';
import { useState, type ReactElement } from 'react';
import { AppText, Box, Icon, Sheet, Tappable } from '../../components';
import { RepairChoices } from './RepairChoices';
import { useRepairs } from './useRepairs';

const HEADINGS: Record<Repair['kind'], string> = {
  missed: 'Still to do?',
  displaced: 'Needs a new time',
  refused: 'That time was taken',
};

/** One repair at a time, as a line that opens its choices. It never says how many there are. */
export function RepairCard(): ReactElement | null {
  const repairs = useRepairs();
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = repairs.find(({ task }) => task.id === openId);
  const repair = opened ?? repairs[0];
  if (!repair) return null;
  const heading = HEADINGS[repair.kind];
  return (
    <>
      <Tappable
        role="button"
        aria-label={`${heading} ${repair.task.title}`}
        onPress={() => setOpenId(repair.task.id)}
        className="min-h-11 flex-row items-center gap-2.5 rounded-xl bg-accent-soft px-3 py-2 active:opacity-70"
      >
        <Icon name="refresh-circle" tone="accent" />
        <Box className="flex-1">
          <AppText variant="note" tone="ink" numberOfLines={2}>
            <AppText variant="label">{repair.kind === 'missed' ? heading : `${heading}:`}</AppText>{' '}
            {repair.task.title}
          </AppText>
        </Box>
        <Icon name="chevron-forward" tone="accent" size={16} />
      </Tappable>
      <Sheet open={opened !== undefined} title={heading} onClose={() => setOpenId(null)}>
        <RepairChoices repair={repair} onChosen={() => setOpenId(null)} />
      </Sheet>
    </>
  );
}
