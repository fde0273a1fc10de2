import { at, expect, expectAccessible, newChild, newEvent, newRow, test } from './support';
import { shownText } from './support/controls';
import { block, timeGrid } from './support/timeline';

test(
  'Check 08: back-to-back events show buffers, and slots avoid them',
  { tag: '@acceptance' },
  async ({ world }) => {
    const me = await world.organiser({ pro: true });
    const page = await world.open(me);
    for (const [title, start, end] of [
      ['Stand-up', '08:00', '09:00'],
      ['Planning', '09:00', '10:00'],
    ] as const) {
      await page.getByRole('button', { name: 'Add', exact: true }).click();
      await page.getByRole('button', { name: 'New event' }).click();
      await page.getByLabel('Title').fill(title);
      await page.getByLabel('Start time').fill(start);
      await page.getByLabel('End time').fill(end);
      await page.getByRole('button', { name: 'Save' }).click();
    }
    const timeline = timeGrid(page);
    await expect(timeline.getByText('No breather')).toBeVisible();
    await expect(timeline.getByText('Buffer')).toHaveCount(2);

    await page.getByRole('button', { name: 'Suggest slots' }).click();
    await page.getByLabel('What needs doing?').fill('write the report by tomorrow, 30 minutes');
    await expect(shownText(page, '10:15 – 10:45').first()).toBeVisible();
    await expect(shownText(page, '10:00 – 10:30')).toHaveCount(0);
  },
);

test('Today draws trips, the drained day and all-day events, and moves between days', async ({ world }) => {
  const me = await world.organiser({ pro: true });
  await world.save(me, [
    newEvent(me.memberId, 'Review', '08:00', '09:00', { drainScore: 3 }),
    newEvent(me.memberId, 'Dentist', '09:10', '10:00', { location: 'Mill Lane', travelMin: 25 }),
    newEvent(me.memberId, 'Lunch', '2027-03-03T12:00', '2027-03-03T13:00'),
    newRow('event', {
      memberId: me.memberId,
      title: 'Bin day',
      startDate: '2027-03-02',
      endDate: '2027-03-03',
    }),
  ]);
  const page = await world.open(me, '/', { timezoneId: 'America/New_York' });
  const trip = page.getByRole('img', { name: '15 min short · Listening time · leave 08:45 for Mill Lane' });
  await expect(trip).toBeVisible();
  expect((await trip.boundingBox())?.height).toBeCloseTo(30, 0);
  await expect(page.getByRole('button', { name: 'Bin day, all day' })).toBeVisible();
  await expect(shownText(page, 'Drained day')).toBeVisible();
  await expect(shownText(page, 'Times are in London time')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Timeline' }).getByTestId('now-line')).toContainText('07:0');
  await expectAccessible(page);

  await page.mouse.move(320, 640);
  await page.mouse.down();
  await page.mouse.move(120, 640, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /^Lunch, 12:00/ })).toBeInViewport();
  await page.getByRole('button', { name: 'Today', exact: true }).click();
  await expect(trip).toBeInViewport();
});

test('holding empty time starts an event on that quarter hour', async ({ world }) => {
  const me = await world.organiser();
  const page = await world.open(me);
  await expect(shownText(page, 'Nothing planned.')).toBeVisible();
  await timeGrid(page).hover({ position: { x: 200, y: 9.6 * 72 } });
  await page.mouse.down();
  await expect(page.getByTestId('drag-ghost')).toContainText('09:30');
  await page.mouse.up();
  await page.getByLabel('Title').fill('Walk');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(async () => (await world.stored(me)).event)
    .toMatchObject([{ start: at('09:30'), end: at('10:30') }]);
});

test('a school run for two children is one block between its two trips', async ({ world }) => {
  const me = await world.organiser({ pro: true });
  const edits = ['Maya', 'Leo'].flatMap((name) => {
    const child = newChild(name);
    const school = {
      ...newEvent(child.id, 'School', '07:15', '09:00', { location: 'School', travelMin: 10 }),
      id: `school-${name}`,
    };
    const duty = {
      eventId: school.id,
      occurrenceKey: '*',
      kind: 'collect',
      cover: 'adult',
      memberId: me.memberId,
    } as const;
    return [child, school, newRow('duty', duty, `${school.id}|*|collect`)];
  });
  await world.save(me, edits);
  const page = await world.open(me);
  const timeline = timeGrid(page);
  const run = block(page, /^Collect Leo and Maya from School/);
  await expect(run).toBeVisible();
  const [there, duty, home] = await Promise.all(
    [
      timeline.getByRole('img', { name: 'leave 08:50 for School' }),
      run,
      timeline.getByRole('img', { name: 'leave 09:05 for home' }),
    ].map((part) => part.boundingBox()),
  );
  expect([there?.width, home?.width]).toEqual([duty?.width, duty?.width]);
  expect([there?.height, home?.height]).toEqual([12, 12]);

  await run.click();
  await page.getByRole('dialog').getByRole('button', { name: 'Collect Maya from School' }).click();
  await expect(page.getByRole('heading', { name: 'Collect Maya from School' })).toBeVisible();
});

test('coming back hours later shows the present again', async ({ world }) => {
  const me = await world.organiser();
  await world.save(me, [
    newEvent(me.memberId, 'Choir', '20:00', '21:00'),
    newRow('profile', { nudgeBreak: false }, me.memberId),
  ]);
  const page = await world.open(me);
  const choir = block(page, /^Choir/);
  await expect(choir).toBeAttached();
  await expect(choir).not.toBeInViewport();
  await world.skipTo('19:00');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(choir).toBeInViewport();
});

test('a day’s all-day events share one thumb-sized target, which reaches those that are not drawn', async ({
  world,
}) => {
  const me = await world.organiser();
  const allDay = (title: string, endDate: string) =>
    newRow('event', { memberId: me.memberId, title, startDate: '2027-03-02', endDate });
  await world.save(me, [
    allDay('Bin day', '2027-03-03'),
    allDay('Book day', '2027-03-03'),
    allDay('Visit', '2027-03-04'),
  ]);
  const page = await world.open(me, '/?date=2027-03-03');
  const visit = page.getByRole('button', { name: 'Visit, all day', exact: true });
  expect((await visit.boundingBox())?.height).toBeGreaterThanOrEqual(44);
  await visit.click();
  await expect(page.getByRole('heading', { name: 'Visit' })).toBeVisible();

  await page.goto('/week');
  await page.getByRole('button', { name: /all day, Tuesday/ }).click();
  const choices = page.getByRole('dialog').getByRole('button', { name: /day|Visit/ });
  await expect(choices).toHaveCount(3);
  await choices.filter({ hasText: 'Book day' }).click();
  await expect(page.getByRole('heading', { name: 'Book day' })).toBeVisible();
});

test('a tab is built before its first visit, and then opens at its hour with what has changed since', async ({
  world,
}) => {
  const me = await world.organiser();
  const page = await world.open(me);
  await expect(page.getByLabel('Next week')).toBeAttached();
  await expect(page.getByRole('button', { name: 'Next week' })).toHaveCount(0);
  await world.save(me, [newEvent(me.memberId, 'Choir', '18:00', '19:00')]);
  await expect(block(page, /^Choir/)).toBeAttached();
  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(block(page, /^Choir.*Tuesday/)).toBeInViewport();
});
