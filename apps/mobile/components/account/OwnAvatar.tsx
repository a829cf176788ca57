import { Avatar } from '@/components/ui/Avatar';
import { brand } from '@/constants/theme';
import { useAccount } from '@/hooks/account/useAccount';

export function OwnAvatar() {
  const { name, email } = useAccount();
  return <Avatar name={name || email} ring={brand.white} />;
}
