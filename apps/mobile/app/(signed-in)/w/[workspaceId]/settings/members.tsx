import { MembersScreen } from '@/components/settings/MembersScreen';
import { Guard } from '@/components/ui/Screen';

export default function Members() {
  return (
    <Guard needs="manageMembers">
      <MembersScreen />
    </Guard>
  );
}
