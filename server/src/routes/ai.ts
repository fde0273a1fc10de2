import {
  parseReply,
  parseRequest,
  RECORDING_FIELD,
  RECORDING_LIMITS,
  subtasksReply,
  subtasksRequest,
  transcribeReply,
} from '@family-calendar/shared/protocol';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { stepsFromModel, stepsFromPlaybooks } from '../services/ai/breakDown';
import { readForMember } from '../services/ai/readForMember';
import { RECORDING_TOO_LONG, transcribe } from '../services/ai/transcribe';
import { ApiError } from '../services/apiError';
import type { ServerContext } from '../services/context';
import { endpoint, type Endpoint } from './endpoint';

const PARSE_BODY_BYTES = 256 * 1024;
const NO_RECORDING = `Send one recording as the "${RECORDING_FIELD}" field of a multipart form.`;

// Held in memory, so that no recording ever reaches the disk.
const upload = multer({
  limits: { fileSize: RECORDING_LIMITS.bytes, files: 1, fields: 4, fieldSize: 1024 },
}).single(RECORDING_FIELD);

const readRecording: RequestHandler = (request, response, next) => {
  upload(request, response, (error: unknown) => {
    if (!error) return next();
    const tooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    next(tooLarge ? new ApiError('tooLarge', RECORDING_TOO_LONG) : new ApiError('invalid', NO_RECORDING));
  });
};

export function aiEndpoints(context: ServerContext): Endpoint[] {
  const { LLM_URL: url, LLM_MODEL: model, LLM_API_KEY: apiKey } = context.settings;
  const forPro = { method: 'post', access: 'pro', rateLimits: ['ai'] } as const;
  return [
    endpoint({
      ...forPro,
      path: '/ai/parse',
      summary: 'Read task drafts from plain language, with the rules that the app uses offline',
      body: parseRequest,
      bodyBytes: PARSE_BODY_BYTES,
      reply: parseReply,
      handle: async ({ caller, body }) => ({ drafts: await readForMember(context, caller, body) }),
    }),
    endpoint({
      ...forPro,
      path: '/ai/subtasks',
      summary: 'Propose small steps for a task',
      body: subtasksRequest,
      reply: subtasksReply,
      handle: ({ body }) => (url ? stepsFromModel({ url, model, apiKey }, body) : stepsFromPlaybooks(body)),
    }),
    endpoint({
      ...forPro,
      path: '/ai/transcribe',
      summary: `Write down up to ${RECORDING_LIMITS.seconds} seconds of English speech. The recording is not kept`,
      upload: { field: RECORDING_FIELD, read: readRecording },
      reply: transcribeReply,
      async handle({ request }) {
        if (!request.file) throw new ApiError('invalid', NO_RECORDING);
        return { text: await transcribe(context, request.file.buffer) };
      },
    }),
  ];
}
