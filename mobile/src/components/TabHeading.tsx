import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** Icon buttons, at the right. */
  children?: ReactNode;
}

/** The first line of a tab, which has no navigation bar. */
export function TabHeading({ title, children }: Props): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center pl-4 pr-1.5 pt-1">
      <AppText role="heading" aria-level={1} variant="title" fixed numberOfLines={1} className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
