import { FAMILY_PLAYBOOKS } from './family';
import { HOME_PLAYBOOKS } from './home';
import { PAPERWORK_PLAYBOOKS } from './paperwork';
import { words, type Playbook, type PlaybookStep } from './playbook';

export type { PlaybookStep };

export const PLAYBOOKS: readonly Playbook[] = [
  ...FAMILY_PLAYBOOKS,
  ...PAPERWORK_PLAYBOOKS,
  ...HOME_PLAYBOOKS,
];

/** "Buy garden gloves" and "email the builder's office" only mention a job. */
const SMALL_ACTION = /^(?:call|ring|phone|text|e-?mail|message|ask|tell|buy|order|read|watch|pay)$/i;

/** The first playbook that fits, taking one that knows the title's verb before one that only knows its subject. */
export function playbookFor(title: string): Playbook | undefined {
  const job = title.replace(/’/g, "'").replace(/ about .*/i, '');
  const [verb = ''] = job.split(' ', 1);
  const fitting = PLAYBOOKS.filter(({ when }) => when.every((pattern) => pattern.test(job)));
  const byVerb = fitting.find(({ example, when }) =>
    [...when, words(example.replace(/ .*/, ''))].some((pattern) => pattern.test(verb)),
  );
  return byVerb ?? (SMALL_ACTION.test(verb) ? undefined : fitting[0]);
}
