import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family-calendar/shared/time';
import { statusOfTask } from '@family-calendar/shared/tasks';
import { Handheld, event, newEvent, newTask, task } from '../handheld';
import { FIRST_MORNING, Stage } from '../stage';

const at = (hour) => FIRST_MORNING + (hour - 8) * HOUR;

describe('two devices of one user', () => {
  let stage, alex, a, b;
  before(async () => (stage = await Stage.start()));
  after(() => stage.stop());
  beforeEach(async () => {
    stage.now = at(8);
    [alex] = (await stage.newFamily()).adults;
    a = await Handheld.of(stage, alex);
    await a.save(newTask('tax', alex), newTask('bins', alex), newEvent('swim', alex, at(16)));
    b = await Handheld.of(stage, alex);
  });

  async function meet() {
    for (const device of [a, b, a]) await device.reconnect();
  }

  for (const days of [0, 3, -3]) {
    test(`the later edit of each field stands, not the later upload, with a clock ${days} days out`, async () => {
      a.skew = days * DAY;
      await a.store.syncNow();
      a.isOnline = false;
      await a.launch();
      stage.now = at(9);
      await a.save(task('tax', { title: 'From A', estimateMin: 45 }));
      stage.now = at(10);
      await b.save(task('tax', { title: 'From B' }));
      stage.now = at(11);
      await meet();
      for (const { rows } of [a, b]) {
        assert.deepEqual(
          [rows.get('task', 'tax').title, rows.get('task', 'tax').estimateMin],
          ['From B', 45],
        );
      }
    });
  }

  test('an event that one moves while the other shortens it never ends before it starts', async () => {
    a.isOnline = b.isOnline = false;
    await a.save(event('swim', { start: at(18), end: at(19) }));
    stage.now += MINUTE;
    await b.save(event('swim', { end: at(16.5) }));
    await meet();
    for (const { rows } of [a, b]) {
      assert.deepEqual([rows.get('event', 'swim').start, rows.get('event', 'swim').end], [at(16), at(16.5)]);
    }
  });

  test('a task done offline stays done while its deadline passes elsewhere', async () => {
    a.isOnline = false;
    await a.save(task('tax', { doneAt: at(9) }));
    stage.now += 7 * DAY;
    assert.equal(statusOfTask(b.state.view, b.rows.get('task', 'tax'), stage.now), 'overdue');
    await b.save(task('tax', { ...b.rows.get('task', 'tax'), title: 'Tax, late' }));
    await meet();
    for (const { rows, state } of [a, b])
      assert.equal(statusOfTask(state.view, rows.get('task', 'tax'), stage.now), 'done');
  });

  test('of two overlapping slots accepted offline, one stands and the other comes back for review', async () => {
    const slot = (taskId, hour) => ({
      entity: 'block',
      id: `${taskId}-slot`,
      fields: { taskId, memberId: alex.memberId, start: at(hour), end: at(hour + 0.5), acceptedAt: at(8) },
    });
    a.isOnline = b.isOnline = false;
    await a.save(slot('tax', 10));
    await b.save(slot('bins', 10.25));
    await meet();
    for (const { rows } of [a, b]) {
      assert.deepEqual([rows.under('block', 'tax').length, rows.under('block', 'bins').length], [1, 0]);
    }
    await b.launch();
    assert.deepEqual(
      b.state.refused.map(({ code, edits }) => [code, edits[0].fields.start]),
      [['slotClash', at(10.25)]],
    );
    assert.deepEqual(a.state.refused, []);
  });

  test('two tabs edit at once, and neither loses an edit', async () => {
    const tab = await new Handheld(stage, a.memory).launch();
    a.isOnline = tab.isOnline = false;
    await Promise.all([
      a.save(task('tax', { title: 'First tab' }), newTask('one', alex)),
      tab.save(task('tax', { estimateMin: 50 }), newTask('two', alex)),
    ]);
    await tab.store.stop();
    await a.launch();
    assert.equal(a.state.waiting, 2);
    await meet();
    assert.deepEqual(
      [b.rows.get('task', 'tax').title, b.rows.get('task', 'tax').estimateMin],
      ['First tab', 50],
    );
    assert.equal(b.rows.all('task').length, 4);
  });

  test('undo puts back what its save changed, and leaves a later edit to another field', async () => {
    const undo = await a.save(
      task('tax', { title: 'Oops' }),
      task('bins', { deleted: true }),
      newTask('new', alex),
    );
    await b.save(task('tax', { estimateMin: 50 }));
    await a.save(...undo);
    await meet();
    assert.deepEqual(
      b.rows
        .all('task')
        .map(({ title, estimateMin }) => [title, estimateMin])
        .sort(),
      [
        ['bins', 30],
        ['tax', 50],
      ],
    );
  });

  test('a reply that waited while the phone slept does not set its clock back', async () => {
    a.intercept = async (request) => {
      const reply = await stage.send(request);
      stage.now = at(10);
      a.isOnline = false;
      return reply;
    };
    await a.store.syncNow();
    a.intercept = () => undefined;
    await b.save(task('tax', { title: 'From B' }));
    stage.now = at(11);
    await a.save(task('tax', { title: 'From A' }));
    await meet();
    assert.equal(b.rows.get('task', 'tax').title, 'From A');
  });

  test('an edit made after a clock was set wrong still wins over what its user was looking at', async () => {
    stage.now = at(9);
    await b.save(task('tax', { title: 'From B' }));
    await a.store.syncNow();
    a.skew = -5 * DAY;
    await a.launch();
    await a.save(task('tax', { title: 'From A' }));
    await meet();
    assert.equal(b.rows.get('task', 'tax').title, 'From A');
  });
});
