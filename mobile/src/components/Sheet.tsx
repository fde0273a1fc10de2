import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Modal, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '../platform/keyboard';
import { ThemeScope, useCalmMotion } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PAGE_COLUMN } from './Page';
import { Box, Tappable } from './primitives';

const RISE_MS = 260;
const RISE_DISTANCE = 240;

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function OpenSheet({ title, onClose, children }: Omit<Props, 'open'>): ReactElement {
  const insets = useSafeAreaInsets();
  const calm = useCalmMotion();
  const [drop] = useState(() => new Animated.Value(RISE_DISTANCE));
  useEffect(() => {
    const motion = { duration: calm ? 0 : RISE_MS, easing: Easing.out(Easing.cubic) };
    Animated.timing(drop, { toValue: 0, ...motion, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [calm, drop]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: 'flex-end' }}>
          <Tappable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim/60" />
          <Animated.View style={{ maxHeight: '85%', transform: [{ translateY: drop }] }}>
            <Box className={`${PAGE_COLUMN} shrink rounded-t-2xl border border-b-0 border-line bg-page`}>
              <Box className="flex-row items-center gap-2 pb-1 pl-4 pr-2.5 pt-2.5">
                <AppText role="heading" aria-level={2} variant="heading" numberOfLines={3} className="flex-1">
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" kind="disc" onPress={onClose} />
              </Box>
              <ScrollView keyboardShouldPersistTaps="handled">
                <Box className="gap-4 px-4 pt-1" style={{ paddingBottom: 16 + insets.bottom }}>
                  {children}
                </Box>
              </ScrollView>
            </Box>
          </Animated.View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

/** A bottom sheet for a picker or a short list of actions. Its children mount only while it is open. */
export function Sheet({ open, ...rest }: Props): ReactElement | null {
  return open ? <OpenSheet {...rest} /> : null;
}
