import Color from 'color';
import { vars } from 'nativewind';
import { createContext, useContext, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { useAppearanceChoice } from './appearance';
import { paintSystemChrome } from './systemChrome';
import { PALETTES, type Palette, type Scheme } from './tokens';

const SchemeContext = createContext<Scheme>('light');

function asVariables(palette: Palette): ReturnType<typeof vars> {
  const channels = Object.entries(palette).map(([role, hex]) => [
    `--${role}`,
    Color(hex).rgb().array().join(' '),
  ]);
  return vars(Object.fromEntries(channels));
}

const VARIABLES = { light: asVariables(PALETTES.light), dark: asVariables(PALETTES.dark) };

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** Raw colours, for the props that take no class. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** Gives the colour classes their values. A Modal needs its own: a browser draws it outside the root. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}

export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  const choice = useAppearanceChoice();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  useLayoutEffect(() => paintSystemChrome(choice, scheme), [choice, scheme]);
  return (
    <SchemeContext value={scheme}>
      <ThemeScope>{children}</ThemeScope>
    </SchemeContext>
  );
}
