import { useEffect, useState } from 'react';
import { showProblem } from '../../components';
import { replanNudges } from '../../lib/nudges/liveNudges';
import { watchForeground } from '../../platform/foreground';
import { notifier } from '../../platform/notifier';
import type { NoticePermission } from '../../platform/notifierPort';

const askers = new Set<(permission: NoticePermission) => void>();

export function askForNotices(): void {
  notifier.askPermission().then((permission) => {
    askers.forEach((tell) => tell(permission));
    replanNudges();
  }, showProblem);
}

/** Null until it has been read. It is read again on each return from the system's settings. */
export function useNoticePermission(): NoticePermission | null {
  const [permission, setPermission] = useState<NoticePermission | null>(null);
  useEffect(() => {
    askers.add(setPermission);
    const stop = watchForeground((isInFront) => {
      if (isInFront) notifier.permission().then(setPermission, console.warn);
    });
    return () => {
      askers.delete(setPermission);
      stop();
    };
  }, []);
  return permission;
}
