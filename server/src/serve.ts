import { once } from 'node:events';
import { mailFolderOf, startServer } from './server';
import { readSettings } from './settings';

export async function serveUntilStopped(
  variables: NodeJS.ProcessEnv,
  whenUp?: (url: string) => Promise<void>,
): Promise<void> {
  const settings = readSettings(variables);
  const server = await startServer(settings);
  const stopAsked = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  console.log(`Family Calendar is running at ${server.url}`);
  console.log(`Its data is in ${settings.DATABASE_URL ? 'PostgreSQL' : settings.DATA_DIR}`);
  if (!settings.SMTP_URL)
    console.log(`SMTP_URL is not set, so sign-in mail goes to ${mailFolderOf(settings)}`);
  try {
    await whenUp?.(server.url);
    await stopAsked;
  } finally {
    await server.stop();
  }
}

export function reportFailure(error: unknown): void {
  // A refused connection to a name with several addresses has no message of its own.
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
  for (const cause of causes) console.error(cause instanceof Error ? cause.message : cause);
  process.exitCode = 1;
}
