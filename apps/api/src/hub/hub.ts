import { can } from '@ttpm/domain/permissions';
import type { Caller } from '../accounts/signer';
import type { Database } from '../database/database';
import { admit, type Actor } from '../http/actor';
import { eventFrame, type HubConnection } from './connection';
import type { Audience, Signal } from './signals';

type Member = Pick<Actor, 'role' | 'employeeId'>;

export interface Listener {
  caller: Caller;
  connection: HubConnection;
  /** The workspaces joined, with the listener's standing in each. */
  joined: Map<string, Member>;
  /** Counts changes of access, so that a join can tell that what it read is out of date. */
  accessChanges: number;
}

function hears({ role, employeeId }: Member, { holding, employeeIds, except }: Audience): boolean {
  if (except && can(role, except)) return false;
  if (holding && can(role, holding)) return true;
  return employeeId !== null && (employeeIds?.includes(employeeId) ?? false);
}

/** Knows who listens to what in this process, and hands each committed signal to them. */
export function createHub(database: Database) {
  const listeners = new Set<Listener>();

  async function join(listener: Listener, workspaceId: string): Promise<void> {
    const { accessChanges } = listener;
    const member = await admit(database.db, listener.caller, workspaceId, 'ownTasks');
    if (accessChanges !== listener.accessChanges) return join(listener, workspaceId);
    listener.joined.set(workspaceId, member);
  }

  /** Hears nothing until each membership has been read again. */
  async function rejoin(listener: Listener) {
    const { userId } = listener.caller;
    const organizations = [...listener.joined.keys()].filter((id) => id !== userId);
    listener.accessChanges += 1;
    for (const id of organizations) listener.joined.delete(id);
    await Promise.allSettled(organizations.map((id) => join(listener, id)));
    listener.connection.send(
      eventFrame('WorkspaceChanged', { workspaceId: userId, area: 'workspaces' }),
    );
  }

  function drop(listener: Listener, reason: string) {
    listeners.delete(listener);
    listener.connection.close(reason);
  }

  function deliver(signal: Signal, frames: Map<Listener, string>) {
    const frame = signal.type === 'event' ? eventFrame(signal.name, signal.payload) : '';
    for (const listener of listeners) {
      if (signal.type === 'event') {
        const member = listener.joined.get(signal.payload.workspaceId);
        if (!member || !hears(member, signal.audience)) continue;
        frames.set(listener, (frames.get(listener) ?? '') + frame);
      } else if (signal.type === 'accessChanged') {
        if (listener.caller.userId === signal.userId) void rejoin(listener);
      } else if (signal.type === 'signalsMissed') {
        drop(listener, 'Events were missed.');
      } else if (listener.caller.sessionId === signal.sessionId) {
        drop(listener, 'The session has ended.');
      }
    }
  }

  database.listen((signals) => {
    // One commit's events reach each listener as one frame.
    const frames = new Map<Listener, string>();
    for (const signal of signals) deliver(signal, frames);
    for (const [{ connection }, frame] of frames) connection.send(frame);
  });

  return { listeners, join, drop };
}
