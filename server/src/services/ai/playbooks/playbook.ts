/** A step's title, and its minutes in a job of usual size. */
export type PlaybookStep = readonly [title: string, minutes: number];

/**
 * The steps of one kind of job. The first needs no decision and takes five minutes,
 * and each title still makes sense when it is seen alone in Up Next.
 */
export interface Playbook {
  /** A task that it is meant for. */
  example: string;
  /** The task's title must match all of these. */
  when: readonly RegExp[];
  steps: readonly PlaybookStep[];
}

/** Matches any of the alternatives as whole words, in any case, singular or plural. */
export function words(alternatives: string): RegExp {
  return new RegExp(`\\b(?:${alternatives})(?:s|'s)?\\b`, 'i');
}
