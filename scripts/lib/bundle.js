import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './prepare.js';

/** Bundles the server into a folder of the project, and returns the command that runs it. */
export async function bundleServer(outdir) {
  const { build } = await import('esbuild');
  rmSync(join(root, outdir), { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: {
      main: 'apps/api/src/main.ts',
      importThread: 'apps/api/src/people/import/importThread.ts',
    },
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3', 'pg-native'],
    // The bundled CommonJS packages still call `require` for Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
  return [process.execPath, join(root, outdir, 'main.js')];
}
