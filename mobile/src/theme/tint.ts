import Color from 'color';
import { PALETTES, type Scheme } from './tokens';

/** The shades of one member's or calendar's colour. */
export interface Tint {
  /** Bars, dots and discs. */
  solid: string;
  /** Text and icons on `solid`. */
  onSolid: string;
  /** The ground of a block or a tag. */
  fill: string;
  /** The ground of a travel band. */
  faint: string;
  /** The bar of a travel band. */
  faintBar: string;
  /** Text in the same hue, legible on the page, a card, `fill` and `faint`. */
  text: string;
}

const TEXT_CONTRAST = 5.5;
const LEAST_CONTRAST = 4.5;
const known = new Map<string, Tint>();

function shadeUntilLegible(hue: Color, ground: Color, contrast: number): string {
  const step = ground.isDark() ? 2 : -2;
  let shade = hue;
  while (
    Color(shade.hex()).contrast(ground) < contrast &&
    shade.hex() !== (step > 0 ? '#FFFFFF' : '#000000')
  ) {
    shade = shade.lightness(shade.lightness() + step);
  }
  return shade.hex();
}

function deriveTint(colour: string, scheme: Scheme): Tint {
  const hue = Color(colour);
  const card = Color(PALETTES[scheme].card);
  const fill = Color(card.mix(hue, scheme === 'dark' ? 0.24 : 0.18).hex());
  const white = Color(PALETTES.light['on-accent']);
  return {
    solid: colour,
    onSolid: hue.contrast(white) >= LEAST_CONTRAST ? white.hex() : PALETTES.light.scrim,
    fill: fill.hex(),
    faint: card.mix(hue, 0.06).hex(),
    faintBar: card.mix(hue, 0.4).hex(),
    text: shadeUntilLegible(hue, fill, TEXT_CONTRAST),
  };
}

export function tintOf(colour: string, scheme: Scheme): Tint {
  const key = scheme + colour;
  const tint = known.get(key) ?? deriveTint(colour, scheme);
  known.set(key, tint);
  return tint;
}
