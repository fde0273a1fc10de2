import { TEST_PASSWORD } from '../server/src/test';
import { expect, newEvent, test } from './support';
import { field, press } from './support/controls';
import { block } from './support/timeline';

// Browsers trust loopback as they trust https, so the test's server is given another name.
test('the app works over plain http, under its content policy, with live updates', async ({ world }) => {
  const me = await world.organiser();
  const page = await world.open(null, '/health');
  const blocked: string[] = [];
  page.on('console', (line) => line.text().includes('Content Security Policy') && blocked.push(line.text()));
  await page.goto(world.server.url.replace('127.0.0.1', 'home.test'));
  expect(await page.evaluate('isSecureContext')).toBe(false);
  await field(page, 'Email').fill(me.email);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await press(page, 'Sign in');
  await press(page, 'Settings');
  await press(page, /^Buffer/);
  await page.getByRole('radio', { name: '30 min' }).click();
  await expect.poll(() => world.stored(me)).toMatchObject({ profile: [{ bufferMin: 30 }] });
  await press(page, 'Back');
  await world.save(me, [newEvent(me.memberId, 'Dentist', '08:00', '09:00')]);
  await expect(block(page, /^Dentist/)).toBeVisible();
  expect(blocked).toEqual([]);
});
