// Every route, declared once. The app imports only the types, so none of this runs at its start.
import { z } from 'zod';
import { accountContract } from './accounts/contract';
import { attendanceContract } from './attendance/contract';
import { backupContract } from './backups/contract';
import { bellContract } from './bell/contract';
import { booksContract } from './books/contract';
import { okSchema } from './fields';
import { kioskContract } from './kiosks/contract';
import { leaveContract } from './leave/contract';
import { organizationContract } from './organizations/contract';
import { payrollContract } from './payroll/contract';
import { peopleContract } from './people/contract';
import { projectContract } from './projects/contract';
import type { Routes } from './routes';
import { scheduleContract } from './schedule/contract';
import { taskContract } from './tasks/contract';

export const contract = {
  'GET /health': {
    summary: 'Answers once the server and its database are ready, with its time',
    needs: 'public',
    reply: okSchema.extend({ now: z.string() }),
  },
  ...accountContract,
  ...organizationContract,
  ...bellContract,
  ...taskContract,
  ...projectContract,
  ...scheduleContract,
  ...attendanceContract,
  ...kioskContract,
  ...leaveContract,
  ...payrollContract,
  ...booksContract,
  ...peopleContract,
  ...backupContract,
} satisfies Routes;

export type Contract = typeof contract;
export type RouteName = keyof Contract;
export type ReadRoute = Extract<RouteName, `GET ${string}`>;
export type WriteRoute = Exclude<RouteName, ReadRoute>;

type IdNames<Address> = Address extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | IdNames<Tail>
    : Rest
  : never;

type Ids<Route> = { [Name in IdNames<Route>]: string };

/** A query is text on the wire, but its caller gives the values that the text stands for. */
type Query<Schema extends z.ZodType> = {
  [Name in keyof z.input<Schema>]: z.output<Schema>[Name & keyof z.output<Schema>];
};

type Sent<Route, Schema extends z.ZodType> = Route extends `${'GET' | 'DELETE'} ${string}`
  ? Query<Schema>
  : z.input<Schema>;

/** What a caller gives a route: the ids in its address, with its query or body. */
export type InputOf<Route extends RouteName> = {
  [Each in Route]: Ids<Each> &
    (Contract[Each] extends { input: infer Schema extends z.ZodType }
      ? Sent<Each, Schema>
      : object);
}[Route];

/** An input as the app's forms give it: checked values, with defaults still left out. */
export type ValuesOf<Route extends RouteName> = Ids<Route> &
  (Contract[Route] extends { input: infer Schema extends z.ZodType } ? Query<Schema> : object);

/** The same input once the server has checked it and filled in its defaults. */
export type ParsedInputOf<Route extends RouteName> = Ids<Route> &
  (Contract[Route] extends { input: infer Schema extends z.ZodType } ? z.output<Schema> : object);

export type ReplyOf<Route extends RouteName> = z.output<Contract[Route]['reply']>;

/** The record that a route answers with, singly or by the page. */
export type RecordOf<Route extends RouteName> =
  ReplyOf<Route> extends { items: (infer Item)[] } ? Item : ReplyOf<Route>;

/** The routes that answer with such a reply. */
export type ReadRouteFor<Reply> = {
  [Route in ReadRoute]: ReplyOf<Route> extends Reply ? Route : never;
}[ReadRoute];

/** Refuses a field that the input does not name, even one that arrives by a spread. */
export type Exactly<Given, Wanted> = Given & {
  [Name in Exclude<keyof Given, keyof Wanted>]: never;
};

/** Calls a route. The input can be left out where the route needs none. */
export type Call = <Route extends RouteName, Given extends InputOf<Route>>(
  route: Route,
  ...rest: object extends InputOf<Route>
    ? [input?: Exactly<Given, InputOf<Route>>]
    : [input: Exactly<Given, InputOf<Route>>]
) => Promise<ReplyOf<Route>>;
