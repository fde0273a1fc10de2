import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { askToConfirm, showProblem, showToast } from '../../components';
import { useSession } from '../../hooks';
import { isBeingUsed, openedToken, passwordOffer, signInWithToken } from './signInLink';

/** Asks what to do with a link that is opened while someone is signed in. */
export function useLinkWhileSignedIn(): void {
  const token = openedToken.useContent();
  const { email } = useSession();
  useEffect(() => {
    if (!token || isBeingUsed(token)) return;
    openedToken.set(null);
    askToConfirm({
      title: 'Sign in with this link?',
      message: `You are signed in as ${email}. The link signs in whoever it was sent to.`,
      confirmLabel: 'Sign in',
    })
      .then((agreed) => (agreed ? signInWithToken(token) : undefined))
      .catch(showProblem);
  }, [token, email]);
}

export function LinkFollowUp(): null {
  const navigation = useNavigation();
  const offer = passwordOffer.useContent();
  const { email } = useSession();
  useLinkWhileSignedIn();
  useEffect(() => {
    if (offer?.email !== email) return;
    passwordOffer.set(null);
    const setPassword = (): void => navigation.navigate('Password');
    if (!offer.passwordRemoved) {
      showToast('Signed in.', { action: { label: 'Set a password', onPress: setPassword } });
      return;
    }
    void askToConfirm({
      title: 'Your address is confirmed',
      message:
        'To be sure that only you can get in, the earlier password was removed and other devices were signed out.',
      confirmLabel: 'Set a password',
      cancelLabel: 'Later',
    }).then((agreed) => agreed && setPassword());
  }, [offer, email, navigation]);
  return null;
}
