import { RuleError } from '../../repeat';

export const FILE_LIMITS = {
  megabytes: 20,
  /** Tiny lines and empty blocks take far more memory than their bytes. */
  lines: 1_000_000,
  blocks: 200_000,
  /** RRULE lines, and EXRULE lines. */
  rulesOfSeries: 10,
  /** Of its RDATE lines, and of its EXDATE lines: about 30,000 times. */
  listedCharactersOfSeries: 500_000,
  /** In the range that is read. */
  occurrences: 50_000,
  occurrencesOfSeries: 5000,
  timesADay: 96,
  /** Days and times looked at while expanding the whole file's rules. */
  expansionSteps: 10_000_000,
} as const;

/** The file as a whole cannot be used. */
export class CalendarFileError extends Error {}

/** One event cannot be used; the rest of the file can. */
export class BadEventError extends Error {}

export function isBadEvent(error: unknown): error is Error {
  return error instanceof BadEventError || error instanceof RuleError;
}

export function refuseOversizeFile(bytes: number): void {
  if (bytes <= FILE_LIMITS.megabytes * 2 ** 20) return;
  throw new CalendarFileError(
    `This file is over ${FILE_LIMITS.megabytes} MB. Export a shorter range of dates.`,
  );
}

export function refuseTooMany(part: 'lines' | 'blocks', count: number): void {
  if (count <= FILE_LIMITS[part]) return;
  throw new CalendarFileError(
    `This file has more than ${FILE_LIMITS[part]} ${part}. Export a shorter range of dates.`,
  );
}

export type Spend = (steps: number) => void;

export function expansionBudget(): Spend {
  let left: number = FILE_LIMITS.expansionSteps;
  return (steps) => {
    left -= steps;
    if (left < 0)
      throw new CalendarFileError(
        'This calendar has too many repeats to work out. Export a shorter range of dates.',
      );
  };
}
