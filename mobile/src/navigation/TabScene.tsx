import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** By then the launch has painted and its first sync has usually landed. */
const PREPARE_AFTER_MS = 400;

/** A tab that is not in view is built in spare moments, so that the first tap on it is as quick as the next. */
export function TabScene({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home bar.
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  const isFocused = useIsFocused();
  const [isBuilt, setBuilt] = useState(isFocused);
  if (isFocused && !isBuilt) setBuilt(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setBuilt(true)), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isBuilt && <SafeAreaInsetsContext value={aboveTabBar}>{children}</SafeAreaInsetsContext>;
}
