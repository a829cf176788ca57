import { Stack, useLocalSearchParams } from 'expo-router';
import { OpenWorkspace } from '@/components/shell/OpenWorkspace';
import { useColors } from '@/hooks/ui/useColors';

export default function WorkspaceLayout() {
  const { workspaceId } = useLocalSearchParams<{ workspaceId: string }>();
  const contentStyle = { backgroundColor: useColors().page };
  return (
    <OpenWorkspace id={workspaceId}>
      {/* From iOS 26 a swipe anywhere goes back, which would compete with swiping a task. */}
      <Stack
        screenOptions={{ headerShown: false, contentStyle, fullScreenGestureEnabled: false }}
      />
    </OpenWorkspace>
  );
}
