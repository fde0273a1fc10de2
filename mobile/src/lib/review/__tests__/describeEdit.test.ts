import { rowWithDefaults } from '@family-calendar/shared/model';
import { listedRows, viewOf } from '@family-calendar/shared/rows';
import { describeEdit } from '../describeEdit';

const view = viewOf(
  listedRows({
    household: [rowWithDefaults('household', 'home', { timeZone: 'UTC' })],
    member: [rowWithDefaults('member', 'sam', { displayName: 'Sam' })],
    event: [rowWithDefaults('event', 'swim', { title: 'Swimming' })],
  }),
  0,
);
const words = (entity, id, fields) => describeEdit(view, { entity, id, fields }, '2027-03-02');

test('a change names what it was made to, with what was typed and no ids', () => {
  expect(
    words('event', 'swim', {
      title: 'Gala',
      notes: 'Bring a cap',
      placeId: 'pool',
      attendeeIds: ['sam', 'gone'],
    }),
  ).toEqual({
    kind: 'Event, changed',
    name: 'Swimming',
    lines: [
      { label: 'Title', value: 'Gala' },
      { label: 'With', value: 'Sam' },
      { label: 'Notes', value: 'Bring a cap' },
    ],
  });
});

test('a row with no name of its own takes that of its event', () => {
  const fields = { eventId: 'swim', occurrenceKey: '*', kind: 'take', cover: 'adult', memberId: 'sam' };
  expect(words('duty', 'swim|*|take', fields)).toEqual({
    kind: 'Who takes or collects, added',
    name: 'Swimming',
    lines: [{ label: 'Who', value: 'Sam' }],
  });
});

test('a deletion says so', () => {
  expect(words('event', 'swim', { deleted: true })).toEqual({
    kind: 'Event, deleted',
    name: 'Swimming',
    lines: [],
  });
});
