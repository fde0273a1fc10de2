import { extname } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Runs the module `name` that lies beside `callerUrl`, in the source and in the bundle alike. */
export function startThread(callerUrl: string, name: string, given: WorkerOptions = {}): Worker {
  const extension = extname(callerUrl);
  const entry = new URL(`./${name}${extension}`, callerUrl);
  const options = { execArgv: [], ...given };
  if (extension !== '.ts') return new Worker(entry, options);
  // A thread does not inherit the TypeScript loader when the server runs from source.
  const [loader, module] = [import.meta.resolve('tsx/esm/api'), entry.href].map((url) => JSON.stringify(url));
  return new Worker(`import(${loader}).then(({ register }) => (register(), import(${module})))`, {
    ...options,
    eval: true,
  });
}
