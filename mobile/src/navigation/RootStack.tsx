import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigation,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { createElement, useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { IconButton } from '../components';
import type { StackParams } from '../screens/routeTypes';
import { TYPE_SIZES, useCalmMotion, usePalette, useScheme } from '../theme';
import { ADDRESSES } from './addresses';
import type { Stage } from './area';
import { BACKGROUNDS, STACK_ROUTES } from './areas';
import { browserStack } from './BrowserStack';
import { MainTabs } from './MainTabs';
import { ScreenFrame } from './ScreenFrame';

const Stack = createNativeStackNavigator<StackParams>();

function LeaveButton({ modal }: { modal?: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      kind="disc"
      icon={modal ? 'close' : 'chevron-back'}
      label={modal ? 'Close' : 'Back'}
      className="web:ml-2.5"
      onPress={() => navigation.goBack()}
    />
  );
}

function optionsOf({
  title,
  modal,
  headerless,
}: (typeof STACK_ROUTES)[number]): NativeStackNavigationOptions {
  const usesSystemBack = !modal && Platform.OS !== 'web';
  return {
    title,
    headerShown: !headerless,
    presentation: modal ? 'modal' : undefined,
    headerLeft: usesSystemBack ? undefined : ({ canGoBack }) => canGoBack && <LeaveButton modal={modal} />,
  };
}

function useNavigationTheme(): Theme {
  const palette = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return useMemo(() => {
    const { accent: primary, page, ink: text, line: border } = palette;
    return { ...base, colors: { ...base.colors, primary, background: page, card: page, text, border } };
  }, [base, palette]);
}

export function RootStack({ stage }: { stage: Stage }): ReactElement {
  const calm = useCalmMotion();
  const routes = STACK_ROUTES.filter(({ stages = ['ready'] }) => stages.includes(stage));
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={ADDRESSES}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Family Calendar` }}
    >
      <Stack.Navigator
        layout={Platform.OS === 'web' ? browserStack : undefined}
        screenOptions={{
          headerShadowVisible: false,
          headerTitleAlign: 'center',
          headerTitleStyle: { fontSize: TYPE_SIZES.base, fontWeight: '700' },
          headerBackButtonDisplayMode: 'minimal',
          headerBackButtonMenuEnabled: false,
          animation: calm ? 'none' : 'default',
        }}
      >
        {stage === 'ready' && (
          <Stack.Screen name="Tabs" component={MainTabs} options={{ headerShown: false }} />
        )}
        {routes.map((route) => (
          <Stack.Screen
            key={route.name}
            name={route.name}
            getComponent={route.screen}
            options={optionsOf(route)}
            layout={({ children }) => <ScreenFrame pro={route.pro}>{children}</ScreenFrame>}
          />
        ))}
      </Stack.Navigator>
      {stage === 'ready' && BACKGROUNDS.map((background, key) => createElement(background(), { key }))}
    </NavigationContainer>
  );
}
