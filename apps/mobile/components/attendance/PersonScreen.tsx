import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { usePeople } from '@/hooks/people/usePeople';
import { MonthCalendar } from './MonthCalendar';

export function PersonScreen({ employeeId, month }: { employeeId: string; month?: string }) {
  const { t } = useTranslation();
  const name = usePeople().data?.find(({ id }) => id === employeeId)?.name;
  const area = t('destinations.attendance');
  return (
    <Screen title={name ?? area} subtitle={name && area} backTo="team-attendance">
      <MonthCalendar key={month} employeeId={employeeId} opensAt={month} />
    </Screen>
  );
}
