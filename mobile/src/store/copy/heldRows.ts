import type { DiskRecord } from '../../platform/ports';
import type { HeldRow } from './heldRow';
import { leaderOf, neededUntil, type Relatives } from './shelfLife';

/** The confirmed rows that are in memory, and which of them the disk still lacks. */
export class HeldRows implements Relatives {
  private readonly byKey = new Map<string, HeldRow>();
  private readonly followers = new Map<string, Set<HeldRow>>();
  private readonly unwritten = new Set<string>();

  get(key: string): HeldRow | undefined {
    return this.byKey.get(key);
  }

  all(): HeldRow[] {
    return [...this.byKey.values()];
  }

  followersOf(key: string): Iterable<HeldRow> {
    return this.followers.get(key) ?? [];
  }

  put(held: HeldRow): void {
    const replaced = this.byKey.get(held.key);
    if (replaced) this.followers.get(leaderOf(replaced.decoded) ?? '')?.delete(replaced);
    this.byKey.set(held.key, held);
    const leader = leaderOf(held.decoded);
    if (leader !== null)
      this.followers.set(leader, (this.followers.get(leader) ?? new Set<HeldRow>()).add(held));
  }

  markUnwritten({ key }: HeldRow): void {
    this.unwritten.add(key);
  }

  /**
   * The unwritten rows, and the relatives that are needed for as long as they are. Even if that time
   * looks unchanged from here, another tab may have stored them under a different one meanwhile.
   */
  dueForWriting(): HeldRow[] {
    const keys = new Set(this.unwritten);
    for (const key of this.unwritten) {
      const decoded = this.byKey.get(key)?.decoded ?? null;
      if (decoded?.entity === 'task') keys.add(leaderOf(decoded) ?? key);
    }
    // A set's loop also visits what is added on the way, so this reaches followers of followers.
    for (const key of keys) for (const follower of this.followersOf(key)) keys.add(follower.key);
    return [...keys].flatMap((key) => this.byKey.get(key) ?? []);
  }

  recordOf(held: HeldRow): DiskRecord {
    return { key: held.key, until: neededUntil(held, this), text: JSON.stringify(held.wire) };
  }

  markWritten(rows: readonly HeldRow[]): void {
    for (const { key } of rows) this.unwritten.delete(key);
  }
}
