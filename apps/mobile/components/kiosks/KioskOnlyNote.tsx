import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';

/** Stands where the tap buttons would, for someone who checks in only at a kiosk. */
export function KioskOnlyNote() {
  return <Note icon="tablet" label={useTranslation('kiosks').t('errors.kiosk_only')} />;
}
