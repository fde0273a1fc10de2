import { randomUUID } from 'node:crypto';
import { attachChecklist } from '@family-calendar/shared/checklists';
import {
  EVERY_DATE,
  MEMBER_COLOURS,
  dutyIdOf,
  placePairIdOf,
  type DutyKind,
  type EntityName,
  type RowEdit,
  type RowFields,
} from '@family-calendar/shared/model';
import { withEdits, type HouseholdView } from '@family-calendar/shared/rows';
import {
  dateAt,
  instantOn,
  readWallMinutes,
  shiftDate,
  weekdayOfDate,
  type Instant,
  type Span,
} from '@family-calendar/shared/time';

const SCHOOL_DAYS = 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR';
const WEEKLY = 'FREQ=WEEKLY';

export interface Adults {
  organiser: string;
  partner: string;
}

/** Made-up weeks around today, as the edits that each adult would have saved, the organiser first. */
export function demoFortnight(
  view: HouseholdView,
  { organiser, partner }: Adults,
  now: Instant,
): Record<keyof Adults, RowEdit[]> {
  const today = dateAt(view.zone, now);
  const lastMonday = -7 - ((weekdayOfDate(today) + 6) % 7);
  const edits: Record<keyof Adults, RowEdit[]> = { organiser: [], partner: [] };
  const editsOf = (memberId: string): RowEdit[] => edits[memberId === partner ? 'partner' : 'organiser'];

  function add<Entity extends EntityName>(
    by: string,
    entity: Entity,
    fields: RowFields<Entity>,
    id: string = randomUUID(),
  ): string {
    editsOf(by).push({ entity, id, fields } as RowEdit);
    return id;
  }

  function hours(days: number, times: string): Span {
    const [start, end] = [0, 6].map((at) =>
      instantOn(view.zone, shiftDate(today, days), readWallMinutes(times.slice(at))),
    ) as [Instant, Instant];
    return { start, end };
  }

  function event(
    memberId: string,
    title: string,
    span: Span,
    more: RowFields<'event'> = {},
  ): Span & { id: string } {
    const id = add(memberId, 'event', { memberId, title, ...span, ...more });
    editsOf(memberId).push(
      ...attachChecklist(
        { ...view, rows: withEdits(view.rows, edits.organiser) },
        { id, title, checklistId: null },
      ),
    );
    return { id, ...span };
  }

  function duty(
    memberId: string,
    kind: DutyKind,
    { id: eventId, ...agreedFor }: Span & { id: string },
  ): void {
    const fields = { eventId, occurrenceKey: EVERY_DATE, kind, cover: 'adult', memberId, agreedFor } as const;
    add(memberId, 'duty', fields, dutyIdOf(eventId, EVERY_DATE, kind));
  }

  const place = (name: string, driveMin: number): string =>
    add(organiser, 'place', { name, driveMin, savedByHand: true });
  const task = (
    memberId: string,
    title: string,
    days: number,
    estimateMin: number,
    more: RowFields<'task'> = {},
  ): string =>
    add(memberId, 'task', {
      memberId,
      title,
      deadline: shiftDate(today, days),
      estimateMin,
      createdAt: now,
      ...more,
    });
  const child = (displayName: string, index: 2 | 3): string =>
    add(organiser, 'member', {
      displayName,
      role: 'child',
      colour: MEMBER_COLOURS[index].hex,
      createdAt: now + index,
    });

  const [elder, younger] = [child('Maya (demo)', 2), child('Leo (demo)', 3)];
  const [placeId, otherPlaceId] = [place('School', 10), place('Pool', 20)].sort() as [string, string];
  add(organiser, 'placePair', { placeId, otherPlaceId, minutes: 15 }, placePairIdOf(placeId, otherPlaceId));
  Object.entries({ Office: 30, Dentist: 15, Park: 10, 'Post office': 10 }).forEach(([name, minutes]) =>
    place(name, minutes),
  );
  add(organiser, 'template', {
    name: 'Swimming',
    keywords: ['swimming'],
    items: ['Costume', 'Towel', 'Goggles', 'Snack'],
  });
  add(organiser, 'template', {
    name: 'School trip',
    items: ['Packed lunch', 'Raincoat', 'Signed form'],
    order: 1,
  });

  for (const pupil of [elder, younger]) {
    const school = event(pupil, 'School', hours(lastMonday, '08:45-15:15'), {
      location: 'School',
      repeat: SCHOOL_DAYS,
      drainScore: 0,
    });
    duty(partner, 'take', school);
    duty(organiser, 'collect', school);
  }
  duty(
    organiser,
    'stay',
    event(elder, 'Swimming', hours(-6, '16:30-17:15'), { location: 'Pool', repeat: WEEKLY }),
  );
  duty(
    organiser,
    'take',
    event(younger, 'Football', hours(-7, '17:00-18:00'), { location: 'Park', repeat: WEEKLY }),
  );
  event(younger, 'Birthday party', hours(3, '16:00-18:00'), { location: 'Village hall' });
  event(elder, 'Year 4 school trip', hours(8, '09:00-15:00'));

  event(organiser, 'Team check-in', hours(lastMonday, '09:30-10:00'), {
    location: 'Zoom',
    repeat: SCHOOL_DAYS,
    drainScore: 0,
  });
  event(organiser, 'Dentist', hours(0, '12:30-13:15'), { location: 'Dentist' });
  event(organiser, 'Project review', hours(1, '11:00-12:30'));
  event(organiser, 'Parents’ evening', hours(2, '18:00-19:30'), {
    location: 'School',
    drainScore: 3,
    attendeeIds: [partner],
  });
  event(organiser, 'Lunch with a friend', hours(5, '12:30-13:30'), { location: 'Park' });
  event(organiser, 'Workshop', hours(7, '10:30-13:30'), { drainScore: 2 });
  event(partner, 'Work', hours(lastMonday, '09:30-16:00'), { location: 'Office', repeat: SCHOOL_DAYS });
  event(partner, 'Private appointment', hours(1, '18:30-19:15'), { private: true });
  event(partner, 'Choir', hours(-3, '19:30-21:00'), { location: 'Village hall', repeat: WEEKLY });

  task(organiser, 'Call the insurer', 3, 20, { anywhere: true });
  task(organiser, 'Post the parcel', 4, 15, { errand: true, location: 'Post office' });
  task(organiser, 'Do the tax form', 9, 90, { energy: 'high' });
  task(organiser, 'Sort the hall cupboard', 13, 45, { energy: 'low' });
  task(partner, 'Book the car service', 5, 15, { anywhere: true });
  task(younger, 'Reading homework', 2, 20, { energy: 'low' });
  const taskId = task(organiser, 'Pay the school lunch bill', 2, 15);
  add(
    organiser,
    'block',
    { taskId, memberId: organiser, ...hours(0, '10:45-11:00'), acceptedAt: now },
    `${taskId}:${organiser}`,
  );
  return edits;
}
