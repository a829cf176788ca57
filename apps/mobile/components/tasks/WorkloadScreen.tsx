import type { Workload } from '@ttpm/domain/tasks/schemas';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RecordList } from '@/components/ui/RecordList';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useWorkload } from '@/hooks/tasks/useWorkload';
import { useHeldRows, useThumbRest } from '@/hooks/ui/useThumbRest';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { TeamPageSwitch } from './TeamPageSwitch';

type Load = Workload & { id: string; name: string };

const counts = [
  ['open', 'open'],
  ['inProgress', 'values.status.in_progress'],
  ['overdue', 'sections.overdue'],
  ['stuck', 'stuck.mark'],
  ['doneInLastWeek', 'finishedInLastWeek'],
] as const;

function Face({ load: { name, employeeId }, side }: { load: Load; side: number }) {
  return employeeId ? (
    <Avatar name={name} employeeId={employeeId} size={side} />
  ) : (
    <Icon name="inbox" size={20} />
  );
}

function LoadRow({ load, onPress }: { load: Load; onPress: () => void }) {
  const { t } = useTranslation('tasks');
  const { name, open, overdue, stuck, doneInLastWeek: done, hasLeft } = load;
  return (
    <ListRow
      title={name}
      caption={t('loadOfWeek', { open, done })}
      start={<Face load={load} side={36} />}
      end={
        <>
          {hasLeft && <Badge label={t('hasLeft')} />}
          {stuck > 0 && <Badge tone="warning" label={t('stuck.count', { number: stuck })} />}
          {overdue > 0 && <Badge tone="danger" label={t('overdueCount', { number: overdue })} />}
        </>
      }
      onPress={onPress}
    />
  );
}

export function WorkloadScreen() {
  const { t } = useTranslation(['tasks', 'common']);
  const pages = usePages();
  const workload = useWorkload();
  const { isResting, touch, drag } = useThumbRest();
  const loads = useMemo(
    () =>
      workload.data
        ?.filter(({ employeeId, open }) => employeeId ?? open > 0)
        .map((load) => ({
          ...load,
          id: load.employeeId ?? 'nobody',
          name: load.name ?? t('unassigned'),
        })),
    [workload.data, t],
  );
  const data = useHeldRows(loads, isResting, ({ id }) => id);

  function open({ employeeId, hasLeft }: Load) {
    const whose = employeeId ? `assigneeId=${employeeId}` : 'unassigned=true';
    pages.open(`team-tasks?${whose}${hasLeft ? '' : '&open=true'}`);
  }

  const columns: TableColumn<Load>[] = [
    {
      key: 'name',
      title: t('common:fields.name'),
      share: 2.5,
      sortValue: ({ name }) => name.toLowerCase(),
      cell: (load) => (
        <>
          <Face load={load} side={28} />
          <Text numberOfLines={1}>{load.name}</Text>
          {load.hasLeft && <Badge label={t('hasLeft')} />}
        </>
      ),
    },
    ...counts.map(([key, title]) => ({
      key,
      title: t(title),
      numeric: true,
      cell: (load: Load) => load[key],
      sortValue: (load: Load) => load[key],
      total: loads?.reduce((total, load) => total + load[key], 0),
    })),
  ];

  return (
    <RecordList
      dense
      title={t('common:destinations.workload')}
      action={<LiveMark />}
      list={{ ...workload, data }}
      empty={{ icon: 'users', message: t('empty.team') }}
      renderItem={(load) => <LoadRow load={load} onPress={() => open(load)} />}
      table={{ columns, onOpen: open }}
      listProps={{ ...touch, ...drag }}
    >
      <TeamPageSwitch current="workload" />
    </RecordList>
  );
}
