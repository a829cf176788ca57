import type { Area, HubEvents } from '@ttpm/domain/events';
import type { Sql } from '../database/database';
import type { Audience, Signal } from '../hub/signals';
import type { Services } from '../services';
import type { Actor } from './actor';

export interface ReadContext {
  db: Sql;
  actor: Actor;
  /** The request's one instant, as ISO text. */
  now: string;
}

export interface WriteContext extends ReadContext {
  /** Published after the commit, and never if it fails. */
  signals: Signal[];
  /** Work for after the commit, such as mail. Its failure is the caller's answer. */
  afterCommit: ((services: Services) => Promise<void>)[];
}

export function publish<Name extends keyof HubEvents>(
  { actor, signals }: WriteContext,
  name: Name,
  payload: Omit<HubEvents[Name], 'workspaceId'>,
  audience: Audience,
): void {
  const { workspaceId } = actor;
  signals.push({ type: 'event', name, payload: { ...payload, workspaceId }, audience });
}

/** Tells an audience to fetch an area again. */
export function announce(context: WriteContext, area: Area, audience: Audience): void {
  publish(context, 'WorkspaceChanged', { area }, audience);
}

/** The people and dates that a stored fact touches. */
export interface FactChange {
  cause: 'schedule' | 'holiday' | 'leave' | 'attendance' | 'employment' | 'salary';
  /** Left out for everybody. */
  employeeIds?: string[];
  /** Each is left out where the change has no end on that side. */
  from?: string;
  to?: string;
}
