import type { RowEdit } from '@family-calendar/shared/model';
import type { PushReply, PushRequest } from '@family-calendar/shared/protocol';
import type { Change, FieldValues } from '@family-calendar/shared/sync';
import type { Instant } from '@family-calendar/shared/time';

/** One press of Save, as its user and an outside observer know it. */
export interface Save {
  /** Its place among all saves. */
  order: number;
  memberId: string;
  phone: number;
  launch: number;
  /** The first save that this launch did not find in storage when it began. */
  launchedBefore: number;
  /** By the true clock. */
  at: Instant;
  /** The device's clock had not been changed since the device first met the server. */
  hadSteadyClock: boolean;
  /** The rows as the user saw them, by `entity/id`. */
  saw: Map<string, FieldValues | undefined>;
  changes: (Change & { queueId: string })[];
  /** `unknown` while it runs, and for ever if the app dies in the middle. */
  outcome: 'saved' | 'failed' | 'unknown';
}

export type Tally = Record<string, number>;

/** What really happened, written down outside the store and the server. */
export class Ledger {
  readonly saves: Save[] = [];
  /** For each change that the server has handled, the indexes of its refused edits. */
  private readonly handled = new Map<string, Set<number>>();
  /** Refused edits that their user has seen and dealt with, as JSON. */
  readonly reviewed = new Set<string>();

  constructor(private readonly tally: Tally) {}

  count(what: string, times = 1): void {
    this.tally[what] = (this.tally[what] ?? 0) + times;
  }

  /** Says whether the push held anything that the server had not handled before. */
  pushed({ queueId, changes }: PushRequest, { handled, refusals }: PushReply): boolean {
    const news = changes.filter(({ seq }) => seq <= handled && !this.handled.has(`${queueId}/${seq}`));
    for (const { seq, edits } of news) {
      const own = refusals.filter((refusal) => refusal.seq === seq);
      this.handled.set(
        `${queueId}/${seq}`,
        new Set(own.flatMap(({ editIndexes }) => editIndexes ?? [...edits.keys()])),
      );
      for (const { code } of own) this.count(`refused: ${code}`);
    }
    return news.length > 0;
  }

  fateOfEdits({ changes }: Save): { edit: RowEdit; fate: 'accepted' | 'refused' | 'unsent' }[] {
    return changes.flatMap(({ queueId, seq, edits }) => {
      const refused = this.handled.get(`${queueId}/${seq}`);
      return edits.map((edit, index) => ({
        edit,
        fate: !refused ? 'unsent' : refused.has(index) ? 'refused' : 'accepted',
      }));
    });
  }
}
