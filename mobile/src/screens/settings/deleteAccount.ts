import { eraseMyAccount } from '../../api/account';
import { askToConfirm } from '../../components';
import { appStore } from '../../store/appStore';

export async function confirmAndDeleteAccount(whatGoes: string): Promise<void> {
  const agreed = await askToConfirm({
    title: 'Delete your account?',
    message: `${whatGoes} This cannot be undone.`,
    confirmLabel: 'Delete account',
    destructive: true,
  });
  if (!agreed) return;
  await eraseMyAccount(appStore.api);
  await appStore.signOut();
}
