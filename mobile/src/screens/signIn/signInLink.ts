import { tokenInLink } from '@family-calendar/shared/protocol';
import { postLinkToken } from '../../api/account';
import { failedWith } from '../../api/callError';
import { createSlot } from '../../components/createSlot';
import { watchOpenedLinks } from '../../platform/openedLinks';
import { appStore } from '../../store/appStore';

/** The token of a link that was opened. It is spent only by a tap, which no mail scanner gives. */
export const openedToken = createSlot<string>();

/** Set once a link has signed someone in, until they have been offered a new password. */
export const passwordOffer = createSlot<{ email: string; passwordRemoved: boolean }>();

watchOpenedLinks((url) => {
  const token = tokenInLink(url);
  if (token) openedToken.set(token);
});

export async function signInWithToken(token: string): Promise<void> {
  try {
    const session = await postLinkToken(appStore.api, token);
    await appStore.adoptSession(session);
    openedToken.set(null);
    // A new account has no password to have forgotten.
    if (session.account.membership || session.passwordRemoved) {
      passwordOffer.set({ email: session.account.email, passwordRemoved: session.passwordRemoved ?? false });
    }
  } catch (error) {
    if (failedWith(error, 'linkNotValid')) openedToken.set(null);
    throw error;
  }
}
