import { MINUTE } from '@family-calendar/shared/time';
import { expect, newRow, test, type World } from './support';
import { press } from './support/controls';

/** One long jump of the clock would be a device asleep. */
async function keepUsing(world: World, minutes: number) {
  for (let left = minutes; left > 0; left -= 8) await world.skip(Math.min(left, 8) * MINUTE);
}

test(
  'Check 11: with a limit of 60, an hour of use brings one break prompt',
  { tag: '@acceptance' },
  async ({ world }) => {
    const me = await world.organiser();
    await world.save(me, [newRow('profile', { hyperfocusMin: 60 }, me.memberId)]);
    const page = await world.open(me);
    const prompt = page.getByRole('heading', { name: 'Time for a break?' });
    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
    await keepUsing(world, 59);
    await expect(prompt).toBeHidden();
    await world.skip(MINUTE);
    await expect(prompt).toBeVisible();
    await press(page, 'OK');

    await keepUsing(world, 63);
    await expect(prompt).toBeHidden();
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
    await world.skip(2 * MINUTE);
    await expect(prompt).toBeHidden();
  },
);
