import Color from 'color';
import { MEMBER_COLOURS } from '@family-calendar/shared/model';
import { tintOf } from '../tint';
import { PALETTES } from '../tokens';

const contrast = (a, b) => Color(a).contrast(Color(b));

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  const palette = PALETTES[scheme];

  test('every text colour keeps 4.5:1 on every ground it is used on', () => {
    const pairs = [
      ...['ink', 'muted', 'accent', 'danger', 'success', 'warning'].flatMap((text) =>
        [
          'page',
          'card',
          'floating',
          'well',
          'accent-soft',
          'danger-soft',
          'success-soft',
          'warning-soft',
        ].map((ground) => [text, ground]),
      ),
      ['on-accent', 'accent'],
      ['on-brand', 'brand'],
      ['on-brand', 'brand-deep'],
    ];
    expect(pairs.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual([]);
  });

  test.each([...MEMBER_COLOURS.map(({ hex }) => hex), '#FFFFFF', '#000000', '#FFFF00'])(
    '%s gives legible text',
    (hex) => {
      const tint = tintOf(hex, scheme);
      for (const ground of [tint.fill, tint.faint, palette.page, palette.card]) {
        expect(contrast(tint.text, ground)).toBeGreaterThanOrEqual(4.5);
      }
      expect(contrast(tint.onSolid, tint.solid)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
