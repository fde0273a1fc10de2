import type { TaskDraft } from '@family-calendar/shared/language';
import {
  parseReply,
  RECORDING_FIELD,
  subtasksReply,
  transcribeReply,
  type ParseRequest,
  type SubtasksReply,
  type SubtasksRequest,
} from '@family-calendar/shared/protocol';
import { LONG_TIMEOUT_MS, type ApiClient } from './client';

/** The first recording waits for the server to fetch and load its model. */
const TRANSCRIBE_TIMEOUT_MS = 60_000;

export async function parseOnServer(api: ApiClient, body: ParseRequest): Promise<TaskDraft[]> {
  return (
    await api.call({ method: 'POST', path: '/ai/parse', body, reply: parseReply, timeoutMs: LONG_TIMEOUT_MS })
  ).drafts;
}

export function proposeSteps(api: ApiClient, body: SubtasksRequest): Promise<SubtasksReply> {
  return api.call({
    method: 'POST',
    path: '/ai/subtasks',
    body,
    reply: subtasksReply,
    timeoutMs: LONG_TIMEOUT_MS,
  });
}

export async function transcribeRecording(api: ApiClient, recording: Blob): Promise<string> {
  const body = new FormData();
  body.append(RECORDING_FIELD, recording);
  const call = { method: 'POST', path: '/ai/transcribe', body, timeoutMs: TRANSCRIBE_TIMEOUT_MS } as const;
  return (await api.call({ ...call, reply: transcribeReply })).text;
}
