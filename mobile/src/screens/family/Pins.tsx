import type { HouseholdRows } from '@family-calendar/shared/rows';
import type { DutyCover } from '@family-calendar/shared/schedule';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, InitialDisc } from '../../components';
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

function PinFace({ pin }: { pin: Pin }): ReactElement {
  const disc = 'h-[18px] w-[18px] items-center justify-center rounded-full';
  if (pin === 'alone') {
    return (
      <View className={`${disc} bg-well`}>
        <Icon name="walk" size={12} tone="ink" />
      </View>
    );
  }
  if (pin !== 'open' && pin.colour !== null && !pin.asked)
    return <InitialDisc name={pin.name} colour={pin.colour} size={PIN_SIZE - 2} />;
  const [initial = ''] = pin === 'open' ? '?' : pin.name.trim();
  const [ground, tone] =
    pin === 'open'
      ? (['bg-warning', 'page'] as const)
      : pin.asked
        ? (['border border-dashed border-warning bg-warning-soft', 'warning'] as const)
        : (['bg-well', 'ink'] as const);
  return (
    <View className={`${disc} ${ground}`}>
      <AppText variant="tiny" tone={tone} allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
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
