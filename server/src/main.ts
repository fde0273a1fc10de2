import { reportFailure, serveUntilStopped } from './serve';

await serveUntilStopped(process.env).catch(reportFailure);
