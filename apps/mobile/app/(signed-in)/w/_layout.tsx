import { Slot } from 'expo-router';
// Layouts load before the router starts, and this must hear the browser's Back before it does.
import '@/services/device/leaving';

/**
 * The router tells two workspaces apart only if `[workspaceId]` is a route's whole name. Without this
 * layout, a link to another workspace's page would open inside the workspace that is already open.
 */
export default function WorkspacesLayout() {
  return <Slot />;
}
