import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reportFailure, serveUntilStopped } from '../../server/src/serve';
import { DEMO_EMAILS, createDemoHousehold } from './household';

const password = 'demo password';

async function fill(url: string): Promise<void> {
  const { timeZone, locale } = Intl.DateTimeFormat().resolvedOptions();
  await createDemoHousehold(url, { password, timeZone, country: new Intl.Locale(locale).region ?? 'GB' });
  console.log('\nThis is a demo household of made-up people. It is thrown away when you stop the server.');
  for (const [role, email] of Object.entries(DEMO_EMAILS))
    console.log(`  ${role.padEnd(10)} ${email.padEnd(22)} password: ${password}`);
}

// A new folder each time keeps the fortnight around today, and real data out of reach.
const folder = await mkdtemp(join(tmpdir(), 'family-calendar-demo-'));
await serveUntilStopped({ ...process.env, DATA_DIR: folder, DATABASE_URL: '', SMTP_URL: '' }, fill).catch(
  reportFailure,
);
await rm(folder, { recursive: true, force: true });
