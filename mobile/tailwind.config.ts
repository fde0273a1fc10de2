import nativeWindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { PALETTES, TYPE_SIZES } from './src/theme/tokens';

const colours = Object.keys(PALETTES.light).map((role) => [role, `rgb(var(--${role}) / <alpha-value>)`]);
const sizes = Object.entries(TYPE_SIZES).map(([name, size]) => [name, `${size}px`]);

export default {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/__tests__/**'],
  presets: [nativeWindPreset],
  darkMode: 'class',
  // Otherwise every element is given some fifty variables, and styling it takes four times as long.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    // Replaced, not extended: a colour or size outside the theme has no class.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colours),
      // Tailwind's reset paints placeholders in this one, over the colour that a field asks for.
      gray: { 400: 'var(--placeholderTextColor)' },
    },
    fontSize: Object.fromEntries(sizes),
  },
} satisfies Config;
