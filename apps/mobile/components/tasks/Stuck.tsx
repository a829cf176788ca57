import { zodResolver } from '@hookform/resolvers/zod';
import { stuckReason, type Task } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { useTaskReports } from '@/hooks/tasks/useTaskReports';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { describeError } from '@/services/language/i18n';
import { showToast } from '@/stores/toast';

const stuckForm = z.object({ reason: stuckReason });

function StuckSheet({ task, onClose }: { task: Task; onClose: () => void }) {
  const { t } = useTranslation('tasks');
  const { setStuck } = useTaskReports(task);
  const form = useForm({ resolver: zodResolver(stuckForm), defaultValues: { reason: '' } });
  return (
    <FormSheet
      title={t('stuck.report')}
      form={form}
      submitLabel={t('stuck.send')}
      onSubmit={({ reason }) => setStuck(reason)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('stuck.question')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

/** For the holder of an open task. */
export function StuckButton({ task }: { task: Task }) {
  const { t } = useTranslation('tasks');
  const { employeeId } = useWorkspace();
  const [isOpen, setOpen] = useState(false);
  const isOffered =
    employeeId &&
    employeeId === task.assigneeId &&
    !task.stuckAt &&
    !task.completedAt &&
    !task.archived;
  return (
    <>
      {isOffered && (
        <Button
          grow
          kind="outlined"
          tone="warning"
          icon="alert-triangle"
          label={t('stuck.report')}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <StuckSheet task={task} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Why a task is stuck, and the way to clear the mark. */
export function StuckNote({ task }: { task: Task }) {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  const { setStuck } = useTaskReports(task);
  if (!task.stuckAt || !task.stuckReason) return null;
  const label = t('stuck.note', { time: format.dateTime(task.stuckAt), reason: task.stuckReason });
  return (
    <>
      <Note tone="warning" icon="alert-triangle" label={label} />
      <Button
        kind="outlined"
        label={t('stuck.clear')}
        onPress={() => setStuck(null).catch((error) => showToast(describeError(error)))}
      />
    </>
  );
}
