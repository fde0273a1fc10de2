import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, MINUTE, SECOND } from '@family-calendar/shared/time';
import { Chance } from '../chance';
import { Handheld, newTask, task } from '../handheld';
import { Stage } from '../stage';

let stage;
before(async () => (stage = await Stage.start()));
after(() => stage.stop());

/** An adult's only device, and the one task whose title they keep changing. */
async function loneDevice() {
  const { adults, householdId } = await stage.newFamily();
  const phone = await Handheld.of(stage, adults[2]);
  await phone.save(newTask('tax', adults[2]));
  const loseReply = (request) => stage.send(request).then(() => ({ status: 502, body: 'Bad Gateway' }));
  return Object.assign(phone, {
    title: () => phone.rows.get('task', 'tax').title,
    retitle: (title) => phone.save(task('tax', { title })),
    saveForbidden: (name) => phone.save({ entity: 'household', id: householdId, fields: { name } }),
    loseReplies: (areLost) => (phone.intercept = areLost ? loseReply : () => undefined),
  });
}

test('an edit made after a restart wins over one that followed a refusal and lost its reply', async () => {
  const phone = await loneDevice();
  stage.now += MINUTE;
  phone.skew = DAY;
  await phone.saveForbidden('Mine');
  assert.equal(phone.state.refused[0].code, 'forbidden');
  phone.skew = 0;
  phone.loseReplies(true);
  await phone.retitle('Earlier');
  phone.skew = -DAY;
  await phone.launch();
  await phone.retitle('Later');
  phone.loseReplies(false);
  await phone.reconnect();
  assert.deepEqual([phone.state.waiting, phone.title()], [0, 'Later']);
});

// The full simulation spreads its edits over many fields, and so seldom lines these faults up on one.
test('a device’s latest save stands through refusals, lost replies, restarts and either clock jumping', async () => {
  for (let seed = 31; seed <= 50; seed++) {
    const chance = new Chance(seed);
    const phone = await loneDevice();
    let latest = phone.title();
    for (let step = 0; step < 20; step++) {
      stage.now += chance.of(0, 1, SECOND, MINUTE, -SECOND);
      phone.skew += chance.of(0, DAY, -DAY);
      phone.isOnline = !chance.oneIn(6);
      phone.loseReplies(chance.oneIn(2));
      if (chance.oneIn(2)) await phone.launch();
      if (chance.oneIn(3)) await phone.saveForbidden(`Step ${step}`);
      else await phone.retitle((latest = `Step ${step}`));
      assert.equal(phone.title(), latest, `Seed ${seed}, step ${step}`);
    }
    phone.loseReplies(false);
    await phone.reconnect();
    assert.deepEqual([phone.state.waiting, phone.title()], [0, latest], `Seed ${seed}`);
  }
});
