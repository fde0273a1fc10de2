import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AppText, Box, Icon, PAGE_COLUMN, Tappable, type IconName } from '../components';

const ICONS: Record<string, [idle: IconName, chosen: IconName]> = {
  Today: ['today-outline', 'today'],
  Week: ['calendar-outline', 'calendar'],
  Family: ['people-outline', 'people'],
  Tasks: ['checkmark-circle-outline', 'checkmark-circle'],
};

export function TabBar({ state, navigation, insets }: Omit<BottomTabBarProps, 'descriptors'>): ReactElement {
  return (
    <Box className="border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      <Box role="tablist" className={`${PAGE_COLUMN} flex-row`}>
        {state.routes.map(({ key, name, params }, index) => {
          const chosen = index === state.index;
          const tone = chosen ? 'accent' : 'muted';
          const icon = ICONS[name]?.[chosen ? 1 : 0];
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!chosen) navigation.navigate(name, params);
          };
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={chosen}
              onPress={open}
              className="h-[52px] flex-1 items-center justify-center gap-0.5 active:opacity-60"
            >
              {icon && <Icon name={icon} tone={tone} size={23} />}
              <AppText variant="tag" tone={tone} fixed>
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </Box>
    </Box>
  );
}
