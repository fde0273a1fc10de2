import { tokenInLink } from '@family-calendar/shared/protocol';
import { postMakerAnswer } from '../../api/account';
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

let tokenInUse: string | null = null;

/** The signed-in screens appear before the token that led to them is cleared. */
export const isBeingUsed = (token: string): boolean => token === tokenInUse;

export async function signInWithToken(token: string): Promise<void> {
  tokenInUse = token;
  try {
    const { account, passwordRemoved = false } = await appStore.logInByLink(token);
    openedToken.set(null);
    // A new account has no password to have forgotten.
    if (!account.makerUnknown && (account.membership || passwordRemoved)) {
      passwordOffer.set({ email: account.email, passwordRemoved });
    }
  } catch (error) {
    if (failedWith(error, 'linkNotValid')) openedToken.set(null);
    throw error;
  } finally {
    tokenInUse = null;
  }
}

/** False if an earlier answer, whose reply was lost or went to another device, was the opposite and stands. */
export async function sayWhoMadeAccount(madeByMe: boolean): Promise<boolean> {
  const askedAbout = appStore.getState().account?.userId;
  const account = await postMakerAnswer(appStore.api, madeByMe);
  const wasKept = account.userId === askedAbout;
  if (wasKept) passwordOffer.set({ email: account.email, passwordRemoved: true });
  await appStore.adoptAccount(account);
  return wasKept === madeByMe;
}
