import Constants from 'expo-constants';

const USUAL_PORT = 3000;

/** The address that the app was built with or, in development, the computer that runs Expo. */
export function serverAddress(): string {
  const { extra, hostUri = 'localhost' } = Constants.expoConfig ?? {};
  const configured: unknown = extra?.serverUrl;
  return typeof configured === 'string'
    ? configured.replace(/\/+$/, '')
    : `http://${hostUri.replace(/:\d+$/, '')}:${USUAL_PORT}`;
}
