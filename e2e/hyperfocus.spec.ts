import { MINUTE } from '@family-calendar/shared/time';
import { expect, newRow, test } from './support';
import { press } from './support/controls';

test(
  'Check 11: with a limit of 60, an hour of use brings one break prompt',
  { tag: '@acceptance' },
  async ({ world }) => {
    const me = await world.organiser();
    await world.save(me, [newRow('profile', { hyperfocusMin: 60 }, me.memberId)]);
    const page = await world.open(me);
    const prompt = page.getByRole('heading', { name: 'Time for a break?' });
    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
    await world.skip(59 * MINUTE);
    await expect(prompt).toBeHidden();
    await world.skip(MINUTE);
    await expect(prompt).toBeVisible();
    await press(page, 'OK');

    await world.skip(90 * MINUTE);
    await expect(prompt).toBeHidden();
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
    await world.skip(2 * MINUTE);
    await expect(prompt).toBeHidden();
  },
);
