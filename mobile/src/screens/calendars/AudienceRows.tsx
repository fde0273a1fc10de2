import type { Row } from '@family-calendar/shared/model';
import { isChild } from '@family-calendar/shared/rows';
import type { ReactElement } from 'react';
import { ChoiceRow, RowGroup, SegmentsRow } from '../../components';
import { useHousehold } from '../../hooks';
import { SHARINGS, SHARING_MEANINGS, childMeaning, ownerOptions } from './choices';

export type Audience = Pick<Row<'calendar'>, 'memberId' | 'sharing'>;

interface Props {
  value: Audience;
  onChange: (change: Partial<Audience>) => void;
}

/** Whose events a calendar holds, and what the rest of the family sees of them. */
export function AudienceRows({ value: { memberId, sharing }, onChange }: Props): ReactElement {
  const view = useHousehold();
  const owners = ownerOptions(view);
  const owner = view.rows.get('member', memberId);
  const child = isChild(owner) ? owner : undefined;
  return (
    <RowGroup note={child && childMeaning(child)}>
      {(owners.length > 1 || memberId !== view.me.id) && (
        <ChoiceRow
          label="Whose events"
          options={owners}
          value={memberId}
          onChange={(id) => onChange({ memberId: id })}
        />
      )}
      {!child && (
        <SegmentsRow
          label="What your family sees"
          options={SHARINGS}
          value={sharing}
          subtitle={SHARING_MEANINGS[sharing]}
          onChange={(chosen) => onChange({ sharing: chosen })}
        />
      )}
    </RowGroup>
  );
}
