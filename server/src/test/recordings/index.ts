import { fileURLToPath } from 'node:url';

/** Each `kitchen` file is espeak-ng saying "I need to clean the kitchen by Friday. It will take twenty minutes." */
export function recordingPath(
  name: 'kitchen.wav' | 'kitchen.m4a' | 'kitchen.webm' | 'long-silence.m4a',
): string {
  return fileURLToPath(new URL(name, import.meta.url));
}
