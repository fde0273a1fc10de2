import type { Item } from '@family-calendar/shared/schedule';
import { HOUR, instantOn, wallMinutesAt, type Instant, type LocalDate } from '@family-calendar/shared/time';
import type { MyHousehold } from '../../store/state';
import { planMove } from './planMove';

const MOST_OFFERED = 3;
const STEP_MIN = 15;
const DAYTIME = { start: 7 * 60, end: 21 * 60 };

/** The starts on a date, an hour apart and nearest to the item's own hour, that bring no refusal and no warning. */
export function clearStarts(view: MyHousehold, item: Item, date: LocalDate, now: Instant): Instant[] {
  const usual = instantOn(view.zone, date, wallMinutesAt(view.zone, item.start));
  const nearestFirst = Array.from({ length: (DAYTIME.end - DAYTIME.start) / STEP_MIN }, (_, step) =>
    instantOn(view.zone, date, DAYTIME.start + step * STEP_MIN),
  )
    .filter((start) => start > now && start !== item.start)
    .sort((a, b) => Math.abs(a - usual) - Math.abs(b - usual));
  const found: Instant[] = [];
  for (const start of nearestFirst) {
    if (found.length === MOST_OFFERED) break;
    if (found.some((other) => Math.abs(other - start) < HOUR)) continue;
    const { refusal, warning } = planMove(view, item, start, now);
    if (refusal === null && warning === null) found.push(start);
  }
  return found.sort((a, b) => a - b);
}
