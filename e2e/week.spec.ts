import type { Locator, Page } from '@playwright/test';
import { at, expect, expectAccessible, newEvent, newRow, newTask, test } from './support';
import { shownText } from './support/controls';
import { block } from './support/timeline';

const HOUR_POINTS = 52;

async function pathOf(from: Locator, days: number, hours: number) {
  await from.hover();
  const box = (await from.boundingBox()) ?? { x: 0, y: 0, width: 0, height: 0 };
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  return [0, 0.3, 0.6, 1].map((part) => ({
    x: x + part * days * (box.width + 1),
    y: y + part * hours * HOUR_POINTS,
  }));
}

async function drag(page: Page, title: string, days: number, hours: number) {
  const path = await pathOf(block(page, title), days, hours);
  await page.mouse.down();
  for (const { x, y } of path) await page.mouse.move(x, y, { steps: 2 });
  await page.mouse.up();
}

test('dragging saves only a valid time, says why not, and can be undone', async ({ world }) => {
  const me = await world.organiser();
  const { memberId } = me;
  const calendar = {
    memberId,
    connectedBy: memberId,
    deviceId: 'phone',
    deviceCalendarId: '1',
    createdAt: at('06:00'),
  };
  await world.save(me, [
    newEvent(memberId, 'Yoga', '2027-03-03T10:00', '2027-03-03T11:00'),
    newRow('calendar', { ...calendar, origin: 'device', title: 'Work', mode: 'blocking' }, 'work'),
    newEvent(memberId, 'Board', '2027-03-04T10:00', '2027-03-04T12:00', { calendarId: 'work' }),
    { ...newTask(memberId, 'Taxes'), id: 'taxes' },
    newRow('block', {
      taskId: 'taxes',
      memberId,
      start: at('13:00'),
      end: at('13:30'),
      acceptedAt: at('06:00'),
    }),
  ]);
  const page = await world.open(me, '/week');
  const toast = page.getByRole('status');
  const storedStarts = async () =>
    Object.fromEntries(((await world.stored(me)).event ?? []).map(({ title, start }) => [title, start]));
  const before = await storedStarts();

  // Put back where it was, it neither moves nor opens.
  const path = await pathOf(block(page, 'Yoga'), 1, 2);
  await page.mouse.down();
  for (const { x, y } of [...path, ...path.toReversed()]) await page.mouse.move(x, y);
  await page.mouse.up();
  await expect(page).toHaveURL(/\/week$/);

  await drag(page, 'Yoga', 1, 0);
  await expect(toast).toContainText(/Not moved.*Board/);
  await expect(page.getByTestId('drag-ghost')).toHaveCount(0);
  await drag(page, 'Yoga', -2, 0);
  await expect(toast).toContainText(/Not moved.*pas/);
  await drag(page, 'Board', 0, 3);
  await expect(toast).toContainText('calendar');
  await drag(page, 'Taxes', 4, 0);
  await expect(toast).toContainText('Not moved');
  await expect(block(page, 'Yoga')).toHaveAccessibleName(/10:00 – 11:00, Wednesday/);
  expect(await storedStarts()).toEqual(before);

  await drag(page, 'Taxes', 1, 0.5);
  await expect
    .poll(async () => (await world.stored(me)).block)
    .toMatchObject([{ start: at('2027-03-03T13:30') }]);
  await drag(page, 'Yoga', 2, 1.5);
  await expect.poll(storedStarts).toEqual({ ...before, Yoga: at('2027-03-05T11:30') });
  await toast.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(storedStarts).toEqual(before);
});

test('a finger holds and then drags, moving one date of a series', async ({ world }) => {
  const me = await world.organiser();
  await world.save(me, [
    newEvent(me.memberId, 'Yoga', '2027-03-03T10:00', '2027-03-03T11:00', { repeat: 'FREQ=WEEKLY' }),
  ]);
  const page = await world.open(me, '/week', { hasTouch: true });
  const [first, ...rest] = await pathOf(block(page, 'Yoga'), 1, 2);
  const device = await page.context().newCDPSession(page);
  await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: first ? [first] : [] });
  await expect(page.getByTestId('drag-ghost')).toBeVisible();
  for (const point of rest)
    await device.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(block(page, 'Yoga')).toHaveAccessibleName(/12:00 – 13:00, Thursday/);
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(block(page, 'Yoga')).toHaveAccessibleName(/10:00 – 11:00, Wednesday,? 10/);
});

test('the week starts as its country’s does, with holidays and drained days marked', async ({ world }) => {
  const me = await world.organiser({ country: 'US' });
  await world.save(me, [
    newEvent(me.memberId, 'Party', '2027-06-02T19:00', '2027-06-02T22:00', { drainScore: 2 }),
  ]);
  const page = await world.open(me, '/week?date=2027-06-01');
  await expect(shownText(page, '30 May – 5 Jun')).toBeVisible();
  await expect(shownText(page, 'Mon: Memorial Day')).toBeVisible();
  await expect(shownText(page, 'Drained: Wed')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /2 June, drained day/ }).click();
  await expect(page.getByRole('button', { name: /^Party, 19:00/ })).toBeInViewport();
});

test('blocks too narrow for a thumb share a target that names them in full, and wider ones open at once', async ({
  world,
}) => {
  const me = await world.organiser();
  await world.save(me, [
    newEvent(me.memberId, 'Parents’ morning', '2027-03-03T10:00', '2027-03-03T11:00'),
    newEvent(me.memberId, 'Plumber', '2027-03-03T10:30', '2027-03-03T11:30'),
    newEvent(me.memberId, 'Dentist', '2027-03-03T14:00', '2027-03-03T15:00', { location: 'High Street' }),
  ]);
  const page = await world.open(me, '/week');
  await block(page, /^Plumber/).click();
  const choices = page.getByRole('dialog').getByRole('button', { name: /Parents|Plumber|Dentist/ });
  await expect(choices).toHaveText(['Parents’ morning', 'Plumber']);
  await choices.first().click();
  await expect(page.getByRole('heading', { name: 'Parents’ morning' })).toBeVisible();

  await page.goto('/week');
  await page.getByRole('img', { name: /leave .* for High Street/ }).click();
  await expect(page.getByRole('heading', { name: 'Dentist' })).toBeVisible();

  await page.goto('/?date=2027-03-03');
  await block(page, /^Plumber/).click();
  await expect(page.getByRole('heading', { name: 'Plumber' })).toBeVisible();
});
