import { useScheme } from './ThemeRoot';
import { tintOf, type Tint } from './tint';

export function useTint(colour: string): Tint {
  return tintOf(colour, useScheme());
}
