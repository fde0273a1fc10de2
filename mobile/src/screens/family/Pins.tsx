import type { HouseholdRows } from '@family-calendar/shared/rows';
import type { DutyCover } from '@family-calendar/shared/schedule';
import type { ReactElement } from 'react';
import { AppText, Box, Icon } from '../../components';
import { tintOf, useScheme } from '../../theme';
import { holderName } from './familyWords';

export const PIN_SIZE = 20;
const OVERLAP = 5;

/** Someone's initial; a dashed one while they are only asked. */
export type Pin = { name: string; colour: string | null; asked: boolean } | 'open' | 'alone';

export function pinOfDuty(rows: HouseholdRows, duty: DutyCover): Pin {
  if (duty.state === 'open' || duty.state === 'alone') return duty.state;
  const colour = duty.memberId === null ? null : (rows.get('member', duty.memberId)?.colour ?? null);
  return { name: holderName(rows, duty) ?? '', colour, asked: duty.state === 'asked' };
}

const LOOKS = {
  open: { ground: 'border-card bg-warning', tone: 'page' },
  asked: { ground: 'border-dashed border-warning bg-warning-soft', tone: 'warning' },
  settled: { ground: 'border-card bg-well', tone: 'ink' },
} as const;

function PinDisc({ pin, left, top }: { pin: Pin; left: number; top: number }): ReactElement {
  const scheme = useScheme();
  const person = typeof pin === 'string' ? null : pin;
  const { ground, tone } = LOOKS[pin === 'open' ? pin : person?.asked ? 'asked' : 'settled'];
  const tint = person?.colour && !person.asked ? tintOf(person.colour, scheme) : undefined;
  const [initial = ''] = person?.name.trim() ?? '?';
  return (
    <Box
      className={`absolute h-5 w-5 items-center justify-center rounded-full border ${ground}`}
      style={{ left, top, ...(tint && { backgroundColor: tint.solid }) }}
    >
      {pin === 'alone' ? (
        <Icon name="walk" size={12} tone={tone} />
      ) : (
        <AppText variant="tiny" tone={tone} colour={tint?.onSolid} allowFontScaling={false}>
          {initial.toUpperCase()}
        </AppText>
      )}
    </Box>
  );
}

interface Props {
  pins: readonly Pin[];
  centre: number;
  top: number;
}

/** Who meets whom at a handover, as discs on the upper edge of a lane. */
export function Pins({ pins, centre, top }: Props): ReactElement {
  const step = PIN_SIZE - OVERLAP;
  const left = centre - (step * pins.length + OVERLAP) / 2;
  return (
    <>
      {pins.map((pin, index) => (
        <PinDisc key={index} pin={pin} left={left + index * step} top={top - PIN_SIZE / 2} />
      ))}
    </>
  );
}
