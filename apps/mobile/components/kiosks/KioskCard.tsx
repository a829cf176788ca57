import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/Text';
import { useKioskAccess } from '@/hooks/kiosks/useKiosks';
import { useCan } from '@/hooks/workspaces/useWorkspace';
import { AccessControls } from './AccessControls';

/** For a person's page. Shows only to those who manage attendance. */
export function KioskCard({ employeeId }: { employeeId: string }) {
  const { t } = useTranslation('kiosks');
  const person = useKioskAccess(useCan('manageAttendance') ? employeeId : null);
  if (!person) return null;
  return (
    <Card>
      <SectionLabel>{t('kiosk')}</SectionLabel>
      <AccessControls person={person} />
    </Card>
  );
}
