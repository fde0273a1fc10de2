import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { LinkSentReply } from '@family-calendar/shared/protocol';
import type { Logger } from 'pino';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  delivery: LinkSentReply['delivery'];
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT = 8000;

export function smtpMailer(url: string, from: string): Mailer {
  return {
    delivery: 'mail',
    async send({ to, subject, text }) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT,
        greetingTimeout: SMTP_TIMEOUT,
        socketTimeout: SMTP_TIMEOUT,
      });
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}

/** Writes plain text, because mail encoding would break a link for someone reading the file. */
export function folderMailer(folder: string, logger: Logger): Mailer {
  return {
    delivery: 'folder',
    async send({ to, subject, text }) {
      const stamp = new Date().toISOString().replaceAll(':', '-');
      const file = join(folder, `${stamp}-${randomUUID().slice(0, 8)}.txt`);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}`, { mode: 0o600 });
      logger.info(`SMTP_URL is not set, so a mail was saved as ${file}`);
    },
  };
}
