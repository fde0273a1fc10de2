import { askToConfirm, showProblem } from '../../components';
import { useSession, useSyncStatus } from '../../hooks';
import { formatCount } from '../../lib/format';

/** Signing out clears this device, so it asks first when the server lacks something. */
export function useSignOut(): () => void {
  const { signOut } = useSession();
  const { waiting, refused } = useSyncStatus();
  const unsent = waiting + refused.length;
  const confirmAndSignOut = async (): Promise<void> => {
    const agreed =
      unsent === 0 ||
      (await askToConfirm({
        title: `${formatCount(unsent, 'change is', 'changes are')} only on this device`,
        message: 'Signing out deletes what has not reached the server. Stay signed in to keep it.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (agreed) await signOut();
  };
  return () => void confirmAndSignOut().catch(showProblem);
}
