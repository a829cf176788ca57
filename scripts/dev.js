// Runs the API and Expo with reload, both reachable from a phone on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { expoEnv, install, root } from './lib/prepare.js';

await install();

const { HOST = '0.0.0.0', PORT = '3000', EXPO_PORT = '8081' } = process.env;
const isLocalOnly = ['127.0.0.1', 'localhost'].includes(HOST);
const lanAddresses = Object.values(networkInterfaces())
  .flat()
  .filter(({ family, internal }) => family === 'IPv4' && !internal && !isLocalOnly)
  .map(({ address }) => address);
const webOrigins = ['localhost', ...lanAddresses].map((host) => `http://${host}:${EXPO_PORT}`);

/** With no shell or npx in between, so that a signal reaches the tool itself. */
const start = (tool, args, options) =>
  spawn(process.execPath, [join(root, 'node_modules', tool), ...args], options);

const api = start('tsx/dist/cli.mjs', ['watch', '--clear-screen=false', 'apps/api/src/main.ts'], {
  cwd: root,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { PUBLIC_URL: webOrigins[0], CORS_ORIGINS: webOrigins.join(), ...process.env, HOST, PORT },
});
const reach = isLocalOnly ? '--localhost' : '--lan';
const expo = start('expo/bin/cli', ['start', reach, '--port', EXPO_PORT], {
  cwd: join(root, 'apps/mobile'),
  stdio: 'inherit',
  env: { ...expoEnv, ...process.env, EXPO_PUBLIC_DEV_API_PORT: PORT },
});

const stopBoth = () => [api, expo].forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopBoth);
for (const child of [api, expo]) {
  child.once('exit', (code) => {
    if (!child.killed) process.exitCode = code ?? 1;
    stopBoth();
  });
}
