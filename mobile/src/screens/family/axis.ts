import { HOUR, type Span, type Zone } from '@family-calendar/shared/time';
import { elapsedScale, hourMarksOf, type HourMark, type TimeScale } from '../../components/timeline';

const LEAST_LABEL_GAP = 56;
const HOUR_STEPS = [1, 2, 3, 4, 6];

/** The one scale of every row. It is a timeline on its side, so `top` is from the left and `height` is a width. */
export interface Axis extends TimeScale {
  /** The hours that get a label and a rule. */
  marks: HourMark[];
}

export function axisAcross(zone: Zone, span: Span, width: number): Axis {
  const hourWidth = (width * HOUR) / (span.end - span.start);
  const scale = elapsedScale(span, hourWidth);
  const step = HOUR_STEPS.find((hours) => hours * hourWidth >= LEAST_LABEL_GAP) ?? 12;
  return { ...scale, marks: hourMarksOf(zone, scale).filter(({ minutes }) => minutes % (step * 60) === 0) };
}
