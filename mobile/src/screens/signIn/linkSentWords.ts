import { MAGIC_LINK_LIFE, type LinkSentReply } from '@family-calendar/shared/protocol';
import { MINUTE } from '@family-calendar/shared/time';
import type { IconName } from '../../components';

const LIFE = `It works once, for ${MAGIC_LINK_LIFE / MINUTE} minutes.`;

export function linkSentWords(
  { delivery }: LinkSentReply,
  to: string,
): { icon: IconName; title: string; message: string } {
  if (delivery === 'mail') {
    return {
      icon: 'mail-outline',
      title: 'Check your email',
      message: `A link is on its way to ${to}. ${LIFE}`,
    };
  }
  return {
    icon: 'folder-outline',
    title: 'Your link is on the server',
    message: `This server sends no email, so the link for ${to} is in its mail folder. Whoever runs the server can find it there. ${LIFE}`,
  };
}
