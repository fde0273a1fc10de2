export {
  chooseAppearance,
  restoreAppearance,
  useAppearanceChoice,
  type AppearanceChoice,
} from './appearance';
export { ThemeRoot, ThemeScope, usePalette, useScheme } from './ThemeRoot';
export { tintOf, type Tint } from './tint';
export { THUMB, TYPE_SIZES, type ColourRole } from './tokens';
export { useCalmMotion } from './useCalmMotion';
export { useTint } from './useTint';
