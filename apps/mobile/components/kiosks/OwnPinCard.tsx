import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/Text';
import { useKioskAccess } from '@/hooks/kiosks/useKiosks';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { PinLine } from './AccessControls';
import { KioskOnlyNote } from './KioskOnlyNote';

/** For Profile. Shows only in an organization. */
export function OwnPinCard() {
  const { t } = useTranslation('kiosks');
  const person = useKioskAccess(useWorkspace().employeeId);
  if (!person) return null;
  return (
    <Card>
      <SectionLabel>{t('kiosk')}</SectionLabel>
      <PinLine person={person} />
      {person.kioskOnly && <KioskOnlyNote />}
    </Card>
  );
}
