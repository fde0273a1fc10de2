import type { Page } from '@playwright/test';
import { itemIdOf } from '@family-calendar/shared/model';
import { MINUTE } from '@family-calendar/shared/time';
import { at, expect, expectAccessible, newEvent, newRow, test } from './support';
import { field, press, shownText } from './support/controls';
import { block, timeGrid } from './support/timeline';

const band = (page: Page, name: RegExp) => timeGrid(page).getByRole('img', { name });
const newPlace = (name: string, driveMin: number, more = {}) =>
  newRow('place', { name, driveMin, savedByHand: true, ...more });

test('a new place is asked about once, and its trips follow the event', async ({ world }) => {
  const me = await world.organiser({ pro: true });
  const page = await world.open(me, '/event');
  await field(page, 'Title').fill('Swim');
  await field(page, 'Location').fill('Pool');
  await page.getByLabel('Start time').fill('09:00');
  await expect(shownText(page, 'How long from home?')).toBeVisible();
  await press(page, '20 min');
  await press(page, 'Save');
  await expect(band(page, /Listening time · leave 08:40 for Pool/)).toBeVisible();
  await expect(band(page, /leave 10:00 for home/)).toBeVisible();

  await block(page, /^Swim/).click();
  await expect(shownText(page, 'Home by 10:20')).toBeVisible();
  await press(page, /^Leave by 08:40/);
  await page.getByRole('radio', { name: 'Walk' }).click();
  await field(page, 'Minutes').fill('900');
  await press(page, 'Save');
  await expect(shownText(page, 'Enter a whole number from 0 to 480 minutes.')).toBeVisible();
  await expect(field(page, 'Minutes')).toHaveValue('900');
  await field(page, 'Minutes').fill('45');
  await expect(shownText(page, 'To be there at 09:00')).toBeVisible();
  await page.getByRole('switch', { name: 'Remember for this trip' }).click();
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /^Leave by 08:15/ })).toContainText(
    'From home · 45 min on foot',
  );
  await expect
    .poll(async () => (await world.stored(me)).place)
    .toMatchObject([{ driveMin: 20, walkMin: 45 }]);

  await page.goto('/event');
  await field(page, 'Location').fill(' pool ');
  await expect(page.getByRole('button', { name: /^Travel time/ })).toContainText('20 min by car');
  await expect(shownText(page, 'How long from home?')).toHaveCount(0);
});

test('close stops are chained, and a short trip offers its fix', async ({ world }) => {
  const me = await world.organiser({ pro: true });
  await world.save(me, [
    newPlace('Pool', 20),
    newPlace('Park', 25),
    newEvent(me.memberId, 'Swim', '09:00', '10:00', { location: 'Pool' }),
    newEvent(me.memberId, 'Picnic', '10:10', '11:00', { location: 'Park' }),
  ]);
  const page = await world.open(me);
  await expect(band(page, /^15 min short.*leave 09:45 for Park/)).toBeVisible();
  await block(page, /^Picnic/).click();
  await expect(shownText(page, 'Needs 25 min; you have 10.')).toBeVisible();
  await expect(shownText(page, 'From Pool · 25 min, a guess')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Leave Swim 15 min early, at 09:45');
  await expect(shownText(page, 'Needs 25 min')).toHaveCount(0);
});

test('a long address is linked to a saved place, and duplicates are merged', async ({ world }) => {
  const me = await world.organiser({ pro: true });
  const lesson = { location: 'Riverside Pool, 3 Mill Lane', repeat: 'FREQ=DAILY' };
  await world.save(me, [
    newPlace('Pool', 20),
    newPlace('Baths', 30),
    newEvent(me.memberId, 'Lesson', '09:00', '10:00', lesson),
  ]);
  const page = await world.open(me);
  await block(page, /^Lesson/).click();
  await press(page, /^Link to a saved place/);
  await page.getByRole('radio', { name: 'Baths' }).click();
  await expect(shownText(page, 'Leave by 08:30')).toBeVisible();

  await page.goto('/places');
  await expectAccessible(page);
  await press(page, /^Pool/);
  await field(page, 'Minutes to park').fill('5');
  await expectAccessible(page);
  await press(page, 'Save');
  await press(page, /^Baths/);
  await press(page, /^Merge into/);
  await page.getByRole('radio', { name: 'Pool' }).click();
  await expect(shownText(page, 'Merged into Pool')).toBeVisible();
  await page.goto('/?date=2027-03-03');
  await expect(band(page, /leave 08:35 for/)).toBeVisible();
});

test('after three timed trips the real time is offered, and changes only when accepted', async ({
  world,
}) => {
  const me = await world.organiser({ pro: true });
  const pool = newPlace('Pool', 15);
  const swim = newEvent(me.memberId, 'Swim', '2027-02-28T08:00', '2027-02-28T09:00', {
    location: 'Pool',
    repeat: 'FREQ=DAILY',
  });
  const timings = ['2027-02-28', '2027-03-01'].map((occurrenceKey) => {
    const ref = { memberId: me.memberId, sourceId: swim.id, occurrenceKey, part: 'own' } as const;
    const itemStart = at(`${occurrenceKey}T08:00`);
    return newRow(
      'arrival',
      {
        ...ref,
        itemStart,
        leftAt: itemStart - 25 * MINUTE,
        arrivedAt: itemStart,
        placeId: pool.id,
        mode: 'drive',
      },
      itemIdOf(ref),
    );
  });
  await world.save(me, [pool, swim, ...timings]);
  await world.skipTo('07:35');
  const page = await world.open(me);
  const card = page.getByTestId('up-next');
  await card.getByRole('button', { name: 'Leaving' }).click();
  await expect.poll(async () => (await world.stored(me)).arrival).toHaveLength(3);
  await world.skipTo('08:00');
  await card.getByRole('button', { name: /I.m Here/ }).click();
  await expect(shownText(page, 'This takes about 25 min. Use 25?')).toBeVisible();
  const savedMin = async () => (await world.stored(me)).place?.[0]?.driveMin;
  expect(await savedMin()).toBe(15);
  await press(page, 'Use 25');
  await expect.poll(savedMin).toBe(25);
});

test('without Pro a stop has one plain trip, of its own minutes', async ({ world }) => {
  const me = await world.organiser();
  await world.save(me, [newEvent(me.memberId, 'Dentist', '09:00', '10:00', { location: 'High Street' })]);
  const page = await world.open(me);
  await expect(band(page, /Listening time/)).toHaveCount(1);
  await block(page, /^Dentist/).click();
  await press(page, /^Leave by 08:45/);
  await field(page, 'Minutes').fill('30');
  await press(page, 'Save');
  await expect(shownText(page, 'Leave by 08:30')).toBeVisible();
});
