import { at, expect, expectAccessible, newEvent, test } from './support';
import { field, press, shownText } from './support/controls';
import { block } from './support/timeline';

test('a weekly event is made, changed for one date, deleted and brought back', async ({ world }) => {
  const me = await world.organiser();
  const page = await world.open(me);
  await press(page, 'Add');
  await press(page, 'New event');
  await press(page, 'Save');
  await expect(shownText(page, 'Add a title.')).toBeVisible();
  await field(page, 'Title').fill('Choir');
  await page.getByLabel('Start time').fill('09:00');
  await expect(page.getByLabel('End time')).toHaveValue('10:00');
  await press(page, /^Repeat/);
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await expect(shownText(page, 'Every week on Tuesday')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Save');

  await block(page, /^Choir, 09:00/).click();
  await expectAccessible(page);
  await press(page, 'Edit');
  await field(page, 'Title').fill('Concert');
  await press(page, 'Save');
  await press(page, 'This one');
  await expect(page.getByRole('heading', { name: 'Concert' })).toBeVisible();

  await press(page, 'Delete event');
  await press(page, 'All of them');
  await expect(block(page, /^Concert/)).toHaveCount(0);
  await press(page, 'Undo');
  await expect(block(page, /^Concert/)).toBeVisible();
  await page.goto('/?date=2027-03-09');
  await expect(block(page, /^Choir, 09:00/)).toBeVisible();
});

test('the editor warns of a double booking, and guards what was typed', async ({ world }) => {
  const me = await world.organiser();
  await world.save(me, [newEvent(me.memberId, 'Review', '09:00', '10:00')]);
  const page = await world.open(me, '/event');
  await page.getByLabel('Start time').fill('09:30');
  await field(page, 'Title').fill('Call');
  await press(page, 'Close');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(shownText(page, /You have .?Review.? then/)).toBeVisible();
  await press(page, 'Save anyway');
  await expect(block(page, /^Call, 09:30/)).toBeVisible();
});

test('an item moves without dragging, to a valid time only', async ({ world }) => {
  const me = await world.organiser();
  await world.save(me, [
    newEvent(me.memberId, 'Review', '09:00', '10:00'),
    newEvent(me.memberId, 'Call', '11:00', '11:30'),
  ]);
  const page = await world.open(me);
  // Half an hour is drawn 36 points tall, and takes taps on 44.
  const { x = 0, y = 0 } = (await block(page, /^Call/).boundingBox()) ?? {};
  await page.mouse.click(x + 100, y - 3);
  await press(page, 'Move');
  await page.getByLabel('New start').fill('09:15');
  await expect(shownText(page, /You have .?Review.? then/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Move here' })).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '12:45' }).click();
  await press(page, 'Close');
  await press(page, 'Keep editing');
  await press(page, 'Move here');
  await expect
    .poll(async () => (await world.stored(me)).event?.find(({ title }) => title === 'Call')?.start)
    .toBe(at('12:45'));
});
