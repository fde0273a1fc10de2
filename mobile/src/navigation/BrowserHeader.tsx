import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Box } from '../components';

const SIDE = 'min-w-16 flex-1 flex-row items-center';

/** Stands in for a phone's navigation bar. The navigator's own stand-in renders three times on each push. */
export function BrowserHeader({ options, back }: NativeStackHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const buttons = { canGoBack: back !== undefined };
  return (
    <Box
      className="bg-page"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <Box className="h-16 flex-row items-center">
        <Box className={SIDE}>{options.headerLeft?.(buttons)}</Box>
        <AppText role="heading" aria-level={1} variant="strong" fixed numberOfLines={1}>
          {options.title}
        </AppText>
        <Box className={`${SIDE} justify-end`}>{options.headerRight?.(buttons)}</Box>
      </Box>
    </Box>
  );
}
