import {
  ENOUGH_TIMES,
  shortageOf,
  suggestTimes,
  type Shortage,
  type Suggestion,
} from '@family-calendar/shared/planning';
import { proposalsOf, type Task } from '@family-calendar/shared/tasks';
import { MINUTE, type Instant } from '@family-calendar/shared/time';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { newId, useNow, type MyHousehold } from '../../hooks';
import { wordingFor } from '../../lib/format';

interface Offer {
  suggestions: Suggestion[];
  /** Set when there are fewer than two. */
  shortage: Shortage | null;
}

export function offerFor(view: MyHousehold, task: Task, now: Instant): Offer {
  const words = wordingFor(view, task.memberId, now);
  const suggestions = suggestTimes(view, task, now, words);
  const asker = { now, newId, viewerId: view.me.id };
  return {
    suggestions,
    shortage: suggestions.length < ENOUGH_TIMES ? shortageOf(view, task, asker, words) : null,
  };
}

/**
 * The cards change when the question does, and not when the calendar or the clock does, so that none
 * moves under a thumb. `renew` replaces them once one has been found stale.
 */
export function useOffer(view: MyHousehold, task: Task): Offer & { wasStale: boolean; renew: () => void } {
  const now = useNow() + MINUTE;
  const dismissed = proposalsOf(view.rows, task, 'dismissed').length;
  const question = JSON.stringify([{ ...task, createdAt: 0 }, dismissed, useIsFocused()]);
  const answer = (wasStale: boolean): Offer & { question: string; wasStale: boolean } => ({
    ...offerFor(view, task, now),
    question,
    wasStale,
  });
  const [kept, setKept] = useState(() => answer(false));
  const shown = kept.question === question ? kept : answer(false);
  if (shown !== kept) setKept(shown);
  return { ...shown, renew: () => setKept(answer(true)) };
}
