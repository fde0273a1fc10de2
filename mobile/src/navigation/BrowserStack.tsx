import { HeaderHeightContext } from '@react-navigation/elements';
import { NavigationProvider } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackNavigatorProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Box } from '../components';
import { BrowserScene } from './BrowserScene';

const BAR_HEIGHT = 64;
const SIDE = 'min-w-16 flex-1 flex-row items-center';

function NavigationBar({
  options,
  canGoBack,
}: {
  options: NativeStackNavigationOptions;
  canGoBack: boolean;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Box
      className="flex-row items-center"
      style={{
        height: insets.top + BAR_HEIGHT,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Box className={SIDE}>{options.headerLeft?.({ canGoBack })}</Box>
      <AppText role="heading" aria-level={1} variant="strong" fixed numberOfLines={1}>
        {options.title}
      </AppText>
      <Box className={`${SIDE} justify-end`}>{options.headerRight?.({ canGoBack })}</Box>
    </Box>
  );
}

/** Draws the stack in a browser, which has no native one. */
export const browserStack: NativeStackNavigatorProps['layout'] = ({ state, descriptors }) => (
  <Box className="isolate flex-1">
    {state.routes.map((route, index) => {
      const scene = descriptors[route.key];
      const hasBar = scene?.options.headerShown;
      return (
        <BrowserScene key={route.key} isShown={index === state.index}>
          {hasBar && (
            <NavigationProvider route={route} navigation={scene.navigation}>
              <NavigationBar options={scene.options} canGoBack={index > 0} />
            </NavigationProvider>
          )}
          <HeaderHeightContext value={hasBar ? BAR_HEIGHT : 0}>{scene?.render()}</HeaderHeightContext>
        </BrowserScene>
      );
    })}
  </Box>
);
