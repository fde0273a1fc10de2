import { createHmac } from 'node:crypto';

/** 66 bits. A seal can only be tried against the server, never offline. */
const SEAL_LENGTH = 11;

/** A mark that only the holder of the household's secret can make. */
export function sealOf(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url').slice(0, SEAL_LENGTH);
}
