import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';

/** Says that a list may be incomplete, in place of any claim that nothing matches. */
export function PartialNote() {
  return <Note tone="warning" icon="wifi-off" label={useTranslation('sync').t('partial')} />;
}
