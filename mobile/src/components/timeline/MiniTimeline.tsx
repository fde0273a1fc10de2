import type { HouseholdView } from '@family-calendar/shared/rows';
import { agendaOf } from '@family-calendar/shared/schedule';
import { HOUR, MINUTE, type Span } from '@family-calendar/shared/time';
import { useMemo, type ReactElement } from 'react';
import { Box } from '../primitives';
import { AgendaColumn } from './AgendaColumn';
import { layOutAgenda } from './dayLayout';
import { HourRules, LABELS_WIDTH } from './HourRules';
import { elapsedScale, hourMarksOf } from './scale';

const HOUR_POINTS = 72;
const MARGIN = 40 * MINUTE;
const LONGEST = 3 * HOUR;

interface Props {
  /** To show a time that is not saved yet, pass `{ ...view, rows: withEdits(view.rows, edits) }`. */
  view: HouseholdView;
  memberId: string;
  /** The time to show, with a little of the day around it. */
  focus: Span;
}

/** A picture of up to three hours of a day. The words beside it must say what matters. */
export function MiniTimeline({ view, memberId, focus: { start, end } }: Props): ReactElement {
  const { scale, layout } = useMemo(() => {
    const span = { start: start - MARGIN, end: Math.min(end + MARGIN, start - MARGIN + LONGEST) };
    const scale = elapsedScale(span, HOUR_POINTS);
    return { scale, layout: layOutAgenda(agendaOf(view, memberId, span), scale) };
  }, [view, memberId, start, end]);
  return (
    <Box
      aria-hidden
      pointerEvents="none"
      className="overflow-hidden rounded-xl border border-line bg-page py-2 pr-2"
    >
      <Box style={{ height: scale.height, paddingLeft: LABELS_WIDTH }}>
        <HourRules marks={hourMarksOf(view.zone, scale)} />
        <AgendaColumn view={view} layout={layout} />
      </Box>
    </Box>
  );
}
