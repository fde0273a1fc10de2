import type { LocalDate } from '@family-calendar/shared/time';
import { LABELS_WIDTH, type PlacedAgenda, type TimeScale } from '../../components/timeline';

/** One day of a grid. */
export interface Column {
  date: LocalDate;
  scale: TimeScale;
  layout: PlacedAgenda;
}

export function columnWidthIn(gridWidth: number, count: number): number {
  return (gridWidth - LABELS_WIDTH) / count;
}
