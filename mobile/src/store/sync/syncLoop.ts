import { MINUTE } from '@family-calendar/shared/time';
import { CallError, failedWith } from '../../api/callError';
import { USUAL_TIMEOUT_MS, type ApiClient } from '../../api/client';
import type { Unsubscribe } from '../../platform/ports';
import type { HouseholdMirror } from '../householdMirror';
import { backOffMs } from './backOff';
import { HintLine } from './hintLine';
import { syncRound } from './syncRound';

/** A socket can die without a word, so a quiet app still pulls now and then. */
const QUIET_PULL_MS = 5 * MINUTE;
const LONGEST_TIMEOUT_MS = 2 * MINUTE;

interface Connections {
  api: ApiClient;
  accessToken(): string;
  /** The server does not have this user as this member. */
  onNoHousehold(): Promise<void>;
  onChange(): void;
}

/** Decides when to sync: after a save or a hint, on reconnecting or coming to the front, and after a failure. */
export class SyncLoop {
  online = true;
  private inForeground = false;
  private failures = 0;
  private timeoutMs = USUAL_TIMEOUT_MS;
  private running: Promise<void> = Promise.resolve();
  private next: Promise<void> | null = null;
  private cancelTimer: Unsubscribe | null = null;
  private readonly hints: HintLine;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly mirror: HouseholdMirror,
    private readonly connections: Connections,
  ) {
    this.hints = new HintLine(mirror.place.device, connections.accessToken, () => this.sync());
  }

  start(): void {
    const { surroundings } = this.mirror.place.device;
    this.subscriptions = [
      surroundings.onForegroundChange((inForeground) => {
        this.inForeground = inForeground;
        if (inForeground) void this.sync();
        else this.rest();
      }),
      // A phone can reach a server at home that it believes it cannot, so this only prompts a try.
      surroundings.onConnectionChange(() => {
        this.hints.close();
        void this.sync();
      }),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.inForeground = false;
    this.rest();
  }

  /** Resolves when a round that began after this call has ended, well or not. Rounds never overlap. */
  sync(): Promise<void> {
    this.next ??= this.running.then(() => {
      this.next = null;
      return this.round();
    });
    return (this.running = this.next);
  }

  private rest(): void {
    this.cancelTimer?.();
    this.hints.close();
  }

  private async round(): Promise<void> {
    const { mirror, connections } = this;
    const { timers, warn } = mirror.place.device;
    if (mirror.isClosed) return;
    try {
      await syncRound(mirror, {
        call: (call) => connections.api.call({ timeoutMs: this.timeoutMs, ...call }),
      });
      this.failures = 0;
      this.timeoutMs = USUAL_TIMEOUT_MS;
    } catch (error) {
      this.failures += 1;
      // A slow line must get a large page through in the end.
      if (failedWith(error, 'timedOut')) this.timeoutMs = Math.min(2 * this.timeoutMs, LONGEST_TIMEOUT_MS);
      if (failedWith(error, 'noHousehold') && !mirror.isClosed) await connections.onNoHousehold().catch(warn);
      if (!(error instanceof CallError)) warn(error);
    }
    if (mirror.isClosed) return;
    this.online = this.failures === 0;
    connections.onChange();
    if (!this.inForeground) return;
    if (this.online) this.hints.open();
    this.cancelTimer?.();
    this.cancelTimer = timers.after(
      this.online ? QUIET_PULL_MS : backOffMs(timers, this.failures),
      () => void this.sync(),
    );
  }
}
