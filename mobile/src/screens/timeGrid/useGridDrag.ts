import { dateAt } from '@family-calendar/shared/time';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { showToast } from '../../components';
import { useSave, type MyHousehold } from '../../hooks';
import { formatDayTime } from '../../lib/format';
import { vibrate } from '../../platform/haptics';
import { planMove, whyFixed } from '../../lib/moving/planMove';
import type { Column } from './column';
import { gripAt, landingAt, type GridPoint, type Grip, type Landing } from './dragTargets';

export interface Carried extends Grip {
  landing: Landing;
  isRefused: boolean;
  /** It was dropped where it cannot go, and is on its way back. */
  returning: boolean;
}

export interface GridDrag {
  carried: Carried | null;
  isDragging: () => boolean;
  /** Notes where the pointer went down. */
  aim: (point: GridPoint) => void;
  /** Picks up what was aimed at. `itemsOnly` ignores empty time. */
  lift: (options?: { itemsOnly: boolean }) => void;
  carry: (point: GridPoint) => void;
  drop: () => Promise<void>;
  clear: () => void;
}

/** Dragging an item to a new time, or holding empty time to make an event there. */
export function useGridDrag(view: MyHousehold, columns: readonly Column[]): GridDrag {
  const navigation = useNavigation();
  const save = useSave();
  const [carried, setCarried] = useState<Carried | null>(null);
  // Gesture events can come faster than renders.
  const inHand = useRef<Carried | null>(null);
  const aimedAt = useRef<GridPoint | null>(null);
  const hold = useCallback((next: Carried | null) => {
    inHand.current = next;
    setCarried(next);
  }, []);

  function lift(options?: { itemsOnly: boolean }): void {
    const grip = aimedAt.current && gripAt(columns, aimedAt.current);
    if (!grip || (options?.itemsOnly && !grip.item)) return;
    const reason = grip.item && whyFixed(view, grip.item);
    vibrate(reason ? 'refused' : 'lift');
    if (reason) showToast(reason);
    else hold({ ...grip, landing: grip.origin, isRefused: false, returning: false });
  }

  function carry(point: GridPoint): void {
    const held = inHand.current;
    if (!held) return;
    const landing = landingAt(columns, held, point);
    if (landing.start === held.landing.start) return;
    const isRefused =
      held.item !== null &&
      landing.start !== held.origin.start &&
      planMove(view, held.item, landing.start, Date.now()).refusal !== null;
    vibrate('tick');
    hold({ ...held, landing, isRefused });
  }

  async function drop(): Promise<void> {
    const held = inHand.current;
    if (!held) return;
    inHand.current = null;
    const { start } = held.landing;
    if (!held.item) navigation.navigate('EventEditor', { start });
    else if (start !== held.origin.start) {
      const { edits, refusal, warning } = planMove(view, held.item, start, Date.now());
      if (refusal !== null) {
        vibrate('refused');
        showToast(`Not moved. ${refusal}`, { problem: true });
        setCarried({ ...held, returning: true });
        return;
      }
      const when = formatDayTime(view.zone, start, dateAt(view.zone, Date.now()));
      await save(edits, { undoMessage: [`Moved to ${when}.`, warning].filter(Boolean).join(' ') });
    }
    setCarried(inHand.current);
  }

  return {
    carried,
    aim: (point) => (aimedAt.current = point),
    lift,
    carry,
    drop,
    isDragging: useCallback(() => inHand.current !== null, []),
    clear: useCallback(() => hold(null), [hold]),
  };
}
