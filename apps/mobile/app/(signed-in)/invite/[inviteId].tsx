import { useLocalSearchParams } from 'expo-router';
import { SwitcherScreen } from '@/components/workspaces/SwitcherScreen';

export default function Invite() {
  return <SwitcherScreen inviteId={useLocalSearchParams<{ inviteId: string }>().inviteId} />;
}
