import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { ENTITY_NAMES } from '@family-calendar/shared/model';
import { DAY, HOUR } from '@family-calendar/shared/time';
import { Chance } from '../chance';
import { liveRows } from '../edits';
import { Handheld, event, newEvent, newTask, task } from '../handheld';
import { FIRST_MORNING, Stage } from '../stage';

const [LAST_YEAR, LAST_QUARTER] = [FIRST_MORNING - 365 * DAY, FIRST_MORNING - 90 * DAY];
const OLD_DATE = '2026-03-09';
const SEEDS = Number(process.env.FUZZ_RUNS ?? 12);

let stage;
before(async () => (stage = await Stage.start()));
after(() => stage.stop());

const hourFrom = (start) => ({ start, end: start + HOUR });
const dutyAt = (eventId, occurrenceKey) => ({
  entity: 'duty',
  id: `${eventId}|${occurrenceKey}|take`,
  fields: { eventId, occurrenceKey, kind: 'take', cover: 'helper', helperName: 'Gran' },
});

/** Rows that are needed only for as long as another row is. */
function dependentRows(adult, child) {
  const long = { deadline: '2026-03-05' };
  const slot = { memberId: adult.memberId, ...hourFrom(LAST_YEAR), acceptedAt: LAST_YEAR };
  return [
    ...[newEvent('party', child, LAST_YEAR), dutyAt('party', '*')],
    { entity: 'checklistItem', id: 'party|0', fields: { eventId: 'party', order: 0, text: 'Gift' } },
    ...[newEvent('swim', child, LAST_YEAR, { repeat: 'FREQ=DAILY' }), dutyAt('swim', OLD_DATE)],
    newTask('tax', adult, long),
    ...['find', 'send'].map((id) => newTask(id, adult, { ...long, parentId: 'tax' })),
    { entity: 'block', id: 'slot', fields: { taskId: 'find', ...slot } },
  ];
}

function editOfTheirLife(chance) {
  const when = hourFrom(chance.of(LAST_YEAR, LAST_QUARTER, FIRST_MORNING));
  const date = { eventId: 'swim', occurrenceKey: OLD_DATE };
  const someTask = (fields) => task(chance.of('tax', 'find', 'send'), fields);
  return chance.of(
    event('party', when),
    { entity: 'occurrence', id: `swim|${OLD_DATE}`, fields: { ...date, ...when } },
    someTask({ doneAt: chance.of(null, LAST_YEAR, LAST_QUARTER) }),
    someTask({ doneAt: LAST_YEAR }),
    someTask({ deleted: chance.oneIn(2) }),
  );
}

async function rowsAtLaunch(memory) {
  const app = await Object.assign(new Handheld(stage, memory), { isOnline: false }).launch();
  const keys = ENTITY_NAMES.flatMap((entity) =>
    liveRows(app.rows, entity).map(({ id }) => `${entity} ${id}`),
  );
  await app.store.stop();
  return keys;
}

// The full simulation seldom takes one row into the past and back while a second tab lags behind.
test('a copy that two tabs kept up opens with all that a new copy opens with', async () => {
  for (let seed = 1; seed <= SEEDS; seed++) {
    const chance = new Chance(seed);
    const [alex] = (await stage.newFamily()).adults;
    const editor = await Handheld.of(stage, alex);
    const child = editor.rows.all('member').find(({ role }) => role === 'child');
    await editor.save(...dependentRows(alex, { memberId: child.id }));
    const first = await Handheld.of(stage, alex);
    const tabs = [first, await new Handheld(stage, first.memory).launch()];
    for (let step = 0; step < 20; step++) {
      await editor.save(editOfTheirLife(chance));
      const tab = chance.pick(tabs);
      if (chance.oneIn(6)) await tab.launch();
      if (chance.oneIn(3)) continue;
      await tab.store.syncNow();
      const kept = await rowsAtLaunch(first.memory);
      const missing = (await rowsAtLaunch((await Handheld.of(stage, alex)).memory)).filter(
        (key) => !kept.includes(key),
      );
      assert.deepEqual(missing, [], `Seed ${seed}, step ${step}: opened without ${missing}`);
    }
  }
});
