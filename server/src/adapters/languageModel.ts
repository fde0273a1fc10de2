import * as z from 'zod';

const SILENCE_MS = 15_000;

export interface LanguageModelSettings {
  url: string;
  model?: string;
  apiKey?: string;
  timeoutMs?: number;
}

type ModelAnswer = { json: unknown } | { failure: 'silent' | 'unreachable' | 'junk' };

const completion = z.object({ choices: z.array(z.object({ message: z.object({ content: z.string() }) })) });

/** Takes the server's address with or without `/v1`, or the endpoint's whole address. */
function completionsUrl(address: string): URL {
  const url = new URL(address);
  const base = url.pathname.replace(/(?:\/chat\/completions)?\/*$/, '') || '/v1';
  url.pathname = `${base}/chat/completions`;
  return url;
}

/** Small models put their reasoning or a code fence around the object. */
function objectIn(content: string): unknown {
  const answer = content.split('</think>').at(-1) ?? '';
  return JSON.parse(answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1));
}

/** Asks a server that speaks the OpenAI chat protocol for one JSON object. */
export async function askForJson(
  { url, model = 'default', apiKey, timeoutMs = SILENCE_MS }: LanguageModelSettings,
  instructions: string,
  question: string,
): Promise<ModelAnswer> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(completionsUrl(url), {
      method: 'POST',
      signal,
      redirect: 'error',
      headers: { 'Content-Type': 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) },
      body: JSON.stringify({
        model,
        temperature: 0.2,
        max_tokens: 1000,
        response_format: { type: 'json_object' },
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: question },
        ],
      }),
    });
    const body = await response.text();
    if (!response.ok) return { failure: 'unreachable' };
    return { json: objectIn(completion.parse(JSON.parse(body)).choices[0]?.message.content ?? '') };
  } catch (error) {
    if (signal.aborted) return { failure: 'silent' };
    return { failure: error instanceof SyntaxError || error instanceof z.ZodError ? 'junk' : 'unreachable' };
  }
}
