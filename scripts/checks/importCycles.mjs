import { build } from 'esbuild';

/** @typedef {Record<string, { imports: { path: string, external?: boolean }[] }>} ImportGraph */

/** @param {ImportGraph} graph */
function cyclesIn(graph) {
  const cycles = [];
  const finished = new Set();
  /** @param {string[]} route */
  function follow(file, route) {
    if (route.includes(file)) cycles.push([...route.slice(route.indexOf(file)), file].join(' → '));
    else if (!finished.has(file)) {
      for (const { path, external } of graph[file].imports) if (!external) follow(path, [...route, file]);
      finished.add(file);
    }
  }
  for (const file of Object.keys(graph)) follow(file, []);
  return cycles;
}

/**
 * The import cycles among these files, as a phone and as a browser would load them. Imports of types
 * do not count. ESLint's rule for this takes a minute, as it walks the graph anew for most files.
 * @param {string} folder
 * @param {string[]} files
 */
export async function importCycles(folder, files) {
  const contents = files.map((file) => `import ${JSON.stringify(`./${file}`)};`).join('\n');
  const extensions = ['.ts', '.tsx', '.js', '.mjs'];
  const cycles = [];
  for (const twins of [[], ['.web.ts', '.web.tsx']]) {
    const { metafile } = await build({
      absWorkingDir: folder,
      stdin: { contents, resolveDir: folder },
      write: false,
      metafile: true,
      bundle: true,
      format: 'esm',
      packages: 'external',
      alias: { '@family-calendar/shared': './shared/src' },
      external: ['*.css', '*.png', '*.ttf'],
      resolveExtensions: [...twins, ...extensions],
      logLevel: 'silent',
    });
    cycles.push(...cyclesIn(metafile.inputs));
  }
  return [...new Set(cycles)];
}
