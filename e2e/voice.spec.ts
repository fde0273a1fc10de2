import { expect, expectAccessible, test } from './support';
import { field, press, shownText } from './support/controls';

const CLIP_MS = 5200;

test('holding the button gives the real model’s words, which can be corrected and prefill a task', async ({
  world,
}) => {
  const me = await world.organiser({ pro: true });
  const page = await world.open(me, '/', { permissions: ['microphone'] });
  await press(page, 'Add by voice');
  await page.getByRole('button', { name: 'Record' }).hover();
  await page.mouse.down();
  await expect(shownText(page, 'Listening. Let go to finish')).toBeVisible();
  await new Promise((resolve) => setTimeout(resolve, CLIP_MS));
  await page.mouse.up();
  // The fake microphone plays in real time and drops some sound on a busy machine, so any of the words
  // will do. The server's tests hold the model to all of them, from a stored recording.
  await expect(field(page, 'Your words')).toHaveValue(/clean|kitchen|Friday|take|minutes/i, {
    timeout: 60_000,
  });
  await expectAccessible(page);

  await field(page, 'Your words').fill('Clean the kitchen by Friday. It will take twenty minutes.');
  await press(page, 'Continue');
  await expect(field(page, 'Title')).toHaveValue(/clean the kitchen/i);
  await press(page, 'Save');
  await expect
    .poll(async () => (await world.stored(me)).task)
    .toMatchObject([{ deadline: '2027-03-05', estimateMin: 20 }]);
});

test('the keyboard and a screen reader start and stop it, and a refusal is shown', async ({ world }) => {
  const page = await world.open(await world.organiser({ pro: true }), '/voice', {
    permissions: ['microphone'],
  });
  const error = { code: 'unreadable', message: 'No words were heard.' };
  await page.route('**/ai/transcribe', (route) => route.fulfill({ status: 422, json: { error } }));
  const button = page.getByRole('button', { name: /record/i });
  for (const activate of [() => button.press('Space'), () => button.dispatchEvent('click')]) {
    await activate();
    await expect(shownText(page, 'Listening. Tap to finish')).toBeVisible();
    await activate();
    await expect(page.getByRole('alert')).toContainText(error.message);
  }
});

test('a denied microphone falls back to typing, and unread words are kept for manual entry', async ({
  world,
}) => {
  const page = await world.open(await world.organiser({ pro: true }), '/voice', { permissions: [] });
  // The tests' browser allows every request, so this stands in for the user's no.
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await press(page, 'Record');
  await expect(shownText(page, 'The microphone is off')).toBeVisible();
  await expect(field(page, 'Your words')).toBeFocused();
  await page.keyboard.type('tomorrow at 3');
  await press(page, 'Continue');
  await expect(field(page, 'Title')).toHaveValue('tomorrow at 3');
});

test('offline, voice needs a connection and typing still works', async ({ world }) => {
  const page = await world.open(await world.organiser({ pro: true }), '/voice');
  await field(page, 'Your words').fill('call the vet by Friday');
  await page.context().setOffline(true);
  await expect(shownText(page, 'Needs a connection').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Record' })).toBeDisabled();
  await press(page, 'Continue');
  await expect(page).toHaveURL(/suggest/);
});
