import * as model from '@family-calendar/shared/model';
import type { EntityName, Row, RowEdit, RowFields } from '@family-calendar/shared/model';
import { ALL_TIME, isDatedEntity, type HouseholdRows } from '@family-calendar/shared/rows';
import { DAY, HOUR, MINUTE, dateOfDay } from '@family-calendar/shared/time';
import type { MyHousehold } from '../mobile/src/store/state';
import type { World } from './phone';

export function liveRows<Entity extends EntityName>(rows: HouseholdRows, entity: Entity): Row<Entity>[] {
  const found = isDatedEntity(entity) ? rows.near(entity, ALL_TIME) : rows.all(entity as 'task');
  return [...(found as Row<Entity>[])].sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** What a user might save next: every entity, mostly what they may do, on few rows so that edits meet. */
export function someEdits(
  { chance, stage, nextNumber }: World,
  { rows, me, household }: MyHousehold,
): RowEdit[] {
  const edit = <Entity extends EntityName>(entity: Entity, id: string, fields: RowFields<Entity>) =>
    [{ entity, id, fields }] as RowEdit[];
  const newId = () => `row${nextNumber()}`;
  const typed = () => `new ${nextNumber()}`;
  const minutes = () => 5 + (nextNumber() % 400);
  const createdAt = stage.now;
  const today = Math.floor(stage.now / DAY);
  const date = () => dateOfDay(today + chance.of(1, 2, 7, 8, -60));
  const span = (day = today + chance.of(1, 2, 3, -50, -400)) => {
    const start = day * DAY + chance.between(9, 13) * HOUR;
    return { start, end: start + 30 * MINUTE + nextNumber() };
  };
  const members = liveRows(rows, 'member');
  const child = members.find(({ role }) => role === 'child') ?? me;
  const anyMember = () => chance.pick(members) ?? me;
  const whose = () => chance.of(child, child, child, me, anyMember()).id;

  function on<Entity extends EntityName>(entity: Entity, build: (row: Row<Entity>) => RowEdit[]): RowEdit[] {
    const all = liveRows(rows, entity);
    const row = chance.pick(chance.oneIn(3) ? all : all.slice(0, 2));
    return row ? build(row) : [];
  }
  const change = <Entity extends EntityName>(
    entity: Entity,
    fields: (row: Row<Entity>) => RowFields<Entity>,
  ) => on(entity, (row) => edit(entity, row.id, fields(row)));
  const keyOf = ({ repeat, start }: Row<'event'>) =>
    repeat === null || start === null
      ? model.EVERY_DATE
      : dateOfDay(Math.floor(start / DAY) + chance.between(0, 1));
  const itemOf = (event: Row<'event'>) => ({
    memberId: me.id,
    sourceId: event.id,
    occurrenceKey: keyOf(event),
    part: 'own' as const,
  });
  const newEvent = (fields: RowFields<'event'> = {}) =>
    edit('event', newId(), { memberId: whose(), title: typed(), ...span(), ...fields });
  const newTask = (fields: RowFields<'task'> = {}) =>
    edit('task', newId(), {
      memberId: whose(),
      title: typed(),
      deadline: dateOfDay(today + 30),
      createdAt,
      ...fields,
    });
  const newBlock = ({ id: taskId, memberId }: Row<'task'>) =>
    edit('block', newId(), { taskId, memberId, ...span(today + 1), acceptedAt: stage.now });
  const deletable = [
    'event',
    'task',
    'block',
    'duty',
    'mute',
    'place',
    'template',
    'calendar',
    'dayPlan',
  ] as const;

  const builders: [number, () => RowEdit[]][] = [
    [6, () => newEvent({ repeat: chance.of(null, null, 'FREQ=DAILY'), location: chance.of(null, 'Pool') })],
    [6, () => newTask()],
    [10, () => change('task', () => ({ title: typed() }))],
    [3, () => change('task', (row) => ({ ...row, estimateMin: minutes() }))],
    [
      3,
      () =>
        change('task', ({ doneAt }) => ({
          doneAt: doneAt ? null : stage.now - chance.of(0, 90 * DAY),
          deadline: date(),
        })),
    ],
    [1, () => change('task', () => ({ memberId: whose(), givenBy: me.id }))],
    [1, () => change('task', (row) => ({ private: !row.private }))],
    [
      2,
      () =>
        on('task', ({ id, memberId }) => [
          ...newTask({ parentId: id, memberId }),
          ...edit('task', id, { doneAt: null }),
        ]),
    ],
    [5, () => on('task', newBlock)],
    [1, () => change('block', () => ({ ...span(today + 2), acceptedAt: stage.now }))],
    [
      1,
      () =>
        on('task', ({ id: taskId }) =>
          edit('proposal', newId(), {
            taskId,
            memberId: me.id,
            ...span(),
            reason: typed(),
            state: 'offered',
          }),
        ),
    ],
    [8, () => change('event', () => ({ title: typed(), ...(chance.oneIn(2) && { notes: typed() }) }))],
    [4, () => change('event', () => model.timed(span()))],
    [2, () => change('event', ({ start }) => (start === null ? {} : { end: start + nextNumber() }))],
    [1, () => change('event', () => model.onDates(dateOfDay(today), dateOfDay(today + 1)))],
    [
      2,
      () =>
        change('event', (row) => ({ private: !row.private, attendeeIds: chance.oneIn(2) ? [] : [whose()] })),
    ],
    [
      2,
      () =>
        on('event', (event) => {
          const occurrenceKey = keyOf(event);
          const id = model.occurrenceIdOf(event.id, occurrenceKey);
          return event.repeat === null
            ? []
            : edit('occurrence', id, {
                eventId: event.id,
                occurrenceKey,
                title: typed(),
                ...(chance.oneIn(2) && span()),
              });
        }),
    ],
    [
      4,
      () =>
        on('event', (event) => {
          const [occurrenceKey, memberId] = [keyOf(event), chance.of(me.id, me.id, members[0]!.id)];
          const state = memberId === me.id ? 'agreed' : 'asked';
          const fields = {
            eventId: event.id,
            occurrenceKey,
            kind: 'take',
            cover: 'adult',
            memberId,
            state,
            askedBy: me.id,
            askedAt: nextNumber(),
          } as const;
          return edit('duty', model.dutyIdOf(event.id, occurrenceKey, 'take'), fields);
        }),
    ],
    [
      2,
      () =>
        on('event', ({ id: eventId }) =>
          edit('checklistItem', model.checklistItemIdOf(eventId, 0), { eventId, order: 0, text: typed() }),
        ),
    ],
    [
      2,
      () =>
        on('checklistItem', ({ id, eventId }) =>
          edit('tick', model.tickIdOf(id, '*'), {
            eventId,
            checklistItemId: id,
            occurrenceKey: '*',
            done: chance.oneIn(2),
          }),
        ),
    ],
    [
      1,
      () =>
        on('event', ({ id: eventId }) =>
          edit('mute', model.muteIdOf(eventId, me.id), { eventId, memberId: me.id }),
        ),
    ],
    [
      1,
      () =>
        on('event', (event) =>
          ((item) => edit('tripChoice', model.itemIdOf(item), { ...item, minutes: minutes() }))(
            itemOf(event),
          ),
        ),
    ],
    [
      1,
      () =>
        on('event', (event) =>
          ((item) =>
            edit('arrival', model.itemIdOf(item), {
              ...item,
              itemStart: event.start ?? stage.now,
              arrivedAt: stage.now,
            }))(itemOf(event)),
        ),
    ],
    [1, () => edit('place', newId(), { name: chance.of('Pool', typed()), savedByHand: chance.oneIn(2) })],
    [1, () => change('place', () => ({ driveMin: minutes() }))],
    [
      1,
      () => {
        const [placeId, otherPlaceId] = liveRows(rows, 'place').map(({ id }) => id);
        return placeId && otherPlaceId
          ? edit('placePair', model.placePairIdOf(placeId, otherPlaceId), {
              placeId,
              otherPlaceId,
              minutes: minutes(),
            })
          : [];
      },
    ],
    [1, () => edit('template', chance.of('swim', 'trip'), { name: typed(), items: [typed()] })],
    [
      2,
      () =>
        edit(
          'profile',
          whose(),
          chance.oneIn(2) ? { bufferMin: minutes() % 60 } : { peakEnd: 600 + minutes() },
        ),
    ],
    [
      1,
      () =>
        ((memberId, day) =>
          edit('dayPlan', model.dayPlanIdOf(memberId, day), { memberId, date: day, away: chance.oneIn(2) }))(
          whose(),
          date(),
        ),
    ],
    [
      1,
      () =>
        edit('calendar', newId(), {
          memberId: whose(),
          connectedBy: me.id,
          deviceId: 'phone',
          deviceCalendarId: typed(),
          origin: 'file',
          title: typed(),
          mode: 'blocking',
          createdAt,
        }),
    ],
    [1, () => change('calendar', ({ sharing }) => ({ sharing: sharing === 'busy' ? 'details' : 'busy' }))],
    [
      1,
      () =>
        on('calendar', ({ id: calendarId, memberId }) =>
          Array.from({ length: chance.oneIn(40) ? 520 : 3 }, () => newEvent({ calendarId, memberId })).flat(),
        ),
    ],
    [6, () => change(chance.pick(deletable)!, () => ({ deleted: true }))],
    [2, () => edit('household', household.id, { name: typed() })],
    [2, () => edit('member', anyMember().id, { displayName: typed() })],
    [
      3,
      () =>
        ((member) =>
          edit(
            'member',
            member.id,
            member.role === 'child'
              ? { deleted: chance.oneIn(6) }
              : { role: member.role === 'adult' ? 'organiser' : 'adult' },
          ))(anyMember()),
    ],
    [1, () => (chance.oneIn(3) ? edit('member', anyMember().id, { deleted: true }) : [])],
    [
      1,
      () =>
        chance.oneIn(2)
          ? edit('entitlement', me.userId ?? '', { isPro: true, planId: typed() })
          : change('task', () => ({ estimateMin: 1 })),
    ],
  ];
  for (;;) {
    const edits = chance.weighted(builders)();
    if (edits.length > 0) return edits;
  }
}
