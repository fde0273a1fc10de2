import type { Page } from '@playwright/test';
import { at, expect, expectAccessible, newEvent, newRow, newTask, test } from './support';
import { field, press, shownText } from './support/controls';
import { block } from './support/timeline';

const HOUR = 3_600_000;
const cards = (page: Page) => page.getByRole('button', { name: /^Accept .*\d\d:\d\d/ });
const DAYS: Record<string, string> = { Today: '2027-03-02', Tomorrow: '2027-03-03', Thursday: '2027-03-04' };

/** The times on the cards, which must lie before Friday. */
async function offered(page: Page) {
  await cards(page).first().waitFor();
  const labels = await cards(page).evaluateAll((all) =>
    all.map((card) => card.getAttribute('aria-label') ?? ''),
  );
  return labels.map((label) => {
    const [, day = '', from = '', to = ''] = /^Accept (\w+), (\S+) – (\S+)\./.exec(label) ?? [];
    expect(Object.keys(DAYS), label).toContain(day);
    return { day, from, to, start: at(`${DAYS[day]}T${from}`), end: at(`${DAYS[day]}T${to}`) };
  });
}

const onTimeline = (page: Page, title: string) => block(page, new RegExp(`^${title}, `));

function blockFor(task: { id: string }, memberId: string, start: string, end: string) {
  return newRow('block', {
    taskId: task.id,
    memberId,
    start: at(start),
    end: at(end),
    acceptedAt: at('05:00'),
  });
}

test(
  'Check 06: a high-energy task due Friday gets slots an hour apart, one in the peak',
  { tag: '@acceptance' },
  async ({ world }) => {
    const me = await world.organiser({ pro: true });
    await world.save(me, [
      newTask(me.memberId, 'Write the report', { estimateMin: 60, energy: 'high' }),
      newEvent(me.memberId, 'Dentist', '11:15', '12:00', { location: 'High Street' }),
    ]);
    const page = await world.open(me);
    await press(page, 'Suggest slots');

    const slots = await offered(page);
    expect([2, 3]).toContain(slots.length);
    for (const slot of slots) {
      expect(slot.end - slot.start).toBe(HOUR);
      for (const other of slots)
        if (other.start > slot.start) expect(other.start - slot.end).toBeGreaterThanOrEqual(HOUR);
    }
    expect(slots.some(({ from, to }) => from >= '09:00' && to <= '12:00')).toBe(true);
    await expect(cards(page).first()).toContainText(
      'Your peak hours, and done 1 h before you leave for Dentist.',
    );
    await expectAccessible(page);
  },
);

test(
  'Check 07: no errand is offered after noon on a drained day',
  { tag: '@acceptance' },
  async ({ world }) => {
    const me = await world.organiser({ pro: true });
    await world.save(me, [
      newEvent(me.memberId, 'Work', '08:00', '11:00', { drainScore: 0 }),
      newEvent(me.memberId, 'Parents’ evening', '18:00', '20:00', { drainScore: 3 }),
    ]);
    const page = await world.open(me, '/suggest');
    await field(page, 'What needs doing?').fill('buy a birthday card by Thursday');
    await expect(page.getByRole('button', { name: /^Errand/ })).toBeVisible();
    const slots = await offered(page);
    expect(slots).toHaveLength(3);
    expect(slots.filter(({ day, to }) => day === 'Today' && to > '12:00')).toEqual([]);

    // With only the drained day left, the free afternoon is still not offered.
    await field(page, 'What needs doing?').fill('buy a birthday card by tomorrow');
    await expect(cards(page)).toHaveCount(1);
    expect(await offered(page)).toMatchObject([{ day: 'Today', from: '11:15', to: '11:45' }]);

    await press(page, 'Why not then?');
    await page.getByRole('switch', { name: 'Any time that day' }).click();
    await field(page, 'Starts').fill('16:00');
    await expect(shownText(page, 'That is a drained day, so errands end by 12:00.')).toBeVisible();
    await field(page, 'Starts').fill('09:00');
    await expect(shownText(page, 'You have Work then, 08:00–11:00.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Use this time' })).toBeDisabled();
    await expectAccessible(page);
  },
);

