import axios, { isAxiosError } from 'axios';
import type { HintListener, HintSocket } from '../platform/ports';
import { CallError, NEEDS_A_CONNECTION } from './callError';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  timeoutMs: number;
  signal?: AbortSignal;
  accessToken?: string;
}

export interface HttpReply {
  status: number;
  /** Parsed if it is JSON. */
  body: unknown;
}

/** The wire. `send` rejects with a CallError only when no reply came. */
export interface Transport {
  send(request: HttpRequest): Promise<HttpReply>;
  openSocket(path: string, listener: HintListener): HintSocket;
}

export function transportTo(address: string): Transport {
  const http = axios.create({
    baseURL: address,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });
  return {
    async send({ method, path, query, body, timeoutMs, signal, accessToken }) {
      try {
        const { status, data } = await http.request<unknown>({
          method,
          url: path,
          params: query,
          data: body,
          timeout: timeoutMs,
          signal,
          headers: {
            ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
            // Without this, axios sends a phone's FormData as a URL-encoded form.
            ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
          },
        });
        return { status, body: data };
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        throw error.code === 'ETIMEDOUT'
          ? new CallError('timedOut', 'The server is taking too long. Please try again.')
          : new CallError('offline', NEEDS_A_CONNECTION);
      }
    },
    openSocket(path, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(address.replace(/^http/, 'ws') + path);
      socket.onopen = onOpen;
      socket.onmessage = ({ data }) => onMessage(String(data));
      socket.onclose = onClose;
      return socket;
    },
  };
}
