import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { registerHub } from '../hub/routes';
import { logOptions } from '../log';
import { routes } from '../routes';
import type { Services } from '../services';
import { answerError } from './errors';
import { registerRoutes } from './register';
import { serveWebApp } from './webApp';
import { limitWrites } from './writeAllowance';

export interface ServerOptions {
  /** The folder of the app's web build. */
  webRoot?: string;
  /** Adds hooks or routes ahead of the API's own, as the stand-in does. */
  extend?: (app: FastifyInstance) => void;
}

export async function buildServer(services: Services, options: ServerOptions = {}) {
  const { settings, signer } = services;
  const app = Fastify({
    logger: logOptions,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: 1024 * 1024,
    // Long enough for a photo on a poor connection; after that a slow client is cut off.
    requestTimeout: 120_000,
    connectionTimeout: 120_000,
    // A request that still arrives on an open connection during shutdown is served.
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  // Otherwise a connection that was busy when the shutdown began would idle on, and hold it up.
  app.addHook('preClose', async () => void (app.server.keepAliveTimeout = 1));
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);

  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    request.caller = token ? await signer.readAccessToken(token) : undefined;
  });

  // Fastify's own plugin for Helmet would work the headers out again for every request.
  const addSecurityHeaders = helmet({
    contentSecurityPolicy: {
      // Upgrading requests would break plain HTTP on a local network.
      directives: { upgradeInsecureRequests: null, imgSrc: ["'self'", 'data:', 'blob:'] },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    addSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  if (settings.corsOrigins.length > 0) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: settings.corsOrigins, credentials: true, methods });
  }
  await app.register(cookie);
  await serveWebApp(app, options.webRoot);
  await app.register(rateLimit, {
    max: settings.callsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.caller?.userId ?? request.ip,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Team Task Payroll Manager', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });

  options.extend?.(app);
  await registerHub(app, services);
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  await app.register(async (api) => {
    limitWrites(api, services);
    registerRoutes(api, services, routes);
  });
  return app;
}
