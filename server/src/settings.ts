import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';

const NOT_A_PORT = 'must be a whole number from 0 to 65535';
const webAddress = z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' });

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(NOT_A_PORT).int(NOT_A_PORT).min(0, NOT_A_PORT).max(65_535, NOT_A_PORT).default(3000),
  DATA_DIR: z
    .string()
    .default(() => join(homedir(), '.adhd-family-calendar'))
    .transform((path) => resolve(path)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must start with postgres://' }).optional(),
  WEB_DIR: z
    .string()
    // The source and the bundled command both sit one folder below `server/`.
    .default(() => join(import.meta.dirname, '../../mobile/dist'))
    .transform((path) => resolve(path)),
  PUBLIC_URL: webAddress
    .refine((url) => URL.canParse(url) && new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  ALLOWED_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .pipe(z.array(webAddress))
    .optional(),
  TRUST_PROXY: z.coerce.number('must be the number of proxies').int().min(0).max(10).default(0),
  SESSION_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: z.string().default('Family Calendar <family-calendar@localhost>'),
  RATE_LIMIT_SCALE: z.coerce.number('must be a number').positive('must be above 0').default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  LLM_URL: webAddress.optional(),
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
  SPEECH_MODEL_DIR: z
    .string()
    .default(() => join(homedir(), '.cache', 'adhd-family-calendar', 'moonshine-tiny'))
    .transform((path) => resolve(path)),
});

/** Named as in the environment. docs/settings.md explains each. */
export type Settings = z.output<typeof environment>;

/** A variable that is set but empty counts as not set. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(
    parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}.`).join('\n'),
  );
}