test('from Today one sentence and three taps schedule a task, and two taps repair its miss', async ({
  world,
}) => {
  const me = await world.organiser({ pro: true });
  await world.save(me, [newTask(me.memberId, 'Something else')]);
  const page = await world.open(me);
  await press(page, 'Suggest slots');
  await field(page, 'What needs doing?').click();
  await page.keyboard.insertText('call the dentist by Friday, 20 minutes');
  for (const name of ['Due Friday. Change', '20 min. Change', 'Medium energy, by default. Change']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await cards(page).first().click();
  await expect(onTimeline(page, 'Call the dentist')).toHaveAccessibleName(/08:00 – 08:20/);
  const states = async () => (await world.stored(me)).proposal?.map(({ state }) => state).sort();
  await expect.poll(states).toEqual(['accepted', 'offered', 'offered']);

  await world.skipTo('08:32');
  await press(page, 'Still to do? Call the dentist');
  await expectAccessible(page);
  await press(page, /^New time/);
  await expect(onTimeline(page, 'Call the dentist')).toHaveAccessibleName(/08:40 – 09:00/);
  await expect(page.getByRole('button', { name: /^Still to do/ })).toBeHidden();
});

test('chips correct a reading, and None fit adds conditions that stay visible and can be removed', async ({
  world,
}) => {
  const page = await world.open(await world.organiser({ pro: true }), '/suggest');
  await field(page, 'What needs doing?').fill('do the tax form by Friday');
  await press(page, '30 min, by default. Change');
  await page.getByRole('radio', { name: '60 min' }).click();
  await press(page, 'Done');
  await expect(page.getByRole('button', { name: '1 h. Change' })).toBeVisible();
  await expect(cards(page).first()).toContainText('08:00 – 09:00');
  const first = await offered(page);

  await press(page, 'None fit');
  await press(page, 'Afternoons');
  await expect(page.getByRole('button', { name: 'Remove: Afternoons only' })).toBeVisible();
  await press(page, 'None fit');
  await field(page, 'Or in your own words').fill('purple');
  await press(page, 'Show other times');
  await expect(shownText(page, /^Try a day, a time or a length/)).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Or in your own words').fill('not Wednesday');
  await press(page, 'Show other times');
  await expect(page.getByRole('button', { name: /^Remove: Not (Wednesday|tomorrow)/ })).toBeVisible();
  for (const { day, from, to } of await offered(page))
    expect([day === 'Tomorrow', from >= '12:00', to <= '17:00']).toEqual([false, true, true]);

  await press(page, 'Remove: Afternoons only');
  await expect(page.getByRole('button', { name: 'Remove: Afternoons only' })).toBeHidden();
  for (const slot of await offered(page))
    expect(first.filter(({ start, end }) => start < slot.end && slot.start < end)).toEqual([]);
});

test('a useful no names the cause, its offer gives slots, and a stale card is replaced', async ({
  world,
}) => {
  const me = await world.organiser({ pro: true });
  await world.save(me, [newEvent(me.memberId, 'Work', '09:00', '19:00')]);
  const page = await world.open(me, '/suggest');
  await field(page, 'What needs doing?').fill('paint the gate by tomorrow, 10 hours');
  await expect(page.getByRole('alert')).toContainText(/480|8 hours/);
  await field(page, 'What needs doing?').fill('paint the gate by tomorrow, an hour');
  await expect(shownText(page, /^Your longest gap is 45 min/)).toBeVisible();
  await expectAccessible(page);
  await press(page, /^Make it due Thursday/);
  await expect(cards(page).first()).toContainText('Tomorrow');

  const [best] = await offered(page);
  await world.save(me, [newEvent(me.memberId, 'Early call', '2027-03-03T08:00', '2027-03-03T08:30')]);
  await press(page, 'Why not then?');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(shownText(page, 'There is room, 08:45–09:45.')).toBeVisible();
  await press(page, 'Close');
  await cards(page).first().click();
  await expect(shownText(page, /^That time is no longer free/)).toBeVisible();
  expect((await offered(page)).map(({ start }) => start)).not.toContain(best?.start);
  expect((await world.stored(me)).block ?? []).toEqual([]);
});

test('several lines are planned with one preview, one accept and one undo', async ({ world }) => {
  const me = await world.organiser({ pro: true });
  await world.save(me, [newTask(me.memberId, 'Renew the permit', { deadline: '2027-03-01' })]);
  const page = await world.open(me, '/suggest');
  await field(page, 'What needs doing?').fill(
    'water the plants\nfile the receipts by Thursday, an hour, high energy\nring the bank',
  );
  await press(page, 'Add and plan 3 tasks');
  await expect(page.getByRole('heading', { name: 'A time for 3 tasks' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Renew the permit.*Needs a new date/ })).toBeVisible();
  await expectAccessible(page);

  const blockCount = async () => (await world.stored(me)).block?.length ?? 0;
  await press(page, 'Accept plan');
  await expect(onTimeline(page, 'File the receipts')).toHaveAccessibleName(/09:00 – 10:00/);
  await expect.poll(blockCount).toBe(3);
  await press(page, 'Undo');
  await expect.poll(blockCount).toBe(0);
  expect((await world.stored(me)).task).toHaveLength(4);
});

test('repairs come one at a time: done, smaller after an event lands on it, and let go', async ({
  world,
}) => {
  const me = await world.organiser({ pro: true });
  const [bins, shed, letter] = ['Bins', 'Shed', 'Letter'].map((title) =>
    newTask(me.memberId, title, { estimateMin: 60 }),
  );
  if (!bins || !shed || !letter) throw new Error('Three tasks are needed.');
  await world.save(me, [
    ...[bins, shed, letter],
    blockFor(bins, me.memberId, '05:00', '06:00'),
    blockFor(letter, me.memberId, '06:00', '07:00'),
    blockFor(shed, me.memberId, '10:00', '11:00'),
  ]);
  const page = await world.open(me);
  await press(page, 'Still to do? Bins');
  await press(page, 'Done');
  await press(page, 'Still to do? Letter');
  await press(page, /^Let it go/);

  await world.save(me, [newEvent(me.memberId, 'Boiler service', '10:30', '11:30')]);
  await press(page, 'Needs a new time Shed');
  await expect(shownText(page, /You have Boiler service then/)).toBeVisible();
  await press(page, /^Make it smaller/);
  await expect(onTimeline(page, 'Shed')).toHaveAccessibleName(/08:00 – 08:30/);
  const tasks = async () =>
    (await world.stored(me)).task
      ?.map(({ title, doneAt, estimateMin }) => [title, doneAt !== null, estimateMin])
      .sort();
  await expect.poll(tasks).toEqual([
    ['Bins', true, 60],
    ['Shed', false, 30],
  ]);
});

test('undoing an accepted time keeps the task that was typed', async ({ world }) => {
  const page = await world.open(await world.organiser({ pro: true }), '/suggest');
  await field(page, 'What needs doing?').fill('ring the school at 3');
  await press(page, /^Accept Today, 15:00 – 15:30. The time you asked for/);
  await press(page, 'Undo');
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await expect(page.getByRole('button', { name: 'Suggest slots for Ring the school' })).toBeVisible();
});

test('a slot accepted offline that clashes on reconnect comes back for repair', async ({ world }) => {
  const me = await world.organiser({ pro: true });
  const page = await world.open(me);
  await press(page, 'Suggest slots');
  await page.context().setOffline(true);
  await field(page, 'What needs doing?').fill('ring the bank by Friday');
  await cards(page).first().click();
  await expect(onTimeline(page, 'Ring the bank')).toHaveAccessibleName(/08:00 – 08:30/);

  await world.save(me, [newEvent(me.memberId, 'Early meeting', '08:00', '09:00')]);
  await page.context().setOffline(false);
  await press(page, 'That time was taken Ring the bank');
  await press(page, /^New time/);
  await expect
    .poll(async () => (await world.stored(me)).block?.map(({ start }) => start))
    .toEqual([at('09:15')]);
  await expect(page.getByRole('button', { name: /to review|^That time was taken/ })).toBeHidden();
});
