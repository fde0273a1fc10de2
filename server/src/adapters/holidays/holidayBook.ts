import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import type { HolidayCountry, HolidaysReply, HolidaysRequest } from '@family-calendar/shared/protocol';
import { startThread } from '../threads';

// The rules of every country take 50 MB and half a second to load, so they live in a thread that soon ends.
const IDLE_MS = 3000;
const MOST_ANSWERS_KEPT = 1000;

type Question = HolidaysRequest | 'countries';

const answers = new Map<string, Promise<unknown>>();
let queue: Promise<unknown> = Promise.resolve();
let thread: Worker | undefined;
let idleTimer: NodeJS.Timeout | undefined;

function endThread(): void {
  void thread?.terminate();
  thread = undefined;
}

async function askThread(question: Question): Promise<unknown> {
  clearTimeout(idleTimer);
  const running = (thread ??= startThread(import.meta.url, 'holidayWorker').on('error', endThread));
  running.postMessage(question);
  const [answer] = await once(running, 'message');
  running.unref();
  idleTimer = setTimeout(endThread, IDLE_MS).unref();
  return answer;
}

function answerTo(question: Question): Promise<unknown> {
  const key = JSON.stringify(question);
  let answer = answers.get(key);
  if (!answer) {
    if (answers.size >= MOST_ANSWERS_KEPT) answers.clear();
    answers.set(key, (answer = queue.then(() => askThread(question))));
    queue = answer.catch(() => answers.delete(key));
  }
  return answer;
}

export function holidayCountries(): Promise<HolidayCountry[]> {
  return answerTo('countries') as Promise<HolidayCountry[]>;
}

/** A country that is not known has none, and an unknown region has its country's. */
export function publicHolidays(request: HolidaysRequest): Promise<HolidaysReply> {
  return answerTo(request) as Promise<HolidaysReply>;
}
