import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** A small line above the title, such as the date. */
  overline?: string;
  /** Icon buttons, at the right. */
  children?: ReactNode;
}

/** The first line of a tab, which has no navigation bar. */
export function TabHeading({ title, overline, children }: Props): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center pl-4 pr-1.5 pt-1">
      <View className="flex-1">
        {overline ? (
          <AppText variant="small" tone="muted" fixed numberOfLines={1}>
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" aria-level={1} variant="title" fixed numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}
