import type { BottomTabNavigatorProps } from '@react-navigation/bottom-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../components';
import { BrowserScene } from './BrowserScene';
import { TabBar } from './TabBar';

type Props = ComponentProps<NonNullable<BottomTabNavigatorProps['layout']>>;

/** Draws the tabs in a browser. */
export function BrowserTabs({ state, descriptors, navigation }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Box className="isolate flex-1">
        {state.routes.map(({ key }, index) => (
          <BrowserScene key={key} isShown={index === state.index}>
            {descriptors[key]?.render()}
          </BrowserScene>
        ))}
      </Box>
      <TabBar
        state={state}
        navigation={navigation as ComponentProps<typeof TabBar>['navigation']}
        insets={insets}
      />
    </>
  );
}
