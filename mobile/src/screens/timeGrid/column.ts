import type { LocalDate } from '@family-calendar/shared/time';
import type { DayLayout, TimeScale } from '../../components/timeline';

/** One day of a grid. */
export interface Column {
  date: LocalDate;
  scale: TimeScale;
  layout: DayLayout;
}
