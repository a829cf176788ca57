import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Caller } from '../accounts/signer';
import type { Services } from '../services';
import { notSignedIn } from './errors';
import { takesBody, type Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
  interface FastifyContextConfig {
    needs?: Route['needs'];
  }
}

const errorSchema = z.looseObject({ code: z.string(), message: z.string() });

export function registerRoutes(app: FastifyInstance, services: Services, routes: Route[]): void {
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.needs) throw new Error(`${String(method)} ${url} declares no capability`);
  });
  app.addHook('preValidation', async (request) => {
    if (!request.caller && request.routeOptions.config.needs !== 'public') throw notSignedIn();
    // An action with nothing to say may leave its body out.
    request.body ??= {};
  });

  for (const route of routes) {
    const { method, url, needs, summary, params, input, bodyLimit } = route;
    app.route({
      method,
      url,
      bodyLimit,
      config: { needs },
      schema: {
        summary,
        tags: [url.split('/')[1] ?? ''],
        ...(needs !== 'public' && {
          description: `Needs \`${needs}\`.`,
          security: [{ bearer: [] }],
        }),
        ...(params && { params }),
        ...(input && { [takesBody(method) ? 'body' : 'querystring']: input }),
        response: { 200: route.reply, '4xx': errorSchema },
      },
      async handler(request, reply) {
        const body = await route.handle(services, request, reply);
        return reply.type('application/json').header('cache-control', 'no-store').send(body);
      },
    });
  }
}
