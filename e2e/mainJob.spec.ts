import { TEST_PASSWORD } from '../server/src/test';
import { expect, expectAccessible, test } from './support';
import { calendarFile, chooseFile, event } from './support/calendarFile';
import { field, press, shownText } from './support/controls';
import { block } from './support/timeline';

test('a calendar and one sentence give three slots, and the chosen one reaches a second browser', async ({
  world,
}) => {
  const [page, second] = await Promise.all([world.open(null), world.open(null)]);
  await press(page, 'New here? Sign up');
  await field(page, 'Email').fill('alex@example.com');
  await field(page, 'Password').fill(TEST_PASSWORD);
  await press(page, 'Create account');
  await press(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'Your energy' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Finish');

  await field(second, 'Email').fill('ALEX@example.com');
  await field(second, 'Password').fill(TEST_PASSWORD);
  await press(second, 'Sign in');
  await expect(shownText(second, 'Nothing coming up')).toBeVisible();

  await page.goto('/calendars');
  await press(page, 'Connect a calendar');
  const meeting = event('a', 'Planning', 'DTSTART:20270302T090000Z', 'DTEND:20270302T110000Z');
  await chooseFile(page, 'Choose a calendar file', calendarFile(meeting));
  await press(page, 'Connect');
  await expect(page.getByRole('button', { name: /Work.*Last synced today/ })).toBeVisible();

  await page.goto('/');
  await press(page, 'Suggest slots');
  await press(page, 'Start Pro');
  await press(page, 'Suggest slots');
  await field(page, 'What needs doing?').fill('call the dentist by Friday, 20 minutes');
  const cards = page.getByRole('button', { name: /^Accept / });
  await expect(cards).toHaveText([/08:00 – 08:20.*Planning/, /11:15 – 11:35/, /12:45 – 13:05/]);
  await cards.first().click();

  for (const device of [page, second]) {
    await expect(block(device, /^Call the dentist, 08:00/)).toBeVisible();
    await expect(device.getByTestId('up-next')).toContainText('Call the dentist');
  }
});
