import type { InviteReply } from '@family-calendar/shared/protocol';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchInvites, postInvite, withdrawInvite } from '../../api/households';
import { showProblem, showToast } from '../../components';
import { useHousehold } from '../../hooks';
import { appStore } from '../../store/appStore';

interface Invites {
  open: InviteReply[];
  /** The list could not be read. */
  failed: boolean;
  reload: () => void;
  make: (forMemberId: string | null) => void;
  making: boolean;
  revoke: (inviteId: string) => void;
}

export function useInvites(): Invites {
  const { rows, me } = useHousehold();
  const cache = useQueryClient();
  const mine = { queryKey: ['invites', me.id] };
  // Joining uses a code up, and a change of role can make one lapse.
  const roster = rows.all('member').map(({ id, role }) => id + role);
  const list = useQuery({
    queryKey: [...mine.queryKey, roster.sort()],
    queryFn: () => fetchInvites(appStore.api),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  const afterwards = { onError: showProblem, onSettled: () => cache.invalidateQueries(mine) };
  const making = useMutation({
    async mutationFn(forMemberId: string | null) {
      // The child may have been added a moment ago.
      if (forMemberId !== null) await appStore.syncNow();
      return postInvite(appStore.api, forMemberId);
    },
    ...afterwards,
  });
  const revoking = useMutation({
    mutationFn: (inviteId: string) => withdrawInvite(appStore.api, inviteId),
    onSuccess: () => showToast('That code no longer works.'),
    ...afterwards,
  });
  return {
    open: list.data ?? [],
    failed: list.isError,
    reload: () => void list.refetch(),
    make: making.mutate,
    making: making.isPending,
    revoke: revoking.mutate,
  };
}
