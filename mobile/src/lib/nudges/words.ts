import type { Zone } from '@family-calendar/shared/time';
import type { Nudge, NudgeKind, Reply } from '@family-calendar/shared/upNext';
import { formatDuration, formatTime } from '../format';

export const REPLY_LABELS: Record<Reply, string> = {
  here: "I'm Here",
  notHere: 'Not yet',
  leaving: 'Leaving',
  snooze: '5 more minutes',
  onMyWay: 'On my way',
  skip: 'Skip',
};

export const NUDGE_REPLIES: Record<NudgeKind, readonly Reply[]> = {
  getReady: [],
  leave: ['leaving', 'snooze'],
  late: ['onMyWay', 'skip'],
};

const MOST_LISTED = 5;

function packingLine(unticked: readonly string[]): string {
  const more = unticked.length - MOST_LISTED;
  return `Still to pack: ${unticked.slice(0, MOST_LISTED).join(', ')}${more > 0 ? ` and ${more} more` : ''}.`;
}

/** The same words in the app and in a notification. */
export function wordsOfNudge(
  zone: Zone,
  { kind, commitment, unticked }: Nudge,
): { title: string; body: string } {
  const { item, tripThere: trip } = commitment;
  const start = formatTime(zone, item.start);
  if (kind === 'late') {
    const title = item.stop === null ? 'Ready to start?' : 'On your way?';
    return { title, body: `${item.title} was for ${start}. There’s still time.` };
  }
  const way =
    trip &&
    (kind === 'getReady'
      ? `Leave at ${formatTime(zone, trip.start)}.`
      : `${trip.guess ? 'About ' : ''}${formatDuration(trip.minutes)} to ${trip.to?.name ?? 'get there'}.`);
  return {
    title: kind === 'leave' ? 'Time to leave' : 'Time to get ready',
    body: [`${item.title} at ${start}.`, way, unticked.length > 0 && packingLine(unticked)]
      .filter(Boolean)
      .join(' '),
  };
}
