import type { ReactElement } from 'react';
import { Banner, ItemRow, RowGroup, showProblem } from '../../components';
import { notifier } from '../../platform/notifier';
import { askForNotices, useNoticePermission } from './useNoticePermission';

const IN_APP = 'Nudges still show while the app is open.';

export function PermissionRows(): ReactElement | null {
  const permission = useNoticePermission();
  const { openSettings, openAlarmSettings } = notifier;
  switch (permission) {
    case null:
      return null;
    case 'notAsked':
      return (
        <Banner
          icon="notifications-outline"
          title="Notifications are not on yet"
          message={IN_APP}
          action={{ label: 'Turn on', onPress: askForNotices }}
        />
      );
    case 'unavailable':
      return <Banner tone="muted" title="This browser can’t show notifications here" message={IN_APP} />;
    case 'denied':
      return (
        <Banner
          tone="muted"
          icon="notifications-off-outline"
          title="Notifications are off"
          message={openSettings ? IN_APP : `${IN_APP} You can allow notifications in this site’s settings.`}
          action={
            openSettings
              ? { label: 'Open settings', onPress: () => void openSettings().catch(showProblem) }
              : undefined
          }
        />
      );
    case 'granted':
      return (
        <RowGroup note={openSettings ? undefined : 'In a browser they come while a tab is open.'}>
          <ItemRow icon="notifications-outline" title="Notifications" value="On" />
          {openAlarmSettings && (
            <ItemRow
              icon="alarm-outline"
              title="Alarms and reminders"
              subtitle="Keep this allowed, or Android may deliver a nudge late."
              onPress={() => void openAlarmSettings().catch(showProblem)}
            />
          )}
        </RowGroup>
      );
  }
}
