import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import * as z from 'zod';
import { randomId } from '../ids';
import { secrets } from '../secrets';
import { serverAddress } from '../serverAddress';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

test('the session is kept where a locked phone can still read it', async () => {
  await secrets.write('text');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'text', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('ids are version 4 UUIDs', () => {
  expect(new Set(Array.from({ length: 100 }, () => z.uuidv4().parse(randomId()))).size).toBe(100);
});

test.each([
  [{ extra: { serverUrl: 'https://family.example/' }, hostUri: '192.0.2.1:8081' }, 'https://family.example'],
  [{ extra: { serverUrl: {} }, hostUri: '192.0.2.1:8081' }, 'http://192.0.2.1:3000'],
])('the server is the configured one, or else the computer that runs Expo', (config, address) => {
  Constants.expoConfig = config;
  expect(serverAddress()).toBe(address);
});
