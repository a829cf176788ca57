import { ProfileScreen } from '@/components/profile/ProfileScreen';
import { Guard } from '@/components/ui/Screen';

export default function Profile() {
  return (
    <Guard needs="ownTasks">
      <ProfileScreen />
    </Guard>
  );
}
