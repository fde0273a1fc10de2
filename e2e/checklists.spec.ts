import { expect, expectAccessible, newRow, test } from './support';
import { press, shownText } from './support/controls';

test(
  'Check 09: saving “Year 4 school trip” attaches the school trip checklist',
  { tag: '@acceptance' },
  async ({ world }) => {
    const me = await world.organiser({ pro: true });
    const page = await world.open(me, '/templates');
    await press(page, 'New template');
    await page.getByLabel('Name').fill('school trip');
    await press(page, 'Save');
    await expect(shownText(page, 'Add at least one item.')).toBeVisible();
    await expectAccessible(page);
    await page.getByLabel('Items, one on each line').fill('Packed lunch\nRaincoat');
    await press(page, 'Save');
    await expect(shownText(page, '2 items · school trip')).toBeVisible();

    await page.goto('/event');
    await page.getByLabel('Title').fill('Year 4 school trip');
    await press(page, 'Save');
    await page
      .getByRole('button', { name: /Year 4 school trip/ })
      .last()
      .click();
    await expect(page.getByRole('checkbox', { name: 'Raincoat' })).not.toBeChecked();
    await page.getByRole('checkbox', { name: 'Packed lunch' }).click();
    await expect(shownText(page, 'Checklist · 1 of 2')).toBeVisible();
    await expect.poll(async () => (await world.stored(me)).tick?.map(({ done }) => done)).toEqual([true]);
  },
);

test('templates are ordered, edited and deleted', async ({ world }) => {
  const me = await world.organiser({ pro: true });
  await world.save(
    me,
    ['Swimming', 'PE'].map((name, order) => newRow('template', { name, order, items: ['Towel'] })),
  );
  const page = await world.open(me, '/templates');
  const stored = async () =>
    [...((await world.stored(me)).template ?? [])]
      .sort((a, b) => a.order - b.order)
      .map(({ name, keywords }) => [name, ...keywords]);
  await press(page, 'Move PE up');
  await expectAccessible(page);
  await press(page, /^PE/);
  await page.getByLabel('Keywords').fill('PE, games');
  await press(page, 'Save');
  await expect.poll(stored).toEqual([['PE', 'PE', 'games'], ['Swimming']]);

  await press(page, /^Swimming/);
  await press(page, 'Delete template');
  await press(page, 'Delete');
  await expect.poll(stored).toEqual([['PE', 'PE', 'games']]);
});
