// A module loader that breaks the code on purpose, to show that the simulation notices.
// SABOTAGE is a JSON list: the end of a file's path, the text to take out, and the text to put in.
import { register } from 'node:module';
import { isMainThread } from 'node:worker_threads';

if (isMainThread) register(import.meta.url);

export async function load(url, context, nextLoad) {
  const [file, right, wrong] = JSON.parse(process.env.SABOTAGE);
  const loaded = await nextLoad(url, context);
  if (!url.endsWith(file) || !loaded.source) return loaded;
  const source = String(loaded.source);
  if (!source.includes(right)) throw new Error(`${file} no longer holds the text to break: ${right}`);
  return { ...loaded, source: source.replace(right, wrong) };
}
