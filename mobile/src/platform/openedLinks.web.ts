import type * as Phone from './openedLinks';

export const watchOpenedLinks: typeof Phone.watchOpenedLinks = (onLink) => {
  const takeLink = (url: string): void => {
    if (!url.includes('#')) return;
    // The fragment holds a secret, which should not stay in the address bar or the history.
    history.replaceState(history.state, '', location.pathname + location.search);
    onLink(url);
  };
  takeLink(location.href);
  addEventListener('hashchange', ({ newURL }) => takeLink(newURL));
};
