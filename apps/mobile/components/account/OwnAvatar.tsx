import { Avatar } from '@/components/ui/Avatar';
import { brand } from '@/constants/theme';
import { useAccount } from '@/hooks/account/useAccount';
import { useOwnPhoto } from '@/hooks/people/usePhotos';

export function OwnAvatar({ label }: { label?: string }) {
  const { name, email } = useAccount();
  return <Avatar name={name || email} photo={useOwnPhoto()} label={label} ring={brand.white} />;
}
