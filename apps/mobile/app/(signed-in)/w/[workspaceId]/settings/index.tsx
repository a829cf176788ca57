import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { Guard } from '@/components/ui/Screen';

export default function Settings() {
  return (
    <Guard needs="ownTasks">
      <SettingsScreen />
    </Guard>
  );
}
