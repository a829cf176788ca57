import { Redirect } from 'expo-router';
import { usePreferences } from '@/stores/preferences';

export default function Start() {
  const { lastWorkspaceId } = usePreferences.getState();
  return <Redirect href={lastWorkspaceId ? `/w/${lastWorkspaceId}` : '/choose'} />;
}
