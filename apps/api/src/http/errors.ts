import { Refusal } from '@ttpm/domain/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseAway, isDiskFull } from '../database/outages';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: object = {},
  ) {
    super(message);
  }
}

export function malformed(fields: Record<string, string>) {
  const faults = Object.entries(fields).map(([field, fault]) => `${field} (${fault})`);
  return new HttpError(400, 'malformed', `Check these fields: ${faults.join(', ')}.`, { fields });
}

export const notSignedIn = () => new HttpError(401, 'not_signed_in', 'Sign in to continue.');

export const forbidden = () => new HttpError(403, 'forbidden', "You don't have access");

export const notFound = () => new HttpError(404, 'not_found', 'That record does not exist.');

/** Refuses an edit made from an older copy, and hands back the current one. */
export function checkVersion(current: { version: number }, sent: number | undefined): void {
  if (sent === undefined || sent === current.version) return;
  throw new HttpError(409, 'stale_version', 'Someone changed this record first.', { current });
}

function toHttpError(error: FastifyError | Refusal | HttpError): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error instanceof Refusal) {
    return new HttpError(422, error.code, error.message, { details: error.details });
  }
  if (error.validation) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message = 'malformed' } of error.validation.slice(0, 20)) {
      fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
    }
    return malformed(fields);
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return undefined;
  const code = { 413: 'too_large', 429: 'too_often' }[status] ?? 'malformed';
  return new HttpError(status, code, error.message);
}

function toServerError(error: Error): HttpError {
  if (isDiskFull(error)) {
    return new HttpError(503, 'disk_full', "The server's disk is full. Tell whoever runs it.");
  }
  if (isDatabaseAway(error)) {
    const message = "The server can't reach its database now. Try again soon.";
    return new HttpError(503, 'database_unavailable', message);
  }
  return new HttpError(500, 'server_error', 'The server could not do that. Try again.');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const known = toHttpError(error);
  if (!known)
    request.log.error({ err: error, route: `${request.method} ${request.routeOptions.url}` });
  const { status, code, message, extra } = known ?? toServerError(error);
  return reply.status(status).send({ code, message, ...extra });
}
