import type * as Phone from './systemChrome';
import { PALETTES } from './tokens';

export const paintSystemChrome: typeof Phone.paintSystemChrome = (_choice, scheme) => {
  document.documentElement.style.colorScheme = scheme;
  document.documentElement.style.backgroundColor = PALETTES[scheme].page;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', PALETTES[scheme].page);
};
