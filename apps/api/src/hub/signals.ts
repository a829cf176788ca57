import type { HubEvents } from '@ttpm/domain/events';
import type { Capability } from '@ttpm/domain/permissions';

/** Members who hold the capability, plus these employees, less those who hold `except`. */
export interface Audience {
  holding?: Capability;
  employeeIds?: (string | null)[];
  except?: Capability;
}

/** What a committed write tells the hub of every process. */
export type Signal =
  | { type: 'event'; name: keyof HubEvents; payload: { workspaceId: string }; audience: Audience }
  /** A role, a membership or a workspace's settings changed for this user. */
  | { type: 'accessChanged'; userId: string }
  | { type: 'sessionEnded'; sessionId: string }
  /** This process was deaf for a while, so its clients must fetch again. */
  | { type: 'signalsMissed' };
