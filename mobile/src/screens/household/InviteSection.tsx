import type { Row } from '@family-calendar/shared/model';
import type { ReactElement } from 'react';
import { ActionButton, AppText, Banner } from '../../components';
import { InviteCard } from './InviteCard';
import { useInvites } from './useInvites';

/** The household's open invites or, given a child, the one for that profile. For organisers. */
export function InviteSection({ child }: { child?: Row<'member'> }): ReactElement {
  const { open, failed, reload, make, making, revoke } = useInvites();
  const shown = child ? open.filter(({ forMemberId }) => forMemberId === child.id) : open;
  return (
    <>
      {(!child || shown.length === 0) && (
        <ActionButton
          kind={child ? 'soft' : 'filled'}
          icon="person-add-outline"
          label={child ? 'Invite to take over this profile' : 'Invite an adult'}
          busy={making}
          onPress={() => make(child?.id ?? null)}
        />
      )}
      {failed && (
        <Banner
          tone="muted"
          message="Invites need a connection to the server."
          action={{ label: 'Try again', onPress: reload }}
        />
      )}
      {shown.map((invite) => (
        <InviteCard key={invite.id} invite={invite} onRevoke={() => revoke(invite.id)} />
      ))}
      {child && (
        <AppText variant="note" className="-mt-2 px-3.5">
          Whoever enters the code signs in as {child.displayName}, and becomes an adult here.
        </AppText>
      )}
    </>
  );
}
