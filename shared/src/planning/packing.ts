import type { Task } from '../tasks';
import { Layout, type Ground, type Preference } from './layout';

/** Tasks that are placed in this order, all or none: one task, or the steps of one. */
export type Job = readonly Task[];

interface Packing {
  layout: Layout;
  /** For each job that was left out, the task at which it stopped. */
  stuck: Map<Job, Task>;
}

/** Over the square of the task count, this gives the orders tried: 80 for five tasks, 3 for thirty. */
const SEARCH_BUDGET = 2000;

function packInOrder(ground: Ground, jobs: readonly Job[], preference: Preference): Packing {
  let layout = Layout.on(ground);
  const stuck = new Map<Job, Task>();
  for (const job of jobs) {
    let next: Layout | null = layout;
    for (const task of job) {
      next = next.adding(task, preference);
      if (next !== null) continue;
      stuck.set(job, task);
      break;
    }
    layout = next ?? layout;
  }
  return { layout, stuck };
}

/** More jobs are placed, and not at the cost of one that is more urgent than any left out before. */
function isFuller(packing: Packing, than: Packing, jobs: readonly Job[]): boolean {
  const firstLeftOut = ({ stuck }: Packing): string =>
    jobs.find((job) => stuck.has(job))?.[0]?.deadline ?? '9999';
  return packing.stuck.size < than.stuck.size && firstLeftOut(packing) >= firstLeftOut(than);
}

/** Jobs that were left out go first. When that order has been tried, a shuffle that depends only on the round. */
function nextOrder(
  order: readonly Job[],
  { stuck }: Packing,
  round: number,
  isTried: (order: Job[]) => boolean,
): Job[] {
  const promoted = [...order.filter((job) => stuck.has(job)), ...order.filter((job) => !stuck.has(job))];
  if (!isTried(promoted)) return promoted;
  const scatter = (index: number): number =>
    Math.abs(Math.sin((round + 1) * (index + 1) * 12.9898) * 43758.5453) % 1;
  return order
    .map((job, index) => ({ job, key: scatter(index) }))
    .sort((a, b) => a.key - b.key)
    .map(({ job }) => job);
}

/** Any plan that exists is some order of the jobs, each as early as it can go, so this tries orders. */
function tightest(ground: Ground, jobs: readonly Job[], toBeat: Packing): Packing {
  const tried = new Set<string>();
  const keyOf = (order: readonly Job[]): string => order.map((job) => jobs.indexOf(job)).join();
  const rounds = Math.ceil(SEARCH_BUDGET / jobs.flat().length ** 2);
  let best = toBeat;
  let last = toBeat;
  let order = jobs;
  for (let round = 0; round < rounds && best.stuck.size > 0; round++) {
    if (!tried.has(keyOf(order))) last = packInOrder(ground, order, 'earliest');
    tried.add(keyOf(order));
    if (isFuller(last, best, jobs)) best = last;
    order = nextOrder(order, last, round, (next) => tried.has(keyOf(next)));
  }
  return best;
}

/** Moves each task to its best time among the others. Later ones go first, as they make room for earlier steps. */
function eased(layout: Layout): Layout {
  const latestFirst = [...layout.placements].sort((a, b) => b.slot.start - a.slot.start);
  return latestFirst.reduce((sofar, { task }) => sofar.without(task)?.adding(task, 'best') ?? sofar, layout);
}

/** Places jobs, given most urgent first: each at its best time if they all fit so, and else as tightly as needed. */
export function pack(ground: Ground, jobs: readonly Job[]): Packing {
  const atEase = packInOrder(ground, jobs, 'best');
  const hopeless = [...atEase.stuck.keys()].flatMap((job) => [
    ...packInOrder(ground, [job], 'earliest').stuck,
  ]);
  if (hopeless.length === atEase.stuck.size) return { ...atEase, stuck: new Map(hopeless) };

  const possible = jobs.filter((job) => !hopeless.some(([other]) => other === job));
  const start = { ...atEase, stuck: new Map([...atEase.stuck].filter(([job]) => possible.includes(job))) };
  const best = tightest(ground, possible, start);
  return {
    layout: best === start ? best.layout : eased(best.layout),
    stuck: new Map([...hopeless, ...best.stuck]),
  };
}
