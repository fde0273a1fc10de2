import type { LocalDate } from '@family-calendar/shared/time';
import type { PlacedAgenda, TimeScale } from '../../components/timeline';

/** One day of a grid. */
export interface Column {
  date: LocalDate;
  scale: TimeScale;
  layout: PlacedAgenda;
}
