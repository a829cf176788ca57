/** A refused connection to a name with several addresses has a code and no message. */
export function messageOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.message || ('code' in error ? String(error.code) : error.name);
}

/** Failures only. No URL is logged, since the hub's holds a token. */
export const logOptions = {
  level: 'warn',
  stream: process.stderr,
  serializers: {
    // A database error's other fields may quote a whole row, salary and all.
    err: (error: Error) => ({
      type: error.name,
      message: messageOf(error),
      stack: error.stack ?? '',
    }),
    req: ({ method }: { method: string }) => ({ method }),
  },
};
