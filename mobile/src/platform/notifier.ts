import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NoticePermission, Notifier } from './notifierPort';

const CHANNEL = 'nudges';

// In the foreground the app shows the nudge itself, so the system adds only the sound.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs the channel before it will ask for permission. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Nudges',
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: [0, 120],
    showBadge: false,
  });
}

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NoticePermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

export const notifier: Notifier = {
  async schedule(id, at, payload) {
    const { title, body, category, actions, data } = payload;
    await ensureChannel();
    if (actions.length > 0) {
      await Notifications.setNotificationCategoryAsync(
        category,
        // An app that has been closed hears of an action only if the action opens it.
        actions.map((action) => ({
          identifier: action.id,
          buttonTitle: action.label,
          options: { opensAppToForeground: true },
        })),
      );
    }
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        ...(actions.length > 0 && { categoryIdentifier: category }),
        data: { about: data, payload: JSON.stringify(payload) },
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await ensureChannel();
    return permissionOf(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  needsTapToAsk: false,

  async held() {
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    const delivered = await Notifications.getPresentedNotificationsAsync();
    const requests = [...delivered.map(({ request }) => request), ...pending];
    return new Map(requests.map(({ identifier, content }) => [identifier, String(content.data?.payload)]));
  },

  onResponse(listener) {
    const report = ({ actionIdentifier, notification }: Notifications.NotificationResponse): void => {
      // Left in place, it would be acted on again at the next launch.
      Notifications.clearLastNotificationResponse();
      listener({
        data: String(notification.request.content.data?.about),
        actionId: actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? null : actionIdentifier,
      });
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    const opening = Notifications.getLastNotificationResponse();
    if (opening) report(opening);
    return () => subscription.remove();
  },
};
