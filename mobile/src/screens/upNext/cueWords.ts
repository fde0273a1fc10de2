import type { Commitment } from '@family-calendar/shared/schedule';
import { MINUTE, type Instant, type Zone } from '@family-calendar/shared/time';
import type { Cue, Phase } from '@family-calendar/shared/upNext';
import type { IconName, Mood } from '../../components';
import { formatDuration, formatTime } from '../../lib/format';

export const PHASE_LOOKS: Record<Phase, { icon: IconName; tone: Mood }> = {
  getReadyAt: { icon: 'time-outline', tone: 'muted' },
  leaveAt: { icon: 'time-outline', tone: 'muted' },
  startsAt: { icon: 'time-outline', tone: 'muted' },
  getReady: { icon: 'hourglass-outline', tone: 'accent' },
  leaveIn: { icon: 'hourglass-outline', tone: 'accent' },
  leaveNow: { icon: 'walk', tone: 'warning' },
  onTheWay: { icon: 'navigate', tone: 'accent' },
  here: { icon: 'checkmark-circle', tone: 'success' },
  underWay: { icon: 'play-circle-outline', tone: 'accent' },
};

/** "12 min", counting a part of a minute as one. */
export function formatTimeTo(at: Instant, now: Instant): string {
  return formatDuration(Math.ceil((at - now) / MINUTE));
}

export function wordsOfCue(
  zone: Zone,
  { item, leaveBy }: Commitment,
  { phase, at }: Cue,
  now: Instant,
): string {
  const time = formatTime(zone, at);
  const words: Record<Phase, string> = {
    getReadyAt: `Get ready at ${time}${leaveBy === null ? '' : ` · leave ${formatTime(zone, leaveBy)}`}`,
    leaveAt: `Leave at ${time}`,
    startsAt: `Starts at ${time}`,
    getReady: 'Time to get ready',
    leaveIn: `Leave in ${formatTimeTo(at, now)}`,
    leaveNow: 'Time to leave',
    onTheWay: 'On your way',
    here: item.kind === 'task' ? 'Started' : 'You’re here',
    underWay: `Until ${time}`,
  };
  return words[phase];
}
