// Bundles the app for iOS and Android, which catches imports and syntax that only a browser accepts.
import { join } from 'node:path';
import { expoEnv, root, run } from './lib/prepare.js';

// The Hermes compiler for Linux comes built for x86 alone.
const bytecode = process.arch === 'arm64' && process.platform === 'linux' ? '--no-bytecode' : '';

run(`npx expo export --platform ios --platform android --output-dir dist/phones ${bytecode}`, {
  cwd: join(root, 'apps/mobile'),
  env: expoEnv,
});
