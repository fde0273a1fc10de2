import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BRAND = '#1A5AA6';
const APP_ID = process.env.APP_ID ?? 'org.example.familycalendar';

const config: ExpoConfig = {
  // The name on the home screen discloses no diagnosis.
  name: 'Family Calendar',
  slug: 'family-calendar',
  scheme: 'familycalendar',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Family Calendar connects to your family’s own server on this network.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
    // Without an exact-alarm permission Android delays "Time to leave". Android 13 and later grant
    // USE_EXACT_ALARM to calendars at install; Android 12 needs SCHEDULE_EXACT_ALARM.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: BRAND },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND }],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Family Calendar reads the calendars you choose, so it only offers times when you are free.',
        remindersPermission: false,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission:
          'Family Calendar listens while you hold the button, to turn your words into a task.',
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
  extra: { serverUrl: process.env.SERVER_URL },
};

export default config;
