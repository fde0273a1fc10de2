import { dateAt, zoneNamed } from '@family-calendar/shared/time';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  Banner,
  Box,
  IconDisc,
  Page,
  Panel,
  askToConfirm,
  showProblem,
  showToast,
} from '../../components';
import { useSession } from '../../hooks';
import { formatDay } from '../../lib/format';
import { deviceZone } from '../../platform/locale';
import { useLinkWhileSignedIn } from './LinkFollowUp';
import { sayWhoMadeAccount } from './signInLink';

const OUTCOMES = [
  { title: 'If it was you', text: 'Everything is as you left it.' },
  { title: 'If it was not', text: 'You start afresh, out of their sight.' },
];

/** Shows nothing of the household, since a stranger may have written it. */
export function AccountMakerScreen(): ReactElement | null {
  const { account, signOut } = useSession();
  const {
    mutate: answer,
    variables: madeByMe,
    isPending,
    error,
  } = useMutation({
    mutationFn: sayWhoMadeAccount,
    onSuccess: (stands) => stands || showToast('You had already answered, and that answer stands.'),
  });
  useLinkWhileSignedIn();
  if (!account?.makerUnknown) return null;

  const madeOn = formatDay(dateAt(zoneNamed(deviceZone()), account.makerUnknown.madeAt), 'withYear');
  const disown = (): void =>
    void askToConfirm({
      title: 'Start afresh?',
      message: 'You get a new, empty account. The old one and its own items cannot be opened again.',
      confirmLabel: 'Start afresh',
      destructive: true,
    }).then((agreed) => agreed && answer(false));

  return (
    <Page
      centred
      footer={
        <>
          {error && <Banner tone="danger" message={error.message} />}
          <ActionButton
            kind="soft"
            label="Yes, I made it"
            busy={isPending && madeByMe}
            disabled={isPending}
            onPress={() => answer(true)}
          />
          <ActionButton
            kind="soft"
            label="No, it was not me"
            busy={isPending && !madeByMe}
            disabled={isPending}
            onPress={disown}
          />
          <ActionButton
            compact
            kind="link"
            label="Sign out and decide later"
            className="-mb-2"
            onPress={() => void signOut().catch(showProblem)}
          />
        </>
      }
    >
      <Box className="items-center gap-2 pt-4">
        <IconDisc icon="shield-checkmark-outline" size={64} />
        <AppText role="heading" aria-level={1} variant="title" className="pt-2 text-center">
          Did you make this account?
        </AppText>
        <AppText variant="plain" tone="muted" className="text-center">
          Someone signed up as {account.email} with a password on {madeOn}. Other people can see its calendar.
        </AppText>
      </Box>
      <Panel className="gap-3">
        {OUTCOMES.map(({ title, text }) => (
          <Box key={title}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="plain" tone="muted">
              {text}
            </AppText>
          </Box>
        ))}
      </Panel>
    </Page>
  );
}
