import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { accountReply, tokenInLink } from '@family-calendar/shared/protocol';
import { HOUR } from '@family-calendar/shared/time';
import { postMakerAnswer } from '../../mobile/src/api/account';
import { updateAccount } from '../../server/src/db/accounts/accounts';
import { Handheld, newTask } from '../handheld';
import { Stage } from '../stage';

describe('a first link for an account that shares a household', () => {
  let stage, alex, blair, phone;
  before(async () => (stage = await Stage.start()));
  after(() => stage.stop());
  beforeEach(async () => {
    [alex, blair] = (await stage.newFamily()).adults;
    await updateAccount(stage.context.db, alex.userId, { passwordHash: 'a hash', provenAt: null });
    phone = await Handheld.of(stage, alex);
    phone.isOnline = false;
    await phone.save(newTask('unsent', alex));
  });

  async function useLink({ store }) {
    await stage.send({ method: 'POST', path: '/auth/magic', body: { email: `${alex.userId}@example.com` } });
    await store.logInByLink(tokenInLink(stage.servers[0].mails.at(-1).text));
  }

  /** The first link is used elsewhere, so this phone's session proves nothing. */
  async function beAsked() {
    await useLink(await new Handheld(stage).launch());
    phone.isOnline = true;
    await useLink(phone);
  }

  async function answer(madeByMe) {
    await phone.store.adoptAccount(await postMakerAnswer(phone.store.api, madeByMe));
    await phone.store.syncNow();
  }

  const tasksOfOthers = async () => (await Handheld.of(stage, blair)).rows.all('task').map(({ id }) => id);

  test('a device that is signed in to the account is not asked', async () => {
    phone.isOnline = true;
    await useLink(phone);
    await phone.store.syncNow();
    assert.deepEqual([phone.state.status, await tasksOfOthers()], ['ready', ['unsent']]);
  });

  test('the question outlasts a restart and a sign-out, and unsent changes wait for a yes', async () => {
    await beAsked();
    await phone.launch();
    assert.deepEqual([phone.state.status, phone.state.view], ['needsAnswer', null]);
    await assert.rejects(phone.store.save([newTask('too soon', alex)]), /Not saved/);
    await phone.store.signOut();
    await useLink(phone);
    assert.deepEqual([phone.state.status, await tasksOfOthers()], ['needsAnswer', []]);
    await answer(true);
    assert.deepEqual([phone.state.status, await tasksOfOthers()], ['ready', ['unsent']]);
  });

  test('after a no whose reply was lost, nothing that the maker left on the device shows', async () => {
    await beAsked();
    phone.intercept = (request) => stage.send(request).then(() => Promise.reject(new Error('lost')));
    await assert.rejects(answer(false), /lost/);
    phone.intercept = () => undefined;
    await phone.launch();
    await answer(false);
    assert.equal(phone.state.status, 'needsHousehold');

    stage.now += HOUR;
    const body = { name: 'Mine', timeZone: 'UTC', country: 'GB', displayName: 'Me' };
    await phone.store.adoptAccount(
      await phone.store.api.call({ method: 'POST', path: '/households', body, reply: accountReply }),
    );
    await phone.store.syncNow();
    assert.deepEqual([phone.rows.all('task'), phone.state.refused, await tasksOfOthers()], [[], [], []]);
  });
});
