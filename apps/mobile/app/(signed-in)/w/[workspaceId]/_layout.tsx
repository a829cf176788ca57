import { Stack, useLocalSearchParams } from 'expo-router';
import { OpenWorkspace } from '@/components/shell/OpenWorkspace';
import { useColors } from '@/hooks/ui/useColors';

export default function WorkspaceLayout() {
  const { workspaceId } = useLocalSearchParams<{ workspaceId: string }>();
  const contentStyle = { backgroundColor: useColors().page };
  return (
    <OpenWorkspace id={workspaceId}>
      <Stack screenOptions={{ headerShown: false, contentStyle }} />
    </OpenWorkspace>
  );
}
