import type { EditInput, EditKind, Shown } from '@ttpm/domain/editKind';
import { editKinds, type EditKinds, type EditName } from '@ttpm/domain/edits';
import type { Problem } from '../api/ApiError';

export type Fields = Record<string, unknown>;

/** One edit, as a screen hands it to the queue. */
export type Edit = {
  [Name in EditName]: {
    kind: Name;
    input: EditInput<EditKinds[Name]>;
    /** What the list of unsent edits calls it. */
    label: string;
    /** The record that it is about, where that is not the input's `id`. */
    recordId?: string;
    /** The record as the user saw it. The edit then sends only what differs, and can conflict. */
    seen?: { version: number };
    shown?: Shown<EditKinds[Name]>;
  };
}[EditName];

/** An edit in the queue. Stored on devices, so any change to this shape needs a new `format`. */
export interface Command {
  format: 2;
  /** Also its `Idempotency-Key`. */
  id: string;
  kind: EditName;
  input: Fields;
  label: string;
  workspaceId: string;
  recordId: string;
  shown?: object;
  /** Present on an edit that can conflict. */
  base?: Base;
  /** Rises with each edit, even when the device's clock is set back. */
  order: number;
  createdAt: number;
  /** How far the server's clock was ahead of the device's at that time, if known. */
  aheadMs?: number;
  /** Why the server did not take it. */
  problem?: Problem;
}

/** What an edit starts from. */
export interface Base {
  /** The version to send, which follows the user's own earlier edits. */
  version: number;
  /** The latest version of the server's that the user has had in view. */
  seenVersion: number;
  /** The fields to compare on a conflict, by name. */
  values: Fields;
}

export const kindOf = ({ kind }: Pick<Command, 'kind'>): EditKind => editKinds[kind];

export const isConflict = ({ problem }: Command) => problem?.current !== undefined;

/** The server failed on it. It is tried again, while edits of other records go on. */
export const isSetAside = ({ problem }: Command) => problem?.status === 500;

export const isRefused = (command: Command) =>
  command.problem !== undefined && !isConflict(command) && !isSetAside(command);

/** A refused edit changes nothing on screen, but a refused new record stays there to be mended. */
export const isOnScreen = (command: Command) =>
  !isRefused(command) || kindOf(command).does === 'create';
