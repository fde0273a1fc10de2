import { Linking } from 'react-native';

test('a phone takes the token from the link that launched it, and from later ones', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('familycalendar://sign-in#token=first_-1');
  const listen = jest.spyOn(Linking, 'addEventListener');
  const { openedToken } = require('../signInLink');
  await Promise.resolve();
  expect(openedToken.get()).toBe('first_-1');

  const [, open] = listen.mock.calls.at(-1);
  open({ url: 'familycalendar://week' });
  expect(openedToken.get()).toBe('first_-1');
  open({ url: 'familycalendar://sign-in#token=second' });
  expect(openedToken.get()).toBe('second');
});
