import { once } from 'node:events';
import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

const EVERY_INTERFACE = ['0.0.0.0', '::'];

const ADVICE: Record<string, string> = {
  EADDRINUSE: 'That port is in use. Stop the program that has it, or choose another with PORT or --port.',
  EACCES: 'This user may not use that port. Choose one above 1023 with PORT or --port.',
  EADDRNOTAVAIL: 'That is not an address of this machine. Check HOST or --host.',
  ENOTFOUND: 'That host name is not known. Check HOST or --host.',
};

function reachableHost(host: string): string {
  if (!EVERY_INTERFACE.includes(host)) return isIPv6(host) ? `[${host}]` : host;
  const outward = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return outward?.address ?? '127.0.0.1';
}

/** Returns an address at which the server can be opened. */
export async function listenOn(server: Server, host: string, port: number): Promise<string> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot listen on ${host}, port ${port}. ${ADVICE[code] ?? message}`, { cause: error });
  }
  return `http://${reachableHost(host)}:${(server.address() as AddressInfo).port}`;
}

const LAST_REQUESTS_WAIT = 5000;

/** Lets the requests under way finish. */
export async function stopListening(server: Server): Promise<void> {
  const closed = once(server.close(), 'close');
  // A connection becomes idle only when its request ends, which may be after `close`.
  const sweep = setInterval(() => server.closeIdleConnections(), 20);
  const limit = setTimeout(() => server.closeAllConnections(), LAST_REQUESTS_WAIT);
  await closed;
  clearInterval(sweep);
  clearTimeout(limit);
}
