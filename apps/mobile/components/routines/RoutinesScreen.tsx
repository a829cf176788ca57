import { addDays, datesFrom } from '@ttpm/domain/calendar';
import type { Routine } from '@ttpm/domain/routines/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { TeamPageSwitch } from '@/components/tasks/TeamPageSwitch';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RecordList } from '@/components/ui/RecordList';
import type { TableColumn } from '@/components/ui/Table';
import { useColleagueNames } from '@/hooks/projects/useColleagueNames';
import { useMoment, useRecentRoutineDays } from '@/hooks/routines/useRoutineDays';
import { useRoutines } from '@/hooks/routines/useRoutines';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { OutcomeStrip } from './Outcomes';
import { RoutineEditor } from './RoutineEditor';
import { useScheduleWords } from './useScheduleWords';

const daysShown = 7;
const stateOrder: Routine['state'][] = ['active', 'paused', 'ended'];

export function RoutinesScreen() {
  const { t } = useTranslation(['routines', 'tasks', 'common']);
  const pages = usePages();
  const routines = useRoutines();
  const names = useColleagueNames();
  const scheduleOf = useScheduleWords('short');
  const { now, today } = useMoment();
  const days = useRecentRoutineDays(today, daysShown).data?.items ?? [];
  const [isAdding, setAdding] = useState(false);

  const dates = datesFrom(addDays(today, 1 - daysShown), today);
  const all = routines.data;
  const data = all && stateOrder.flatMap((wanted) => all.filter(({ state }) => state === wanted));
  const add = () => setAdding(true);
  const open = ({ id }: Routine) => pages.open(`routines/${id}`);

  const standing = ({ id, state }: Routine) => (
    <Column gap="xs" style={{ alignItems: 'flex-end' }}>
      {state === 'active' ? (
        <OutcomeStrip dates={dates} days={days.filter((day) => day.routineId === id)} now={now} />
      ) : (
        <Badge label={t(`values.state.${state}`)} />
      )}
      <SyncMark recordId={id} />
    </Column>
  );
  const titleOf = ({ title }: Routine) => title;
  const columns: TableColumn<Routine>[] = [
    { key: 'title', title: t('tasks:fields.title'), share: 2, cell: titleOf, sortValue: titleOf },
    {
      key: 'when',
      title: t('when'),
      share: 2,
      cell: scheduleOf,
      sortValue: ({ dueNextDay, dueTime }) => `${Number(dueNextDay)}${dueTime}`,
    },
    {
      key: 'people',
      title: t('fields.peopleIds'),
      share: 3,
      cell: ({ peopleIds }) => peopleIds.flatMap((id) => names.get(id) ?? []).join(t('separator')),
    },
    { key: 'days', title: t('lastWeek'), share: 1.3, cell: standing },
  ];

  return (
    <>
      <RecordList
        dense
        title={t('title')}
        action={<Button icon="plus" label={t('newRoutine')} onPress={add} />}
        list={{ ...routines, data }}
        renderItem={(routine) => (
          <ListRow
            title={routine.title}
            caption={scheduleOf(routine)}
            end={standing(routine)}
            onPress={() => open(routine)}
          />
        )}
        table={{ columns, onOpen: open }}
        empty={{
          icon: 'rotate-cw',
          message: t('empty'),
          action: { label: t('createFirst'), onPress: add },
        }}
      >
        <TeamPageSwitch current="routines" />
      </RecordList>
      {isAdding && <RoutineEditor onClose={() => setAdding(false)} />}
    </>
  );
}
