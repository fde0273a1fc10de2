import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabParams } from '../screens/routeTypes';
import { BrowserTabs } from './BrowserTabs';
import { TAB_ROUTES } from './areas';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

function TabScene({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home bar.
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={aboveTabBar}>{children}</SafeAreaInsetsContext>;
}

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      layout={Platform.OS === 'web' ? (props) => <BrowserTabs {...props} /> : undefined}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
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
