import type { Server } from 'node:http';
import { HINT, HINTS_PATH, HINTS_REFUSED } from '@family-calendar/shared/protocol';
import { WebSocketServer, type WebSocket } from 'ws';
import { callerOf, claimsOf } from '../accounts/sessions';
import { ApiError } from '../apiError';
import { asMember, type ServerContext } from '../context';

const TOKEN_WAIT_MS = 10_000;
const CHECK_EVERY_MS = 60_000;
const MOST_TOKEN_BYTES = 4096;
const TRY_AGAIN_LATER = 1013;

interface Listener {
  socket: WebSocket;
  token: string;
  isAlive: boolean;
}

/** Tells open apps when to pull. A hint has no content, and sync is correct without any. Returns what stops it. */
export function serveHints(http: Server, context: ServerContext): () => void {
  const sockets = new WebSocketServer({ noServer: true, path: HINTS_PATH, maxPayload: MOST_TOKEN_BYTES });
  const households = new Map<string, Set<Listener>>();

  /** The token's household, or null once the socket has been closed. */
  async function admit(socket: WebSocket, token: string): Promise<string | null> {
    try {
      return asMember(await callerOf(context, claimsOf(context, token))).householdId;
    } catch (error) {
      socket.close(error instanceof ApiError ? HINTS_REFUSED : TRY_AGAIN_LATER);
      return null;
    }
  }

  async function stillBelongs({ socket, token }: Listener, householdId: string): Promise<boolean> {
    const belongs = (await admit(socket, token)) === householdId;
    if (!belongs) socket.close(HINTS_REFUSED);
    return belongs;
  }

  async function subscribe(socket: WebSocket, token: string): Promise<void> {
    const householdId = await admit(socket, token);
    if (householdId === null || socket.readyState !== socket.OPEN) return;
    const listener = { socket, token, isAlive: true };
    const listeners = households.get(householdId) ?? new Set();
    households.set(householdId, listeners.add(listener));
    socket.on('pong', () => (listener.isAlive = true));
    socket.on(
      'close',
      () => listeners.delete(listener) && listeners.size === 0 && households.delete(householdId),
    );
    // Something may have changed between the device's last pull and now.
    socket.send(HINT);
  }

  http.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, (socket) => {
      const giveUp = setTimeout(() => socket.close(HINTS_REFUSED), TOKEN_WAIT_MS).unref();
      socket.on('error', () => socket.terminate());
      socket.once('message', (token) => {
        clearTimeout(giveUp);
        void subscribe(socket, String(token));
      });
    }),
  );

  context.connection.onSignal(({ householdId, membersChanged }) => {
    for (const id of householdId === null ? households.keys() : [householdId]) {
      for (const listener of households.get(id) ?? []) {
        if (!membersChanged) listener.socket.send(HINT);
        else void stillBelongs(listener, id).then((belongs) => belongs && listener.socket.send(HINT));
      }
    }
  });

  const checks = setInterval(async () => {
    for (const [householdId, listeners] of households) {
      for (const listener of listeners) {
        if (!listener.isAlive) listener.socket.terminate();
        listener.isAlive = false;
        if (await stillBelongs(listener, householdId)) listener.socket.ping();
      }
    }
  }, CHECK_EVERY_MS).unref();

  return () => {
    clearInterval(checks);
    for (const socket of sockets.clients) socket.terminate();
    sockets.close();
  };
}
