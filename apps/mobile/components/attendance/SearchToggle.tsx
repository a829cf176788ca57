import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';

interface Props {
  /** Undefined while the search box is closed. */
  search: string | undefined;
  onChange: (search: string | undefined) => void;
}

export function SearchToggle({ search, onChange }: Props) {
  const { t } = useTranslation('attendance');
  const isOpen = search !== undefined;
  return (
    <IconButton
      icon={isOpen ? 'x' : 'search'}
      label={t(isOpen ? 'grid.closeSearch' : 'grid.search')}
      onPress={() => onChange(isOpen ? undefined : '')}
    />
  );
}
