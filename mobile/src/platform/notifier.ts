import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NoticePayload, NoticePermission, Notifier } from './notifierPort';

const CHANNEL = 'nudges';
/** Android 13 grants USE_EXACT_ALARM for good. On these two the user can withdraw SCHEDULE_EXACT_ALARM. */
const ANDROID_12 = [31, 32];

const prepared = new Set<string>();

/** On Android the sound belongs to the channel, and the permission prompt needs one to exist. */
async function prepareChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Nudges',
    description: 'Get ready, time to leave and running late',
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: [0, 120],
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

async function prepare({ category, actions }: NoticePayload): Promise<void> {
  if (prepared.has(category)) return;
  await prepareChannel();
  // A closed app hears of an action only if the action opens it.
  const buttons = actions.map(({ id, label }) => ({
    identifier: id,
    buttonTitle: label,
    options: { opensAppToForeground: true },
  }));
  if (buttons.length > 0) await Notifications.setNotificationCategoryAsync(category, buttons);
  prepared.add(category);
}

function permissionFrom({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NoticePermission {
  if (granted) return 'granted';
  return canAskAgain ? 'notAsked' : 'denied';
}

export const notifier: Notifier = {
  async schedule(id, at, payload) {
    await prepare(payload);
    const { title, body, category, actions, data } = payload;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: true,
        ...(actions.length > 0 && { categoryIdentifier: category }),
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  permission: async () => permissionFrom(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await prepareChannel();
    return permissionFrom(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  async held() {
    const waiting = await Notifications.getAllScheduledNotificationsAsync();
    const showing = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request);
    return [...waiting, ...showing].map(({ identifier, content: { title, body } }) => ({
      id: identifier,
      title,
      body,
    }));
  },

  listen(listener) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    let lastHeard: string | undefined;
    // The response that opened the app can arrive both ways.
    const hear = (response: Notifications.NotificationResponse | null): void => {
      if (response === null) return;
      const {
        actionIdentifier: action,
        notification: { request },
      } = response;
      Notifications.clearLastNotificationResponse();
      if (lastHeard === request.identifier + action) return;
      lastHeard = request.identifier + action;
      const actionId = action === Notifications.DEFAULT_ACTION_IDENTIFIER ? null : action;
      listener({ id: request.identifier, actionId, data: request.content.data });
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    hear(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),

  get openAlarmSettings() {
    if (Platform.OS !== 'android' || !ANDROID_12.includes(Platform.Version)) return null;
    return () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  },
};
