import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';

/** Expo puts a hash of the content in these files' names. */
const hashedFiles = /[\\/](_expo[\\/]static|assets)[\\/]/;

/** Serves the app's web build. Any page that a browser opens gets the app, which routes by itself. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  app.setNotFoundHandler((request, reply) => {
    const opensPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!root || !opensPage) throw notFound();
    return reply.sendFile('index.html');
  });
  if (!root) return;

  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const lasting = hashedFiles.test(file.slice(root.length));
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
