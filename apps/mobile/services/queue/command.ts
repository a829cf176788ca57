import type { Area } from '@ttpm/domain/events';
import type { Problem } from '../api/ApiError';

export type Fields = Record<string, unknown>;

/** One edit: the call that makes it, and how the app shows it until the server has. */
export interface Edit {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** A `version` in here is kept up to date with the user's own earlier edits. */
  body?: Fields;
  /** What the list of unsent edits calls it. */
  label: string;
  /** The areas to fetch again once it is confirmed. */
  areas: Area[];
  /** The path of the collection that the edited record, and the reply, belong to. */
  collection?: string;
  recordId?: string;
  /** Other records that it needs, such as a new task's project. It waits behind their refused edits. */
  refersTo?: (string | null | undefined)[];
  /** The record as the user saw it, or for a create, as it should look. */
  seen?: object;
  /** The fields that it changes, as they should show. */
  changes?: object;
  /** The fields to compare on a conflict, besides the changed ones. */
  compares?: string[];
  /** Adds `waitedMs` to the body each time that it is sent. */
  sendsWait?: true;
}

/** An edit in the queue. Stored on devices, so any change to this shape needs a new `format`. */
export interface Command extends Edit {
  format: 1;
  /** Also its `Idempotency-Key`. */
  id: string;
  workspaceId: string;
  /** Rises with each edit, even when the device's clock is set back. */
  order: number;
  createdAt: number;
  /** Why the server refused it. It then waits for the user. */
  problem?: Problem;
}

/** The commands that may be sent: not refused, and not behind a refused one on their record. */
export function sendable(commands: Command[]): Command[] {
  const blocked = new Set<unknown>();
  return commands.filter(({ problem, recordId, refersTo = [] }) => {
    const isHeld = Boolean(problem) || [recordId, ...refersTo].some((id) => blocked.has(id));
    if (isHeld && recordId) blocked.add(recordId);
    return !isHeld;
  });
}

export const versionOf = ({ body }: Command) =>
  typeof body?.version === 'number' ? body.version : undefined;

export const atVersion = (command: Command, version: number): Command => ({
  ...command,
  body: { ...command.body, version },
  problem: undefined,
});

/**
 * An unsent edit is laid over its record, and so hides what others have since written in its fields.
 * An edit made on top of it therefore starts from the same version, however new the copy on screen.
 */
export function behindOwnEdits(command: Command, commands: Command[]): Command {
  const version = versionOf(command);
  if (version === undefined || !command.recordId) return command;
  const earlier = commands.filter((own) => own.recordId === command.recordId && !own.problem);
  return atVersion(command, Math.min(version, ...earlier.flatMap((own) => versionOf(own) ?? [])));
}
