import type { WallHours } from '../model';
import type { Item } from '../schedule';
import {
  dateAt,
  wallMinutesAt,
  type Instant,
  type LocalDate,
  type Span,
  type WallMinutes,
  type Zone,
} from '../time';

/** How the reader's device writes times, and whose day is being spoken of. */
export interface Wording {
  zone: Zone;
  /** The member's name, or null when the day is the reader's own. */
  name: string | null;
  time(minutes: WallMinutes): string;
  /** As it reads inside a sentence: "today", "Friday", "Fri 12 Mar". */
  day(date: LocalDate): string;
  /** 0 is Sunday. */
  weekday(weekday: number): string;
  duration(minutes: number): string;
}

const LONGEST_TITLE = 48;

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function whose({ name }: Wording): string {
  return name === null ? 'your' : `${name}’s`;
}

export function clockAt(words: Wording, instant: Instant): string {
  return words.time(wallMinutesAt(words.zone, instant));
}

export function dayAndClockAt(words: Wording, instant: Instant): string {
  return `${words.day(dateAt(words.zone, instant))} at ${clockAt(words, instant)}`;
}

export function clockRange(words: Wording, { start, end }: Span): string {
  return `${clockAt(words, start)}–${clockAt(words, end)}`;
}

export function hoursRange(words: Wording, { start, end }: WallHours): string {
  return `${words.time(start)}–${words.time(end)}`;
}

function shortened(title: string): string {
  const letters = Array.from(title);
  return letters.length > LONGEST_TITLE
    ? `${letters
        .slice(0, LONGEST_TITLE - 1)
        .join('')
        .trimEnd()}…`
    : title;
}

export function quoted(title: string): string {
  return `“${shortened(title)}”`;
}

/** An item inside a sentence. The titles of tasks and duties are sentences themselves, so they are quoted. */
export function named(item: Item): string {
  if (item.redacted) return 'something private';
  return item.kind === 'event' ? shortened(item.title) : quoted(item.title);
}

/** Where an item takes the member: a duty leads to its event. */
export function destination(item: Item): string {
  return item.kind === 'duty' && !item.redacted ? shortened(item.occurrence.title) : named(item);
}
