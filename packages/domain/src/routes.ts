import type { z } from 'zod';
import type { Capability } from './permissions';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface RouteDeclaration {
  summary: string;
  /** `kiosk` takes a kiosk's credential, which opens no other route, and no user's token. */
  needs: Capability | 'public' | 'kiosk';
  /** The query of a GET or DELETE, and the body of the others. Each `:name` in the address is an id. */
  input?: z.ZodType;
  /** Also filters the answer: a field that it does not name is never sent. */
  reply: z.ZodType;
  bodyLimit?: number;
}

/** Routes by method and address, such as `PATCH /tasks/:id`. */
export type Routes = Record<`${Method} /${string}`, RouteDeclaration>;

export const takesBody = (method: string) => method !== 'GET' && method !== 'DELETE';

export function readRouteName(route: keyof Routes) {
  const [method, address] = route.split(' ') as [Method, string];
  const idNames = (address.match(/:\w+/g) ?? []).map((part) => part.slice(1));
  return { method, address, idNames };
}

/** Puts a call's ids into its address, and the rest of its input into the body or the query. */
export function toRequest(route: keyof Routes, input: object = {}) {
  const { method, address, idNames } = readRouteName(route);
  const fields: Record<string, unknown> = { ...input };
  const path = address.replace(/:(\w+)/g, (_part, name) => encodeURIComponent(`${fields[name]}`));
  const rest = Object.fromEntries(
    Object.entries(fields).filter(([name]) => !idNames.includes(name)),
  );
  return takesBody(method) ? { method, path, body: rest } : { method, path, query: rest };
}

/** The ids in a path, by name, if the request is one for this route. */
export function matchRoute(route: keyof Routes, method: string, path: string) {
  const wanted = readRouteName(route);
  const found = new RegExp(`^${wanted.address.replace(/:\w+/g, '([^/]+)')}$`).exec(path);
  if (!found || method !== wanted.method) return undefined;
  return Object.fromEntries(wanted.idNames.map((name, index) => [name, found[index + 1]]));
}
