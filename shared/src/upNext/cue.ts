import type { Row } from '../model';
import type { Commitment } from '../schedule';
import { MINUTE, type Instant } from '../time';
import { arrivalWindow, isOnTheWay } from './arrival';

/** With no buffer to get ready in, the minutes to leaving are still counted for this long. */
const LAST_STRETCH = 15 * MINUTE;
/** A countdown with this long left is worth keeping the screen on for. */
const NEAR = 15 * MINUTE;

export type Phase =
  | 'getReadyAt'
  | 'leaveAt'
  | 'startsAt'
  | 'getReady'
  | 'leaveIn'
  | 'leaveNow'
  | 'onTheWay'
  | 'here'
  | 'underWay';

interface Stretch {
  phase: Phase;
  /** The moment that the phase names, or runs to. */
  at: Instant;
  /** Set when the time left is drawn as a bar, which is full at this moment. */
  from?: Instant;
}

/** The one thing to do about an item now: Up Next's second line. */
export interface Cue {
  phase: Phase;
  at: Instant;
  /** From 1 down to 0; null when nothing is running out yet. */
  fractionLeft: number | null;
  canSayLeaving: boolean;
  canSayHere: boolean;
  isNear: boolean;
}

/** When to leave, after any "5 more minutes". */
export function leavingTimeOf({ leaveBy }: Commitment, { snoozedUntil }: Row<'arrival'>): Instant | null {
  return leaveBy === null ? null : Math.max(leaveBy, snoozedUntil ?? leaveBy);
}

function stretchAt(commitment: Commitment, said: Row<'arrival'>, now: Instant): Stretch {
  const { item, getReadyAt, leaveBy } = commitment;
  const hasBegun = now >= item.start;
  const toTheEnd = { at: item.leavesAt, from: item.start };
  const toTheStart = { at: item.start, from: said.leftAt ?? leaveBy ?? getReadyAt };
  if (said.arrivedAt !== null) return { phase: 'here', ...(hasBegun ? toTheEnd : { at: item.start }) };
  if (isOnTheWay(said)) return { phase: 'onTheWay', ...(hasBegun ? { at: item.start } : toTheStart) };
  if (hasBegun) return { phase: 'underWay', ...toTheEnd };

  const hasBuffer = getReadyAt < commitment.start;
  if (hasBuffer && now < getReadyAt) return { phase: 'getReadyAt', at: getReadyAt };
  const leaveAt = leavingTimeOf(commitment, said);
  if (leaveAt === null)
    return hasBuffer ? { phase: 'getReady', ...toTheStart } : { phase: 'startsAt', at: item.start };
  if (now >= leaveAt) return { phase: 'leaveNow', ...toTheStart };
  const from = hasBuffer ? getReadyAt : commitment.start - LAST_STRETCH;
  return now < from ? { phase: 'leaveAt', at: leaveAt } : { phase: 'leaveIn', at: leaveAt, from };
}

export function cueAt(commitment: Commitment, said: Row<'arrival'>, now: Instant): Cue {
  const { phase, at, from } = stretchAt(commitment, said, now);
  const window = arrivalWindow(commitment.item);
  const isWaitingToGo = phase === 'leaveIn' || phase === 'leaveNow';
  const isAwaited = phase !== 'here' && phase !== 'onTheWay' && phase !== 'underWay';
  return {
    phase,
    at,
    fractionLeft: from === undefined ? null : Math.min(1, Math.max(0, (at - now) / Math.max(1, at - from))),
    canSayLeaving: isWaitingToGo,
    canSayHere: said.arrivedAt === null && now >= window.start && now < window.end,
    isNear: isAwaited && (commitment.leaveBy ?? commitment.item.start) - now <= NEAR,
  };
}
