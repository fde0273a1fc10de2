import type { Connection, Database } from './connection';

/** Commits the work, or rolls it back if it fails. */
export type Transact = (work: (trx: Database) => Promise<void>) => Promise<void>;

interface Job {
  /** Does the work, and returns what to call once it has been committed. */
  run(trx: Database): Promise<() => void>;
  fail(error: unknown): void;
}

/**
 * Work that arrives in one turn of the event loop shares a transaction, and so one wait for the disk.
 * If any of it fails, all is rolled back and each is run again alone.
 */
export function groupCommits(transact: Transact): Connection['commitSoon'] {
  let waiting: Job[] = [];

  async function commit(jobs: Job[]): Promise<void> {
    const answers: (() => void)[] = [];
    try {
      await transact(async (trx) => {
        for (const job of jobs) answers.push(await job.run(trx));
      });
    } catch (error) {
      if (jobs.length === 1) return jobs[0]?.fail(error);
      for (const job of jobs) await commit([job]);
      return;
    }
    for (const answer of answers) answer();
  }

  function commitWaiting(): void {
    const jobs = waiting;
    waiting = [];
    void commit(jobs);
  }

  return (work) =>
    new Promise((resolve, fail) => {
      if (waiting.length === 0) setImmediate(commitWaiting);
      waiting.push({ run: (trx) => work(trx).then((result) => () => resolve(result)), fail });
    });
}
