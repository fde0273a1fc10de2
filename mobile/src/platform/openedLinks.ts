import { Linking } from 'react-native';

/** Reports the link that launched the app, and each one that opens it later. */
export function watchOpenedLinks(onLink: (url: string) => void): void {
  void Linking.getInitialURL().then((url) => url && onLink(url));
  Linking.addEventListener('url', ({ url }) => onLink(url));
}
