import { constants } from 'node:zlib';
import compression from 'compression';
import type { RequestHandler } from 'express';

/** A sync reply is made anew each time, so speed counts for more than the last tenth of its size. */
const forSync = compression({
  threshold: '8kb',
  level: constants.Z_BEST_SPEED,
  // Rows resemble their neighbours, so a small window packs them as tightly, and sooner.
  windowBits: 13,
  chunkSize: 512 * 1024,
  brotli: { chunkSize: 512 * 1024, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});
const forTheRest = compression();

export const compressReplies: RequestHandler = (request, response, next) =>
  (request.path === '/sync' ? forSync : forTheRest)(request, response, next);
