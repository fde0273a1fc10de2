import { on, once } from 'node:events';
import { HINTS_PATH } from '@family-calendar/shared/protocol';
import { WebSocket } from 'ws';

interface HintListener {
  messages: string[];
  /** Waits for the next hint that has not been waited for. */
  next(): Promise<unknown>;
  /** The close code. */
  closed: Promise<number>;
  close(): void;
}

export async function openHints({ url }: { url: string }, token: string): Promise<HintListener> {
  const socket = new WebSocket(url.replace('http', 'ws') + HINTS_PATH);
  const messages: string[] = [];
  const incoming = on(socket, 'message');
  socket.on('message', (message) => messages.push(String(message)));
  await once(socket, 'open');
  socket.send(token);
  const closed = once(socket, 'close').then(([code]) => code as number);
  return { messages, next: () => incoming.next(), closed, close: () => socket.close() };
}

/** Resolves once the server has accepted the token. */
export async function listenForHints(
  server: { url: string },
  user: { session: { accessToken: string } },
): Promise<HintListener> {
  const listener = await openHints(server, user.session.accessToken);
  await listener.next();
  return listener;
}
