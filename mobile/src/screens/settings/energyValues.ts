import type { Row } from '@family-calendar/shared/model';
import type { EnergyProfile } from '@family-calendar/shared/protocol';

export function energyValuesOf(profile: Row<'profile'>): EnergyProfile {
  const { peakStart, peakEnd, lowStart, lowEnd, bufferMin, drainThreshold } = profile;
  return { peakStart, peakEnd, lowStart, lowEnd, bufferMin, drainThreshold };
}
