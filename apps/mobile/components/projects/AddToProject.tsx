import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadlineChips } from '@/components/tasks/DeadlineField';
import { useAssigneeOptions } from '@/components/tasks/options';
import { QuickAdd } from '@/components/tasks/QuickAdd';
import { PickerChip } from '@/components/tasks/TaskFilters';
import { ChipRow } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';

/** The person and the deadline stay chosen from one task to the next. */
export function AddToProject({ projectId }: { projectId: string }) {
  const { t } = useTranslation(['projects', 'tasks']);
  const assignees = useAssigneeOptions();
  const [assigneeId, setAssigneeId] = useState<string | null>(null);
  const [dueAt, setDueAt] = useState<string | null>(null);
  return (
    <Column gap="xs">
      <QuickAdd label={t('tasks:addTask')} fields={() => ({ projectId, assigneeId, dueAt })} />
      <ChipRow>
        <PickerChip
          label={t('assignTo')}
          options={assignees}
          value={assigneeId}
          onChange={setAssigneeId}
        />
        <DeadlineChips value={dueAt} onChange={setDueAt} />
      </ChipRow>
    </Column>
  );
}
