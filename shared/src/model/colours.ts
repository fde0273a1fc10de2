/** In the order that new members get them, so that neighbours differ most. */
export const MEMBER_COLOURS = [
  { name: 'Blue', hex: '#1976D2' },
  { name: 'Orange', hex: '#F57C00' },
  { name: 'Green', hex: '#43A047' },
  { name: 'Pink', hex: '#C2185B' },
  { name: 'Purple', hex: '#8E24AA' },
  { name: 'Teal', hex: '#00897B' },
  { name: 'Yellow', hex: '#F9A825' },
  { name: 'Slate', hex: '#546E7A' },
  { name: 'Brown', hex: '#795548' },
  { name: 'Lime', hex: '#9E9D24' },
] as const;

/** The first of the colours that the fewest members have. */
export function leastUsedColour(inUse: readonly string[]): string {
  const uses = (hex: string): number => inUse.filter((colour) => colour === hex).length;
  return MEMBER_COLOURS.map(({ hex }): string => hex).reduce((best, hex) =>
    uses(hex) < uses(best) ? hex : best,
  );
}
