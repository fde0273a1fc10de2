import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '@family-calendar/shared/time';

export type TabParams = {
  Today: { date?: LocalDate } | undefined;
  Week: { date?: LocalDate } | undefined;
  Family: { date?: LocalDate } | undefined;
  Tasks: undefined;
};

declare global {
  /** Every stack route and its params. Each area adds its own in `screens/<area>/params.ts`. */
  interface AppRoutes {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
  }

  // React Navigation types useNavigation() through this namespace.
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes {}
  }
}

export type StackParams = { [Name in keyof AppRoutes]: AppRoutes[Name] };

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;
