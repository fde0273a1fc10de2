import type { NudgeKind, Reply } from '@family-calendar/shared/upNext';

export const REPLY_LABELS: Record<Reply, string> = {
  here: "I'm Here",
  notHere: 'Undo',
  leaving: 'Leaving',
  snooze: '5 more minutes',
  onMyWay: 'On my way',
  skip: 'Skip',
};

/** The main reply comes first. */
export const NUDGE_REPLIES: Record<NudgeKind, Reply[]> = {
  getReady: [],
  leave: ['leaving', 'snooze'],
  late: ['onMyWay', 'skip'],
};
