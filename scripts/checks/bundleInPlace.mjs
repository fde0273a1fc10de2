import { readFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';
import { ROOT } from '../setup/run.mjs';
import { scratchFolder } from './scratchFolder.mjs';

/** These look for files of their own at run time. */
const LEFT_OUTSIDE = ['argon2', 'better-sqlite3', 'esbuild', 'pg', 'pino'];
const REQUIRE = `const require = (await import('node:module')).createRequire(${JSON.stringify(ROOT)});`;

/**
 * @param {(source: string, path: string) => string} rewrite
 * @returns {import('esbuild').Plugin}
 */
const sourcesInPlace = (rewrite) => ({
  name: 'sources in place',
  setup({ onLoad, onResolve }) {
    // A bundled CommonJS package would lose its named exports behind `import()`.
    onResolve({ filter: /^[^./]/ }, ({ kind, path }) =>
      kind === 'dynamic-import' && !path.startsWith('@family-calendar/') ? { external: true } : undefined,
    );
    onLoad({ filter: /\.(ts|mjs)$/ }, async ({ path }) => {
      if (path.includes('node_modules')) return undefined;
      const contents = rewrite(await readFile(path, 'utf8'), path)
        .replaceAll(/import\.meta\.url/g, JSON.stringify(pathToFileURL(path)))
        .replaceAll(/import\.meta\.dirname/g, JSON.stringify(dirname(path)));
      return { contents, loader: 'default' };
    });
  },
});

/**
 * Bundles programs, so that they start several times sooner than under tsx, and gives the bundles' paths.
 * Each module's `import.meta` still names its source file.
 * @param {string[]} files
 * @param {(source: string, path: string) => string} [rewrite] changes the project's source as it is read
 */
export async function bundleInPlace(files, rewrite = (source) => source) {
  const outdir = scratchFolder();
  await build({
    entryPoints: files,
    outbase: ROOT,
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: LEFT_OUTSIDE,
    banner: { js: REQUIRE },
    sourcemap: true,
    sourcesContent: false,
    plugins: [sourcesInPlace(rewrite)],
    logLevel: 'silent',
  });
  return files.map((file) => join(outdir, relative(ROOT, file)).replace(/\.ts$/, '.js'));
}
