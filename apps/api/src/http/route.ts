import type { Capability } from '@ttpm/domain/permissions';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Caller } from '../accounts/signer';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { admit } from './actor';
import type { ReadContext, WriteContext } from './context';
import { malformed, notFound, notSignedIn } from './errors';
import type { Locate } from './locate';
import { runWrite } from './writePath';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** What a route takes and gives. A GET or DELETE takes its `input` from the query, others from the body. */
interface Shape<Params = unknown, Input = unknown, Reply = unknown> {
  url: string;
  summary: string;
  params?: z.ZodType<Params>;
  input?: z.ZodType<Input>;
  /** Also filters the answer: a field that it does not name is never sent. */
  reply: z.ZodType<Reply>;
  bodyLimit?: number;
}

export interface Route extends Shape {
  method: Method;
  needs: Capability | 'public';
  /** Returns the answer's body. */
  handle(services: Services, request: FastifyRequest, reply: FastifyReply): Promise<string>;
}

interface Guarded<Params, Input, Reply, Context> extends Shape<Params, Input, Reply> {
  needs: Capability;
  workspace: Locate<NoInfer<Params & Input>>;
  run(
    context: Context,
    input: NoInfer<Params & Input>,
    settings: Settings,
  ): Promise<NoInfer<Reply>>;
}

export const takesBody = (method: string) => method !== 'GET' && method !== 'DELETE';

/** Fastify has validated both parts against the route's schemas by now. */
function inputOf<Input>({ method, params, query, body }: FastifyRequest): Input {
  return { ...((takesBody(method) ? body : query) as object), ...(params as object) } as Input;
}

/** Compiles the schema when its route first answers, which keeps the start quick. */
function jsonWriter(schema: z.ZodType) {
  let filter: z.ZodType | undefined;
  return (answer: unknown) => JSON.stringify((filter ??= z.compile(schema)).parse(answer));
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

/** A read inside one workspace. */
export function query<Params, Input, Reply>(
  route: Guarded<Params, Input, Reply, ReadContext>,
): Route {
  const toJson = jsonWriter(route.reply);
  return {
    ...route,
    method: 'GET',
    async handle({ database: { db }, clock, settings }, request) {
      const caller = callerOf(request);
      const input = inputOf<Params & Input>(request);
      const workspaceId = await route.workspace(input, db, caller);
      if (!workspaceId) throw notFound();
      const actor = await admit(db, caller, workspaceId, route.needs);
      const now = new Date(clock()).toISOString();
      return toJson(await route.run({ db, actor, now }, input, settings));
    },
  };
}

/** A change inside one workspace, through the write path. */
export function command<Params, Input, Reply>(
  route: Guarded<Params, Input, Reply, WriteContext> & {
    method: Exclude<Method, 'GET'>;
    /** Throws unless the caller may still see the first answer, where `needs` alone can't tell. */
    recheck?(context: ReadContext, input: NoInfer<Params & Input>): Promise<unknown>;
    /** The command deletes its workspace, so there is nowhere to keep its answer. */
    endsWorkspace?: true;
  },
): Route {
  const toJson = jsonWriter(route.reply);
  return {
    ...route,
    handle(services, request) {
      const caller = callerOf(request);
      const input = inputOf<Params & Input>(request);
      return runWrite(services, {
        caller,
        capability: route.needs,
        repeatable: route.endsWorkspace ? undefined : repeatableOf(request),
        locate: (db) => route.workspace(input, db, caller),
        recheck: async (context) => route.recheck?.(context, input),
        run: async (context) => toJson(await route.run(context, input, services.settings)),
      });
    },
  };
}

export interface PublicContext extends Services {
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A route that needs no sign-in. */
export function publicRoute<Params, Input, Reply>(
  route: Shape<Params, Input, Reply> & {
    method: Method;
    run(context: PublicContext, input: NoInfer<Params & Input>): Promise<NoInfer<Reply>>;
  },
): Route {
  const toJson = jsonWriter(route.reply);
  return {
    ...route,
    needs: 'public',
    async handle(services, request, reply) {
      const answer = await route.run({ ...services, request, reply }, inputOf(request));
      return toJson(answer);
    },
  };
}
