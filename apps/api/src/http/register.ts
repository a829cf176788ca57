import { contract, type Contract, type RouteName } from '@ttpm/domain/contract';
import { id } from '@ttpm/domain/fields';
import type { KioskPlace } from '@ttpm/domain/kiosks/schemas';
import { readRouteName, takesBody, type RouteDeclaration } from '@ttpm/domain/routes';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Caller } from '../accounts/signer';
import type { Services } from '../services';
import { answerWith } from './answer';
import { notSignedIn } from './errors';
import { admitKiosk } from './kioskCaller';
import type { Handlers } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
    /** Set on a kiosk's routes alone. */
    kiosk: KioskPlace | undefined;
  }
  interface FastifyContextConfig {
    needs?: RouteDeclaration['needs'];
  }
}

const errorSchema = z.looseObject({ code: z.string(), message: z.string() });

export function registerRoutes(
  app: FastifyInstance,
  services: Services,
  handlers: Handlers<Contract>,
): void {
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.needs) throw new Error(`${String(method)} ${url} declares no capability`);
  });
  app.decorateRequest('kiosk');
  app.addHook('preValidation', async (request) => {
    const { needs } = request.routeOptions.config;
    if (needs === 'kiosk') request.kiosk = await admitKiosk(services.database.db, request);
    else if (!request.caller && needs !== 'public') throw notSignedIn();
    // An action with nothing to say may leave its body out.
    request.body ??= {};
  });

  for (const name of Object.keys(contract) as RouteName[]) {
    const route: RouteDeclaration = contract[name];
    const { needs, summary, input, bodyLimit } = route;
    const { method, address: url, idNames } = readRouteName(name);
    const params = z.object(Object.fromEntries(idNames.map((idName) => [idName, id])));
    const answer = answerWith(handlers[name], method, route);
    app.route({
      method,
      url,
      bodyLimit,
      config: { needs },
      schema: {
        summary,
        tags: [url.split('/')[1] ?? ''],
        ...(needs !== 'public' && {
          description: needs === 'kiosk' ? "Needs a kiosk's credential." : `Needs \`${needs}\`.`,
          security: [{ bearer: [] }],
        }),
        ...(idNames.length > 0 && { params }),
        ...(input && { [takesBody(method) ? 'body' : 'querystring']: input }),
        response: { 200: route.reply, '4xx': errorSchema },
      },
      async handler(request, reply) {
        const body = await answer(services, request, reply);
        return reply.type('application/json').header('cache-control', 'no-store').send(body);
      },
    });
  }
}
