import { announce, type WriteContext } from '../http/context';
import { writeInWorkspace } from '../http/writePath';
import type { Services } from '../services';

// Copying or deleting a large project in one write would hold up everyone else's. It is done a slice
// at a time, each in a write of its own, and a job finishes whatever a restart interrupted.

export const tasksPerSlice = 50;

/** Does the next part of the work, and resolves to whether any may be left. */
export type Slice = (context: WriteContext, projectId: string) => Promise<boolean>;

/** Thousands of events would swamp a phone, so devices are told once, at the end, to fetch again. */
export async function finishSlices(
  services: Services,
  { orgId, projectId }: { orgId: string; projectId: string },
  slice: Slice,
): Promise<void> {
  async function doNext(context: WriteContext) {
    const hasMore = await slice({ ...context, signals: [] }, projectId);
    if (!hasMore) announce(context, 'projects', { holding: 'ownTasks' });
    return hasMore;
  }
  while (await writeInWorkspace(services, orgId, doNext));
}

/** The first slice, which is the whole of most projects, is part of the caller's write. */
export async function inSlices(context: WriteContext, projectId: string, slice: Slice) {
  if (!(await slice(context, projectId))) return;
  const orgId = context.actor.workspaceId;
  context.afterCommit.push((services) => finishSlices(services, { orgId, projectId }, slice));
}
