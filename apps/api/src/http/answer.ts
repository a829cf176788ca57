import type { Capability } from '@ttpm/domain/permissions';
import { takesBody, type RouteDeclaration } from '@ttpm/domain/routes';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Caller } from '../accounts/signer';
import type { Services } from '../services';
import { admit } from './actor';
import type { ReadContext } from './context';
import { malformed, notFound, notSignedIn } from './errors';
import { readAtKiosk, writeAtKiosk, type KioskHandler } from './kioskCaller';
import type { Locate } from './locate';
import type { CommandHandler, PreparedHandler, PublicHandler, QueryHandler } from './route';
import { runWrite } from './writePath';

/** Returns the answer's body. */
type Answer = (services: Services, request: FastifyRequest, reply: FastifyReply) => Promise<string>;
type ToJson = (answer: unknown) => string;

/** Fastify has validated both parts against the route's schemas by now. */
function inputOf({ method, params, query, body }: FastifyRequest): object {
  return { ...((takesBody(method) ? body : query) as object), ...(params as object) };
}

/** Compiles the schema when its route first answers, which keeps the start quick. */
function jsonWriter(schema: z.ZodType): ToJson {
  let filter: z.ZodType | undefined;
  return (answer) => JSON.stringify((filter ??= z.compile(schema)).parse(answer));
}

function callerOf({ caller }: FastifyRequest): Caller {
  if (!caller) throw notSignedIn();
  return caller;
}

const idempotencyKey = z.string().regex(/^[!-~]{1,200}$/);

function repeatableOf({ headers, method, routeOptions, params }: FastifyRequest) {
  const header = headers['idempotency-key'];
  if (header === undefined) return undefined;
  const key = idempotencyKey.safeParse(header);
  if (!key.success) throw malformed({ 'Idempotency-Key': 'malformed' });
  const route = [method, routeOptions.url, ...Object.values(params as object)].join(' ');
  return { key: key.data, route };
}

const answerKiosk =
  (handler: KioskHandler<object, unknown, ReadContext>, method: string, toJson: ToJson): Answer =>
  (services, request) =>
    (method === 'GET' ? readAtKiosk : writeAtKiosk)(services, request, async (context) =>
      toJson(await handler.run(context, inputOf(request))),
    );

const answerAnyone =
  (handler: PublicHandler<object, unknown>, toJson: ToJson): Answer =>
  async (services, request, reply) =>
    toJson(await handler.run({ ...services, request, reply }, inputOf(request)));

async function admitToRead(
  { database: { db }, clock }: Services,
  request: FastifyRequest,
  locate: Locate<object>,
  needs: Capability,
): Promise<ReadContext> {
  const caller = callerOf(request);
  const workspaceId = await locate(inputOf(request), db, caller);
  if (!workspaceId) throw notFound();
  const actor = await admit(db, caller, workspaceId, needs);
  return { db, actor, now: new Date(clock()).toISOString() };
}

const answerQuery =
  (handler: QueryHandler<object, unknown>, needs: Capability, toJson: ToJson): Answer =>
  async (services, request) => {
    const context = await admitToRead(services, request, handler.workspace, needs);
    return toJson(await handler.run(context, inputOf(request), services.settings));
  };

const answerCommand =
  (handler: CommandHandler<object, unknown>, needs: Capability, toJson: ToJson): Answer =>
  (services, request) => {
    const caller = callerOf(request);
    const input = inputOf(request);
    return runWrite(services, {
      caller,
      capability: needs,
      repeatable: handler.keepsNoReply ? undefined : repeatableOf(request),
      locate: (db) => handler.workspace(input, db, caller),
      recheck: async (context) => handler.recheck?.(context, input),
      run: async (context) => toJson(await handler.run(context, input, services.settings)),
    });
  };

const answerPrepared =
  (
    { workspace, prepare }: PreparedHandler<object, unknown>,
    needs: Capability,
    toJson: ToJson,
  ): Answer =>
  async (services, request, reply) => {
    const context = await admitToRead(services, request, workspace, needs);
    const run = await prepare(context, inputOf(request));
    return answerCommand({ workspace, run }, needs, toJson)(services, request, reply);
  };

/** `Handlers` has matched each handler to its declaration, by the same tests as here. */
export function answerWith(handler: object, method: string, route: RouteDeclaration): Answer {
  const { needs } = route;
  const toJson = jsonWriter(route.reply);
  if (needs === 'kiosk') {
    return answerKiosk(handler as KioskHandler<object, unknown, ReadContext>, method, toJson);
  }
  if (needs === 'public') return answerAnyone(handler as PublicHandler<object, unknown>, toJson);
  if ('prepare' in handler) {
    return answerPrepared(handler as PreparedHandler<object, unknown>, needs, toJson);
  }
  return method === 'GET'
    ? answerQuery(handler as QueryHandler<object, unknown>, needs, toJson)
    : answerCommand(handler as CommandHandler<object, unknown>, needs, toJson);
}
