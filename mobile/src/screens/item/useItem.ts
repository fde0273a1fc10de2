import { useMemo } from 'react';
import type { ItemRef } from '@family-calendar/shared/model';
import { ownerIdOf } from '@family-calendar/shared/rows';
import { itemOf, type Item } from '@family-calendar/shared/schedule';
import { useHousehold } from '../../hooks';

/** A duty that has gone to someone else falls back to the event that it was for. */
export function useItem({ memberId, sourceId, occurrenceKey, part }: ItemRef): Item | null {
  const view = useHousehold();
  return useMemo(() => {
    const ref = { memberId, sourceId, occurrenceKey, part };
    const event = view.rows.get('event', sourceId);
    const ownersItem = (): Item | null =>
      event ? itemOf(view, { ...ref, memberId: ownerIdOf(view.rows, event), part: 'own' }) : null;
    return itemOf(view, ref) ?? ownersItem();
  }, [view, memberId, sourceId, occurrenceKey, part]);
}
