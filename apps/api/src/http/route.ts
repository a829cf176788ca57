import type { Contract, ParsedInputOf, ReplyOf, RouteName } from '@ttpm/domain/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import type { Settings } from '../settings';
import type { ReadContext, WriteContext } from './context';
import type { KioskHandler } from './kioskCaller';
import type { Locate } from './locate';

export interface PublicContext extends Services {
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Needs no sign-in. */
export interface PublicHandler<Input, Reply> {
  run: (context: PublicContext, input: Input) => Promise<Reply>;
}

/** A read inside one workspace. */
export interface QueryHandler<Input, Reply, Context = ReadContext> {
  workspace: Locate<Input>;
  run: (context: Context, input: Input, settings: Settings) => Promise<Reply>;
}

/** A change inside one workspace, through the write path. */
export interface CommandHandler<Input, Reply> extends QueryHandler<Input, Reply, WriteContext> {
  /** Throws unless the caller may still see the first answer, where `needs` alone can't tell. */
  recheck?: (context: ReadContext, input: Input) => Promise<unknown>;
  /** For an answer that holds a credential, or whose workspace the command deletes. */
  keepsNoReply?: true;
}

/** A command that starts with slow work, which is done before the write so that no other waits. */
export interface PreparedHandler<Input, Reply> {
  workspace: Locate<Input>;
  prepare: (
    context: ReadContext,
    input: Input,
  ) => Promise<(context: WriteContext) => Promise<Reply>>;
}

type Handler<Route extends RouteName> = Contract[Route]['needs'] extends 'public'
  ? PublicHandler<ParsedInputOf<Route>, ReplyOf<Route>>
  : Route extends `GET ${string}`
    ? QueryHandler<ParsedInputOf<Route>, ReplyOf<Route>>
    : | CommandHandler<ParsedInputOf<Route>, ReplyOf<Route>>
      | PreparedHandler<ParsedInputOf<Route>, ReplyOf<Route>>;

type HandlerAtKiosk<Route extends RouteName> = KioskHandler<
  ParsedInputOf<Route>,
  ReplyOf<Route>,
  Route extends `GET ${string}` ? ReadContext : WriteContext
>;

/** One handler for each route of a contract, and none besides. */
export type Handlers<Declared> = {
  [Route in keyof Declared & RouteName]: Contract[Route]['needs'] extends 'kiosk'
    ? HandlerAtKiosk<Route>
    : Handler<Route>;
};
