// Runs the API and Expo with reload, both reachable from a phone on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { expoEnv, install, root } from './lib/prepare.js';

await install();

const { PORT = '3000', EXPO_PORT = '8081' } = process.env;
const lanAddresses = Object.values(networkInterfaces())
  .flat()
  .filter(({ family, internal }) => family === 'IPv4' && !internal)
  .map(({ address }) => address);
const webOrigins = ['localhost', ...lanAddresses].map((host) => `http://${host}:${EXPO_PORT}`);

const api = spawn('npx tsx watch --clear-screen=false apps/api/src/main.ts', {
  cwd: root,
  shell: true,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: {
    HOST: '0.0.0.0',
    PUBLIC_URL: webOrigins[0],
    CORS_ORIGINS: webOrigins.join(),
    ...process.env,
    PORT,
  },
});
const expo = spawn(`npx expo start --lan --port ${EXPO_PORT}`, {
  cwd: join(root, 'apps/mobile'),
  shell: true,
  stdio: 'inherit',
  env: { ...expoEnv, ...process.env, EXPO_PUBLIC_DEV_API_PORT: PORT },
});
expo.once('exit', () => api.kill());
