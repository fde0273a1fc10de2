import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVERY_DATE, checklistItemIdOf, tickIdOf, type RowEdit } from '../../model';
import { TestHousehold } from '../../schedule/__tests__/household';
import {
  arrivalOf,
  commitmentsAhead,
  cueAt,
  headlineAt,
  muteSeriesEdit,
  nudgeSettingsForm,
  planNudges,
  replyEdits,
  type Reply,
} from '..';

/** Get ready at 08:25, leave at 08:40, swim at 09:00. */
function swimAtNine() {
  const home = new TestHousehold();
  const swim = home.event('09:00', '10:00', { title: 'Swim', location: 'Pool', travelMin: 20 });
  return { home, swim };
}

function headline(home: TestHousehold, time: string) {
  return headlineAt(commitmentsAhead(home.view, 'ana', home.at(time)), home.at(time));
}

function cue(home: TestHousehold, time: string) {
  const commitment = headline(home, time);
  assert.ok(commitment);
  return cueAt(commitment, arrivalOf(home.view.rows, commitment.item), home.at(time));
}

function apply(home: TestHousehold, edits: RowEdit[]) {
  for (const { entity, id, fields } of edits) home.add(entity, id, fields as never);
}

function say(home: TestHousehold, reply: Reply, time: string) {
  const commitment = headline(home, time);
  assert.ok(commitment);
  apply(home, replyEdits(home.view, commitment.item, reply, home.at(time)));
}

const plan = (home: TestHousehold, time = '07:00') => planNudges(home.view, 'ana', home.at(time));
const times = (home: TestHousehold, time?: string) =>
  plan(home, time).map(({ kind, at }) => `${kind} ${home.show(at)}`);

test('the current item gives way once it is time to get ready for the next', () => {
  const { home } = swimAtNine();
  home.event('07:30', '08:35', { title: 'Breakfast' });
  const titles = ['07:00', '08:00', '08:36', '09:59', '10:00'].map(
    (time) => headline(home, time)?.item.title,
  );
  assert.deepEqual(titles, ['Breakfast', 'Breakfast', 'Swim', 'Swim', undefined]);
});

test('all-day, context and other members’ events get no card and no nudge', () => {
  const home = new TestHousehold();
  home.calendar('school', { mode: 'context' });
  home.event('09:00', '10:00', { calendarId: 'school' });
  home.event('09:00', '10:00', { memberId: 'ben' });
  home.allDay('2027-05-10', '2027-05-12');
  assert.equal(headline(home, '07:00'), null);
  assert.deepEqual(times(home), []);
});

test('the second line goes from getting ready to leaving, with a shrinking bar', () => {
  const { home } = swimAtNine();
  const stages = ['08:00', '08:25', '08:28', '08:40', '09:00'].map((time) => cue(home, time));
  assert.deepEqual(
    stages.map(({ phase, fractionLeft }) => `${phase} ${fractionLeft}`),
    ['getReadyAt null', 'leaveIn 1', 'leaveIn 0.8', 'leaveNow 1', 'underWay 1'],
  );
});

test('I’m Here is offered from 30 minutes before, and cancels every nudge', () => {
  const { home } = swimAtNine();
  assert.deepEqual([cue(home, '08:29').canSayHere, cue(home, '08:30').canSayHere], [false, true]);
  assert.deepEqual(times(home), ['getReady 08:25', 'leave 08:40', 'late 09:05']);
  say(home, 'here', '08:30');
  assert.deepEqual(times(home, '08:30'), []);
});

test('each reply leaves only the nudges that still apply', () => {
  const after = (reply: Reply, time: string) => {
    const { home } = swimAtNine();
    say(home, reply, time);
    return times(home, time);
  };
  assert.deepEqual(after('leaving', '08:41'), ['late 09:05']);
  assert.deepEqual(after('snooze', '08:41'), ['leave 08:46', 'late 09:05']);
  assert.deepEqual(after('onMyWay', '09:06'), []);
  assert.deepEqual(after('skip', '09:06'), []);
});

test('an arrival does not carry over to a very different time', () => {
  const { home, swim } = swimAtNine();
  say(home, 'here', '08:45');
  Object.assign(swim, home.span('15:00', '16:00'));
  assert.deepEqual(times(home, '08:50'), ['getReady 14:25', 'leave 14:40', 'late 15:05']);
});

test('two children taken to one place are one set of nudges', () => {
  const home = new TestHousehold();
  for (const memberId of ['kit', 'liv'])
    home.duty(home.event('09:00', '15:00', { memberId, location: 'School' }), 'take', 'ana');
  assert.deepEqual(times(home), ['getReady 08:25', 'leave 08:40', 'late 09:00']);
  say(home, 'here', '08:50');
  assert.deepEqual(times(home, '08:50'), []);
});

test('the headline and the nudges of a school run name every child, and no child from elsewhere', () => {
  const titlesWith = (title: string, location: string) => {
    const home = new TestHousehold();
    const first = home.event('09:00', '15:00', { memberId: 'kit', title: 'Year 4', location: 'School' });
    for (const event of [first, home.event('09:00', '15:00', { memberId: 'liv', title, location })])
      home.duty(event, 'take', 'ana');
    const told = [headline(home, '08:30'), ...plan(home).map(({ commitment }) => commitment)];
    return [...new Set(told.map((commitment) => commitment?.item.title.toLowerCase()))].sort();
  };
  assert.deepEqual(titlesWith('Year 4', 'School'), ['take kit and liv to year 4']);
  assert.deepEqual(titlesWith('Year 1', 'School'), ['take kit and liv to school']);
  assert.deepEqual(titlesWith('Nursery', 'Church hall'), ['take kit to year 4', 'take liv to nursery']);
});

test('the leave nudge lists what is unticked', () => {
  const { home, swim } = swimAtNine();
  const eventId = swim.id;
  for (const [order, text] of ['Towel', 'Goggles'].entries())
    home.add('checklistItem', checklistItemIdOf(eventId, order), { eventId, text, order });
  const checklistItemId = checklistItemIdOf(eventId, 0);
  const tick = { eventId, checklistItemId, occurrenceKey: EVERY_DATE, done: true };
  home.add('tick', tickIdOf(checklistItemId, EVERY_DATE), tick);
  assert.deepEqual(plan(home).find(({ kind }) => kind === 'leave')?.unticked, ['Goggles']);
});

test('each kind can be turned off, and the late alert muted by series or calendar', () => {
  const { home } = swimAtNine();
  home.profile({ nudgeGetReady: false, nudgeLeave: false });
  home.calendar('work', { muteLate: true });
  home.event('12:00', '13:00', { calendarId: 'work' });
  assert.deepEqual(times(home), ['late 09:05']);
  const edits = plan(home).map(({ commitment }) => muteSeriesEdit(commitment.item, true));
  apply(home, edits);
  assert.deepEqual(times(home), []);
  assert.deepEqual(times(swimAtNine().home.profile({ nudgeLate: false })), ['getReady 08:25', 'leave 08:40']);
});

test('the listening link is a web address or nothing', () => {
  const switches = { nudgeGetReady: true, nudgeLeave: true, nudgeLate: true, nudgeBreak: true };
  const read = (listeningUrl: string) => nudgeSettingsForm.safeParse({ ...switches, listeningUrl }).data;
  assert.equal(read(' https://example.org/a ')?.listeningUrl, 'https://example.org/a');
  assert.equal(read(' ')?.listeningUrl, null);
  assert.equal(read('javascript:void(0)'), undefined);
});
