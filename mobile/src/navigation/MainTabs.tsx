import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../components';
import type { TabParams } from '../screens/routeTypes';
import { TAB_ROUTES } from './areas';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

function TabScene({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home bar.
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  // A browser leaves the other tabs underneath, where the keyboard could still reach them.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  // Its own pointer-events stop the navigator's, which change with focus, from restyling the whole tab.
  return (
    <Box className={`flex-1 web:pointer-events-auto ${hidden ? 'web:[content-visibility:hidden]' : ''}`}>
      <SafeAreaInsetsContext value={aboveTabBar}>{children}</SafeAreaInsetsContext>
    </Box>
  );
}

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TAB_ROUTES.map(({ name, screen, pro }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={screen}
          layout={({ children }) => (
            <TabScene>
              <ScreenFrame pro={pro}>{children}</ScreenFrame>
            </TabScene>
          )}
        />
      ))}
    </Tabs.Navigator>
  );
}
