import type { WallHours } from '../../model';
import { readLength } from '../duration';
import { phrase, type Sentence } from '../sentence';
import type { Today } from './calendarDates';
import { readClock, readClockRange, readDayPart, type Clock, type DayPart } from './clock';
import { readDays, type Days } from './days';

/** A day, a time and a part of the day, in any order and with any of them missing. */
export interface Moment {
  days?: Days;
  /** "Monday or Tuesday": the days after the first. */
  otherDays: Days[];
  clock?: Clock;
  part?: DayPart;
  hours?: WallHours;
  /** "In 20 minutes". */
  minutesAhead?: number;
}

export interface FoundMoment extends Moment {
  to: number;
  /** It opens with "on", "at" or the like. */
  cued: boolean;
  pieces: number;
}

type Piece = Pick<FoundMoment, 'to' | 'cued'> & Partial<Moment>;

const DAY_CUE = phrase(
  'on(?! today| tomorrow| tonight)|(?:at|over|during)(?= the (?:weekend|end|start|beginning)| weekends)|(?:in|during)(?= [a-z]{3})',
);
const CLOCK_CUE = phrase('(?:at )?(?:about|around|round)|at');
const JOINER = phrase(',|of');
const OR = phrase('(?:, )?(?:or|and|nor)(?: on)?|,|/');
const STREET = phrase('(?:\\w+ )?(?:street|st|road|rd|lane|avenue|ave|drive|close|way)');
const MOST_OTHER_DAYS = 6;

function readDaysPiece(sentence: Sentence, from: number, given: Today): Piece | null {
  const cue = sentence.matchAt(DAY_CUE, from);
  const days = readDays(sentence, from, given) ?? (cue && readDays(sentence, cue.to, given));
  return days && { days: days.meaning, to: days.to, cued: cue !== null };
}

function readClockPiece(sentence: Sentence, from: number, isFirst: boolean): Piece | null {
  const cue = sentence.matchAt(CLOCK_CUE, from);
  const start = cue?.to ?? from;
  const clock = readLength(sentence, start) ? null : readClock(sentence, start);
  if (!clock) return null;
  const isOtherNumber = clock.meaning.needsCue && ((!isFirst && !cue) || sentence.matchAt(STREET, clock.to));
  return isOtherNumber
    ? null
    : {
        clock: isFirst ? clock.meaning : { ...clock.meaning, needsCue: false },
        to: clock.to,
        cued: cue !== null,
      };
}

/** The day, time or part of the day at `from`, if it is one that the moment still lacks. */
function readPiece(moment: Moment, sentence: Sentence, from: number, given: Today): Piece | null {
  const lacksTime = !moment.clock && !moment.hours;
  const range = lacksTime && readClockRange(sentence, sentence.matchAt(CLOCK_CUE, from)?.to ?? from);
  if (range) return { hours: range.meaning, to: range.to, cued: true };
  const days = !moment.days && readDaysPiece(sentence, from, given);
  if (days) return days;
  const part = !moment.part && readDayPart(sentence, from);
  if (part) return { part: part.meaning, to: part.to, cued: false };
  return lacksTime ? readClockPiece(sentence, from, !moment.days && !moment.part) : null;
}

function withOtherDays(moment: FoundMoment, sentence: Sentence, given: Today): FoundMoment {
  const or = moment.days && moment.otherDays.length < MOST_OTHER_DAYS && sentence.matchAt(OR, moment.to);
  const other = or && readDays(sentence, or.to, given);
  if (!other || (other.meaning.needsCue && !other.meaning.weekdays)) return moment;
  return withOtherDays(
    { ...moment, otherDays: [...moment.otherDays, other.meaning], to: other.to },
    sentence,
    given,
  );
}

function extended(start: FoundMoment, sentence: Sentence, given: Today): FoundMoment {
  const moment = withOtherDays(start, sentence, given);
  const joiner = sentence.matchAt(JOINER, moment.to);
  // A comma joins "Friday, 3pm", but "by Friday, mornings" says two things.
  const from = joiner && !readDayPart(sentence, joiner.to) ? joiner.to : moment.to;
  const piece = readPiece(moment, sentence, from, given);
  return piece
    ? extended({ ...moment, ...piece, cued: moment.cued, pieces: moment.pieces + 1 }, sentence, given)
    : moment;
}

export function readMoment(sentence: Sentence, from: number, given: Today): FoundMoment | null {
  const piece = readPiece({ otherDays: [] }, sentence, from, given);
  if (!piece) return null;
  const moment: FoundMoment = { otherDays: [], pieces: 1, ...piece };
  // The first word of "game night Thursday" and of "2 nights" is the title's.
  const mayBeTitle =
    piece.part?.certain === false ||
    (piece.clock?.needsCue && readDayPart(sentence, piece.to)?.meaning.certain === false);
  return mayBeTitle ? moment : extended(moment, sentence, given);
}
