import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. `randomUUID` is missing in a browser that reaches the server over plain HTTP. */
export function randomId(): string {
  const hex = Array.from(getRandomValues(new Uint8Array(15)), (byte) => byte.toString(16).padStart(2, '0'));
  return hex.join('').replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-a$4-');
}
