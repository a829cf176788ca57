import type { Workload } from '@ttpm/domain/tasks/schemas';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { Avatar } from '@/components/ui/Avatar';
import { Card, Line } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Bar } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/States';
import { useWorkload } from '@/hooks/tasks/useWorkload';
import { useHeldRows, useThumbRest } from '@/hooks/ui/useThumbRest';
import { filterOfLoad, LoadFigures } from './LoadFigures';
import { TeamPageSwitch } from './TeamPageSwitch';

function LoadCard({ load, maxOpen }: { load: Workload; maxOpen: number }) {
  const { t } = useTranslation('tasks');
  const name = load.name ?? t('unassigned');
  return (
    <Card>
      <Line
        title={name}
        caption={t('doneInLastWeek', { number: load.doneInLastWeek })}
        icon={load.employeeId ? undefined : 'inbox'}
        start={<Avatar name={name} employeeId={load.employeeId} />}
      />
      <Bar
        label={t('shareOfHeaviest', { name })}
        percent={Math.round((load.open * 100) / maxOpen)}
      />
      <LoadFigures load={load} name={name} filter={filterOfLoad(load)} />
    </Card>
  );
}

export function WorkloadScreen() {
  const { t } = useTranslation(['tasks', 'common']);
  const workload = useWorkload();
  const { isResting, touch } = useThumbRest();
  const data = useHeldRows(workload.data, isResting, ({ employeeId }) => employeeId);
  const maxOpen = Math.max(1, ...(data ?? []).map(({ open }) => open));
  return (
    <Screen title={t('common:destinations.workload')} action={<LiveMark />}>
      <TeamPageSwitch current="workload" />
      <Column {...touch}>
        <QueryView query={{ ...workload, data }}>
          {(loads) =>
            loads
              .filter(({ employeeId, open }) => employeeId ?? open > 0)
              .map((load) => <LoadCard key={load.employeeId ?? ''} load={load} maxOpen={maxOpen} />)
          }
        </QueryView>
      </Column>
    </Screen>
  );
}
