import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { TabParams } from '../screens/routeTypes';
import { BrowserTabs } from './BrowserTabs';
import { TAB_ROUTES } from './areas';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      layout={Platform.OS === 'web' ? (props) => <BrowserTabs {...props} /> : undefined}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, lazy: false }}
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
