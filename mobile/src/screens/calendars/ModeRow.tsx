import type { Row } from '@family-calendar/shared/model';
import type { ReactElement } from 'react';
import { SegmentsRow } from '../../components';
import { MODES, MODE_MEANINGS } from './choices';

type Mode = Row<'calendar'>['mode'];

export function ModeRow({ value, onChange }: { value: Mode; onChange: (mode: Mode) => void }): ReactElement {
  return (
    <SegmentsRow
      label="How it counts"
      options={MODES}
      value={value}
      subtitle={MODE_MEANINGS[value]}
      onChange={onChange}
    />
  );
}
