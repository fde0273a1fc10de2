import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView } from '../platform/keyboard';
import { Box } from './primitives';

/** Centres content on a tablet. Give it to a list's `contentContainerClassName`. */
export const PAGE_COLUMN = 'w-full max-w-2xl self-center';

const KEYBOARD_CLEARANCE = 72;

interface Props {
  children: ReactNode;
  /** False for a screen that holds its own list; it then has no padding. */
  scroll?: boolean;
  /** Stays in view below the content: the screen's main action. */
  footer?: ReactNode;
  /** Floats over the content, which gets room to scroll clear of it. */
  floating?: ReactNode;
  refresh?: { refreshing: boolean; onRefresh: () => void };
  /** The sign-in ground. */
  brand?: boolean;
  /** Centres short content vertically. */
  centred?: boolean;
}

/** A screen's frame: safe areas, keyboard, padding, and 16 points between its children. */
export function Page({
  children,
  scroll = true,
  footer,
  floating,
  refresh,
  brand,
  centred,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const hasHeader = Boolean(useContext(HeaderHeightContext));
  return (
    <Box
      className={`flex-1 ${brand ? 'bg-brand' : 'bg-page'}`}
      style={{ paddingTop: hasHeader ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {scroll ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refresh && <RefreshControl {...refresh} />}
          contentContainerStyle={{
            flexGrow: 1,
            paddingBottom: (floating ? 96 : 32) + (footer ? 0 : insets.bottom),
          }}
        >
          <Box className={`${PAGE_COLUMN} grow gap-4 px-4 pt-2 ${centred ? 'justify-center' : ''}`}>
            {children}
          </Box>
        </KeyboardAwareScrollView>
      ) : (
        <Box className="flex-1">{children}</Box>
      )}
      {footer ? (
        <Box
          className={`${PAGE_COLUMN} gap-2 px-4 pt-2`}
          style={{ paddingBottom: Math.max(insets.bottom, 16) }}
        >
          {footer}
        </Box>
      ) : null}
      {floating}
    </Box>
  );
}
