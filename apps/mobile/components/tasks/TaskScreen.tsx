import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/States';
import { useTask } from '@/hooks/tasks/useTasks';
import { useCan, usePages } from '@/hooks/workspaces/useWorkspace';
import { TaskDetails } from './TaskDetails';

export function TaskScreen({ id }: { id: string }) {
  const { t } = useTranslation('tasks');
  const pages = usePages();
  const query = useTask(id);
  const teamList = useCan('manageTasks') ? 'team-tasks' : 'my-tasks';
  const list = useCan('ownRecords') ? teamList : '';
  return (
    <Screen title={query.data?.title ?? t('task')} backTo={list}>
      <QueryView query={query}>
        {(task) => <TaskDetails task={task} onDeleted={() => pages.back(list)} />}
      </QueryView>
    </Screen>
  );
}
