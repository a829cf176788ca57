import { SwitcherScreen } from '@/components/workspaces/SwitcherScreen';

export default function Choose() {
  return <SwitcherScreen />;
}
