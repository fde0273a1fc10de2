import { at, expect, expectAccessible, newChild, newRow, test } from './support';
import { calendarFile, chooseFile, event } from './support/calendarFile';
import { press, shownText } from './support/controls';

const STANDUP = event(
  'a',
  'Café standup',
  'DTSTART;TZID=Romance Standard Time:20270302T100000',
  'DURATION:PT30M',
  'RRULE:FREQ=DAILY;COUNT=3',
);
const review = (time: string) => event('b', 'Review', `DTSTART:20270302T${time}00Z`, 'DURATION:PT1H');

const connected = (memberId: string, title: string, createdAt: number) =>
  newRow('calendar', {
    memberId,
    connectedBy: memberId,
    deviceId: 'phone',
    deviceCalendarId: title,
    origin: 'device',
    title,
    mode: 'blocking',
    createdAt,
  });

test('a file is connected as Busy only, and choosing it again refreshes it', async ({ world }) => {
  const me = await world.organiser();
  const partner = await world.adult(me);
  const page = await world.open(me, '/calendars');
  await press(page, 'Connect a calendar');
  await expect(page.getByRole('radio', { name: 'Busy only' })).toBeChecked();
  const lunch = event('c', 'Lunch', 'DTSTART:20270302T120000Z');
  const inUtf16 = Buffer.from(
    `\ufeff${calendarFile(STANDUP, review('1400'), lunch, event('d', 'Broken'))}`,
    'utf16le',
  );
  await chooseFile(page, 'Choose a calendar file', inUtf16);
  await expect(shownText(page, 'Broken: It has no start.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Connect');

  const titlesSeenBy = async (user: typeof me) =>
    ((await world.stored(user)).event ?? []).map(({ title }) => title).sort();
  await expect.poll(() => titlesSeenBy(me)).toEqual(['Café standup', 'Lunch', 'Review']);
  expect(await titlesSeenBy(partner)).toEqual(['Busy', 'Busy', 'Busy']);
  await expectAccessible(page);
  const storedReview = async () => (await world.stored(me)).event?.find(({ title }) => title === 'Review');
  const { id = '' } = (await storedReview()) ?? {};
  await world.save(me, [newRow('event', { drainScore: 3 }, id)]);

  await press(page, /Work.*Last synced today/);
  await chooseFile(page, 'Choose the file again', calendarFile(STANDUP, review('1500')));
  await expect.poll(storedReview).toMatchObject({ id, start: at('15:00'), drainScore: 3 });
  expect(await titlesSeenBy(me)).toEqual(['Café standup', 'Review']);
  await chooseFile(page, 'Choose the file again', calendarFile(STANDUP, review('1500')));
  await expect(shownText(page, 'Nothing has changed in Work')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/');
  await expect(page.getByRole('button', { name: /Café standup/ }).first()).toBeVisible();
});

test('a file that is no calendar, or another calendar, changes nothing', async ({ world }) => {
  const me = await world.organiser();
  const page = await world.open(me, '/connect-calendar');
  await chooseFile(page, 'Choose a calendar file', 'name,date\nSwim,2027-03-02');
  await expect(shownText(page, 'This file is not a calendar.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Connect', exact: true })).toBeDisabled();
  await chooseFile(page, 'Choose a calendar file', calendarFile(STANDUP));
  await press(page, 'Connect');
  await expect.poll(async () => (await world.stored(me)).occurrence?.length).toBe(3);
  const before = await world.stored(me);

  await page.goto(`/calendars/${before.calendar?.[0]?.id}`);
  await chooseFile(page, 'Choose the file again', '<html></html>');
  await expect(shownText(page, 'This file is not a calendar.')).toBeVisible();
  await chooseFile(page, 'Choose the file again', calendarFile(review('1400')));
  await press(page, 'Cancel');
  expect(await world.stored(me)).toEqual(before);
});

test('a calendar is assigned to a child, disconnected and brought back', async ({ world }) => {
  const me = await world.organiser();
  const [child, calendar] = [newChild('Mia'), connected(me.memberId, 'School', 1)];
  const trip = newRow('event', {
    memberId: me.memberId,
    calendarId: calendar.id,
    title: 'Trip',
    start: at('09:00'),
    end: at('10:00'),
  });
  await world.save(me, [child, calendar, trip]);
  const page = await world.open(me, `/calendars/${calendar.id}`);
  await press(page, /Whose events/);
  await page.getByRole('radio', { name: 'Mia’s' }).click();
  await expect(shownText(page, 'Every adult in the household sees their titles and places.')).toBeVisible();
  await press(page, 'Assign');
  await expect.poll(async () => (await world.stored(me)).calendar?.[0]?.memberId).toBe(child.id);

  const eventCount = async () => (await world.stored(me)).event?.length ?? 0;
  await press(page, 'Disconnect');
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect.poll(eventCount).toBe(0);
  await press(page, 'Undo');
  await expect.poll(eventCount).toBe(1);
});

test(
  'Check 05: a second calendar on the free plan shows the paywall and adds nothing',
  { tag: '@acceptance' },
  async ({ world }) => {
    const me = await world.organiser();
    await world.save(me, [connected(me.memberId, 'Work', 1)]);
    const page = await world.open(me, '/calendars');
    await press(page, 'Connect a calendar');
    await expect(page.getByRole('button', { name: /Start Pro/ })).toBeVisible();
    await expect(shownText(page, 'Choose a calendar file')).toBeHidden();
    expect((await world.stored(me)).calendar).toHaveLength(1);
  },
);
