import type { HouseholdRows } from '@family-calendar/shared/rows';
import type { DutyCover } from '@family-calendar/shared/schedule';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon } from '../../components';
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
  open: { ground: 'bg-warning', tone: 'page' },
  asked: { ground: 'border border-dashed border-warning bg-warning-soft', tone: 'warning' },
  settled: { ground: 'bg-well', tone: 'ink' },
} as const;

function PinFace({ pin }: { pin: Pin }): ReactElement {
  const scheme = useScheme();
  const person = typeof pin === 'string' ? null : pin;
  const { ground, tone } = LOOKS[pin === 'open' ? pin : person?.asked ? 'asked' : 'settled'];
  const tint = person?.colour && !person.asked ? tintOf(person.colour, scheme) : undefined;
  const [initial = ''] = person?.name.trim() ?? '?';
  return (
    <View
      className={`h-[18px] w-[18px] items-center justify-center rounded-full ${ground}`}
      style={tint && { backgroundColor: tint.solid }}
    >
      {pin === 'alone' ? (
        <Icon name="walk" size={12} tone={tone} />
      ) : (
        <AppText variant="tiny" tone={tone} colour={tint?.onSolid} allowFontScaling={false}>
          {initial.toUpperCase()}
        </AppText>
      )}
    </View>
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
        <View
          key={index}
          className="absolute rounded-full bg-card p-px"
          style={{ left: left + index * step, top: top - PIN_SIZE / 2 }}
        >
          <PinFace pin={pin} />
        </View>
      ))}
    </>
  );
}
