import { RECORDING_LIMITS } from '@family-calendar/shared/protocol';
import { ApiError } from '../apiError';
import type { ServerContext } from '../context';
import { describeFault } from '../faults';

export const RECORDING_TOO_LONG = `That recording is too long. Keep it to ${RECORDING_LIMITS.seconds} seconds.`;

const REFUSALS = {
  notAudio: [
    'unreadable',
    'That file is not a recording that can be played. Record it again, or type instead.',
  ],
  tooLong: ['tooLarge', RECORDING_TOO_LONG],
  silent: ['unreadable', 'No words were heard. Try again closer to the microphone, or type instead.'],
} as const;

export async function transcribe({ transcriber, logger }: ServerContext, file: Uint8Array): Promise<string> {
  const heard = await transcriber.hear(file).catch((error: unknown) => {
    logger.error(
      { fault: describeFault(error) },
      'The speech model could not be fetched or run. See docs/ai.md.',
    );
    throw new ApiError('unavailable', 'Speech is not working on the server just now. Type it instead.');
  });
  if (!heard)
    throw new ApiError('unavailable', 'The server is busy with other recordings. Try again in a moment.');
  if ('text' in heard) return heard.text;
  const [code, message] = REFUSALS[heard.refusal];
  throw new ApiError(code, message);
}
