import type { DutyKind, Row } from '../model';
import type { HouseholdView } from '../rows';
import { itemOf } from './agenda';
import { childrenAt, dutyRowsOf, hasMovedSinceAgreed, holderOf, isOuting, isTaken } from './duties';
import { PlaceBook } from './places';
import type { Occurrence } from './types';

export interface DutyCover {
  kind: DutyKind;
  /** `open` also when it was declined, or its holder has left the household. */
  state: 'open' | 'asked' | 'agreed' | 'helper' | 'alone';
  /** The adult who holds it or is asked. */
  memberId: string | null;
  /** The row in force, which is the series' or the date's own. */
  row: Row<'duty'> | null;
  movedIntoClash: boolean;
}

export interface Cover extends Record<DutyKind, DutyCover> {
  children: Row<'member'>[];
  /** An adult attends the event too, so nobody else is needed. */
  accompanied: boolean;
  /** What nobody has, or has been asked to do. A stay covers both. */
  missing: ('take' | 'collect')[];
}

export function coverWith(view: HouseholdView, places: PlaceBook, occurrence: Occurrence): Cover | null {
  const { rows, zone } = view;
  const children = childrenAt(rows, occurrence);
  if (children.length === 0 || !isOuting(view, places, occurrence)) return null;
  const duties = dutyRowsOf(rows, occurrence);

  function dutyCover(kind: DutyKind): DutyCover {
    const row = duties[kind];
    const memberId = holderOf(rows, row);
    if (row === null || memberId === null) {
      const state = row?.cover === 'helper' || row?.cover === 'alone' ? row.cover : 'open';
      return { kind, state, memberId, row, movedIntoClash: false };
    }
    const ref = {
      memberId,
      sourceId: occurrence.event.id,
      occurrenceKey: occurrence.occurrenceKey,
      part: kind,
    };
    const movedIntoClash =
      hasMovedSinceAgreed(zone, row, occurrence) && itemOf(view, ref)?.duty?.movedIntoClash === true;
    return {
      kind,
      state: movedIntoClash || row.state === 'asked' ? 'asked' : 'agreed',
      memberId,
      row,
      movedIntoClash,
    };
  }

  const accompanied = occurrence.memberIds.filter((id) => rows.get('member', id)).length > children.length;
  const needed = accompanied || isTaken(rows, duties.stay) ? [] : (['take', 'collect'] as const);
  return {
    take: dutyCover('take'),
    collect: dutyCover('collect'),
    stay: dutyCover('stay'),
    children,
    accompanied,
    missing: needed.filter((kind) => !isTaken(rows, duties[kind])),
  };
}

/** Who takes, collects and stays. Null when no child has to be got there: none attends, or it is no stop. */
export function coverOf(view: HouseholdView, occurrence: Occurrence): Cover | null {
  return coverWith(view, new PlaceBook(view.rows), occurrence);
}
