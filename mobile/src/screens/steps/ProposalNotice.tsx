import type { SubtasksReply } from '@family-calendar/shared/protocol';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { failedWith, NEEDS_A_CONNECTION } from '../../api/callError';
import { AppText, Banner, LoadingRows } from '../../components';

const SOURCES: Record<SubtasksReply['source'], string> = {
  playbook: 'The usual steps for this kind of job. Change anything.',
  general: 'A general way in. Put your own words on each step.',
  model: 'Written by your server’s language model. Change anything.',
};

export function ProposalNotice({
  proposal,
}: {
  proposal: UseMutationResult<SubtasksReply, Error, void>;
}): ReactElement | null {
  if (proposal.isPending) return <LoadingRows count={4} />;
  if (proposal.isSuccess) return <AppText variant="note">{SOURCES[proposal.data.source]}</AppText>;
  if (!proposal.isError) return null;
  const offline = failedWith(proposal.error, 'offline');
  return (
    <Banner
      tone="muted"
      icon={offline ? 'cloud-offline-outline' : undefined}
      title={offline ? NEEDS_A_CONNECTION : 'No steps were suggested'}
      message={`${offline ? '' : `${proposal.error.message} `}You can write your own.`}
      action={{ label: 'Try again', onPress: () => proposal.mutate() }}
    />
  );
}
