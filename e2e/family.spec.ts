import type { Page } from '@playwright/test';
import { EVERY_DATE, checklistItemIdOf, dutyIdOf } from '@family-calendar/shared/model';
import { at, expect, expectAccessible, newChild, newEvent, newRow, newTask, test } from './support';
import { shownText } from './support/controls';

const rowOf = (page: Page, name: string) => page.getByTestId('family-rows').getByRole('group', { name });

function newDuty(eventId: string, kind: 'take' | 'collect', memberId: string) {
  const fields = { eventId, occurrenceKey: EVERY_DATE, kind, cover: 'adult', memberId } as const;
  return newRow('duty', fields, dutyIdOf(eventId, EVERY_DATE, kind));
}

test('without Pro the tab is the paywall, and with it a household of one is asked to add someone', async ({
  world,
}) => {
  const page = await world.open(await world.organiser());
  await page.getByRole('tab', { name: 'Family' }).click();
  await expect(page.getByRole('button', { name: 'Start Pro' })).toBeVisible();
  await expect(page.getByTestId('family-rows')).toHaveCount(0);

  await page.getByRole('button', { name: 'Start Pro' }).click();
  await expect(rowOf(page, 'Alex')).toContainText('Nothing planned');
  await page.getByRole('button', { name: 'Add someone' }).click();
  await expect(page.getByRole('button', { name: 'Add a child' })).toBeVisible();
});

test('each row says where its member is, keeps private items private, and stays live', async ({ world }) => {
  const alex = await world.organiser({ pro: true });
  const sam = await world.adult(alex);
  const maya = newChild('Maya');
  const school = newEvent(maya.id, 'School', '06:45', '15:15', { location: 'School' });
  await world.save(alex, [
    maya,
    school,
    newDuty(school.id, 'collect', alex.memberId),
    newEvent(alex.memberId, 'Therapy', '10:00', '13:00', { private: true, location: 'Clinic' }),
    newEvent(alex.memberId, 'Quick call', '2027-03-03T09:00', '2027-03-03T09:05'),
    newRow('calendar', {
      memberId: alex.memberId,
      connectedBy: alex.memberId,
      deviceId: 'phone',
      deviceCalendarId: '1',
      origin: 'device',
      title: 'Work',
      mode: 'blocking',
      createdAt: at('2027-02-01T06:00'),
      lastSyncAt: at('2027-02-26T06:00'),
    }),
  ]);
  const page = await world.open(sam, '/family');
  const [alexRow, mayaRow] = [rowOf(page, 'Alex'), rowOf(page, 'Maya')];
  await expect(mayaRow).toContainText('At School until 15:15');
  await expect(mayaRow).toContainText('Alex collects');
  await expect(alexRow).toContainText('Organiser');
  await expect(alexRow).toContainText(/Calendars last synced Fri,? 26 Feb/);
  await expect(alexRow.getByRole('button', { name: /^Busy, 10:00 – 13:00/ })).toBeVisible();
  await expect(page.getByTestId('family-rows').getByTestId('now-line')).toHaveCount(3);

  for (const row of [alexRow, mayaRow]) await row.getByRole('button', { expanded: false }).click();
  await expect(alexRow.getByRole('button', { name: /^Collect Maya from School.*Leave 15:00/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveText(['Edit Maya']);
  expect(await page.content()).not.toMatch(/Therapy|Clinic/);
  await expectAccessible(page);

  await world.save(alex, [newEvent(alex.memberId, 'Run', '07:00', '07:45')]);
  await expect(alexRow).toContainText('Run until 07:45');

  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(page.getByTestId('family-rows').getByTestId('now-line')).toHaveCount(0);
  await alexRow.getByRole('button', { name: /^Quick call, 09:00/ }).click();
  await expect(page.getByRole('heading', { name: 'Quick call' })).toBeVisible();
});

test('from the evening, Today says when to leave tomorrow, who takes whom and what to pack', async ({
  world,
}) => {
  const alex = await world.organiser({ pro: true });
  const maya = newChild('Maya');
  const swimming = newEvent(maya.id, 'Swimming', '2027-03-03T09:00', '2027-03-03T10:00', {
    location: 'Pool',
  });
  await world.save(alex, [
    maya,
    swimming,
    newDuty(swimming.id, 'take', alex.memberId),
    newRow(
      'checklistItem',
      { eventId: swimming.id, text: 'Towel', order: 0 },
      checklistItemIdOf(swimming.id, 0),
    ),
  ]);
  const bins = newTask(alex.memberId, 'Put the bins out');
  const block = { taskId: bins.id, memberId: alex.memberId, start: at('09:00'), end: at('09:30') };
  await world.save(alex, [
    bins,
    newRow('block', { ...block, acceptedAt: at('07:00') }, `${bins.id}:${alex.memberId}`),
    newEvent(maya.id, 'Scouts', '18:30', '20:00', { location: 'Hall' }),
  ]);
  await world.skipTo('19:00');
  const page = await world.open(alex, '/', { viewport: { width: 360, height: 640 } });
  for (const notice of [
    'Nobody yet to collect Maya from Scouts · Today, 20:00',
    'Still to do? Put the bins out',
    'Tomorrow: leave at 08:40 · 1 outing to cover · 1 to pack',
  ])
    await expect(shownText(page, notice)).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'See plan' }).click();
  await expect(shownText(page, '09:00 – 10:00 · You take · Nobody collecting yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Towel' }).click();
  await expect.poll(async () => (await world.stored(alex)).tick?.map(({ done }) => done)).toEqual([true]);
  await page.getByRole('button', { name: /Nobody collecting yet/ }).click();
  await page.getByRole('button', { name: /^I’ll do it/ }).click();
  await expect(shownText(page, '09:00 – 10:00 · You take')).not.toContainText('Nobody');

  await page.getByRole('button', { name: 'See everyone’s day' }).click();
  await expect(rowOf(page, 'Maya')).toContainText('09:00 Swimming');
});
