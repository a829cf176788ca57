import { Slot } from 'expo-router';

/**
 * The router tells two workspaces apart only if `[workspaceId]` is a route's whole name. Without this
 * layout, a link to another workspace's page would open inside the workspace that is already open.
 */
export default function WorkspacesLayout() {
  return <Slot />;
}
