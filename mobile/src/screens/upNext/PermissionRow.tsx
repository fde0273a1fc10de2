import { useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner, showProblem } from '../../components';
import { replanNudges } from '../../lib/nudges/nudger';
import { watchForeground } from '../../platform/foreground';
import { notifier } from '../../platform/notifier';
import type { NoticePermission } from '../../platform/notifierPort';

const IS_BROWSER = Platform.OS === 'web';
const REACH = IS_BROWSER ? 'while this tab is in the background' : 'when the app is closed';

const WORDS: Record<NoticePermission, string> = {
  granted: `Notifications are on. Nudges also reach you ${REACH}.`,
  askable: `Allow notifications, and nudges also reach you ${REACH}.`,
  denied: `Notifications are off, so nudges show only in the app.${IS_BROWSER ? ' You can allow them in this site’s settings.' : ''}`,
  unavailable: 'This browser has no notifications here, so nudges show only in the app.',
};

export function PermissionRow(): ReactElement | null {
  const [permission, setPermission] = useState<NoticePermission | null>(null);
  useEffect(() => watchForeground(() => void notifier.permission().then(setPermission, showProblem)), []);
  if (permission === null) return null;
  const ask = (): void =>
    void notifier.askPermission().then(setPermission).then(replanNudges).catch(showProblem);
  const openSettings = (): void => void Linking.openSettings().catch(showProblem);
  const actions: Partial<Record<NoticePermission, { label: string; onPress: () => void }>> = {
    askable: { label: 'Allow', onPress: ask },
    denied: IS_BROWSER ? undefined : { label: 'Open settings', onPress: openSettings },
  };
  return (
    <Banner
      tone={permission === 'granted' ? 'success' : 'accent'}
      message={WORDS[permission]}
      action={actions[permission]}
    />
  );
}
