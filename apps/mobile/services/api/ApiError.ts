import type { RefusalDetails } from '@ttpm/domain/refusal';

/** Why a call failed, as plain data that the queue can store. */
export interface Problem {
  /** 0 when the API itself never answered. */
  status: number;
  code: string;
  message: string;
  details?: RefusalDetails;
  fields?: Record<string, string>;
  /** The server's copy, on a 409. */
  current?: { version: number } & Record<string, unknown>;
}

export class ApiError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.message);
  }
}

export function problemOf(error: unknown): Problem {
  if (error instanceof ApiError) return error.problem;
  const { code, message, details } = error as Partial<Problem>;
  // The domain's own refusals carry a code too.
  return { status: 422, code: code ?? 'unexpected', message: message ?? '', details };
}

/** Whether the same call may yet succeed unchanged. */
export const isRetryable = ({ status }: Problem) =>
  [0, 401, 408, 429].includes(status) || status >= 500;

/** The server says that the record is gone, or no longer this user's to read. */
export const isWithdrawn = (error: unknown) =>
  Boolean(error) && [403, 404].includes(problemOf(error).status);
