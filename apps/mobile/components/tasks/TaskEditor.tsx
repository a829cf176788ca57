import { zodResolver } from '@hookform/resolvers/zod';
import {
  priorities,
  repeats,
  taskFields,
  type Task,
  type TaskChanges,
} from '@ttpm/domain/tasks/schemas';
import { withoutTicks } from '@ttpm/domain/tasks/steps';
import { blankFields } from '@ttpm/domain/tasks/task';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentsField, SelectField, TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { ReminderHint } from '@/components/reminders/ReminderHint';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { useCan } from '@/hooks/workspaces/useWorkspace';
import { DeadlineField } from './DeadlineField';
import { useAssigneeOptions, useProjectOptions } from './options';
import { StepsField } from './StepsField';
import { useReminderText } from './useReminderText';

const taskForm = taskFields
  .omit({ status: true, archived: true })
  .refine(({ dueAt, reminderMinutes }) => dueAt !== null || reminderMinutes === null, {
    path: ['reminderMinutes'],
    error: 'reminder_needs_date',
  });
const defaultReminderMinutes = [null, 0, 10, 30, 60, 180, 1440];

interface Props {
  /** The task as it was when the editor opened. Without one, it makes a new task. */
  task?: Task;
  /** What a new task starts with. */
  initial?: TaskChanges;
  onClose: () => void;
  onDeleted?: () => void;
}

export function TaskEditor({ task, initial, onClose, onDeleted }: Props) {
  const { t } = useTranslation(['tasks', 'common']);
  const isTeam = useCan('manageProjects');
  const { save, remove } = useTaskEdits();
  const reminderText = useReminderText();
  const [assignees, projects] = [useAssigneeOptions(task), useProjectOptions(task)];
  const [isDeleting, setDeleting] = useState(false);
  const form = useForm({
    resolver: zodResolver(taskForm),
    defaultValues: task
      ? { ...task, steps: withoutTicks(task.steps) }
      : { ...blankFields, ...initial },
  });
  const { control } = form;
  const due = useController({ control, name: 'dueAt' });
  const needsPhoto = useController({ control, name: 'needsPhoto' }).field;
  const reminders = [...new Set([...defaultReminderMinutes, task?.reminderMinutes ?? null])];
  const needsDate = !due.field.value && form.watch('reminderMinutes') !== null;

  function changeDeadline(dueAt: string | null) {
    due.field.onChange(dueAt);
    if (form.formState.isSubmitted) void form.trigger('reminderMinutes');
  }

  async function deleteTask(deleted: Task) {
    await remove(deleted);
    onClose();
    onDeleted?.();
  }

  return (
    <FormSheet
      title={t(task ? 'editTask' : 'newTask')}
      form={form}
      onSubmit={(fields) => save(task, fields)}
      onClose={onClose}
    >
      <TextField control={control} name="title" label={t('fields.title')} autoFocus={!task} />
      <TextField control={control} name="notes" label={t('fields.notes')} multiline />
      {isTeam && (
        <>
          <SelectField
            control={control}
            name="assigneeId"
            label={t('fields.assigneeId')}
            options={assignees}
          />
          <SelectField
            control={control}
            name="projectId"
            label={t('fields.projectId')}
            options={projects}
          />
        </>
      )}
      <DeadlineField
        label={t(isTeam ? 'deadline' : 'fields.dueAt')}
        fault={due.fieldState.error?.message}
        value={due.field.value}
        onChange={changeDeadline}
      />
      <StepsField control={control} name="steps" />
      {isTeam && (
        <Checkbox
          label={t('fields.needsPhoto')}
          caption={t('photos.neededHint')}
          value={needsPhoto.value}
          onChange={needsPhoto.onChange}
        />
      )}
      <SegmentsField
        control={control}
        name="priority"
        label={t('fields.priority')}
        options={priorities.map((value) => ({ value, label: t(`values.priority.${value}`) }))}
      />
      <SegmentsField
        control={control}
        name="repeat"
        label={t('fields.repeat')}
        options={repeats.map((value) => ({ value, label: t(`values.repeat.${value}`) }))}
      />
      <SelectField
        control={control}
        name="reminderMinutes"
        label={t('fields.reminderMinutes')}
        hint={needsDate ? t('reminder.needsDate') : undefined}
        options={reminders.map((value) => ({ value, label: reminderText(value) }))}
      />
      {form.watch('reminderMinutes') !== null && <ReminderHint />}
      {task && (
        <Button
          kind="plain"
          tone="danger"
          icon="trash-2"
          label={t('deleteTask')}
          onPress={() => setDeleting(true)}
        />
      )}
      {task && isDeleting && (
        <ConfirmSheet
          danger
          title={t('deleteQuestion')}
          message={t(isTeam ? 'deleteTeamWarning' : 'deleteWarning', { title: task.title })}
          confirmLabel={t('common:delete')}
          onConfirm={() => deleteTask(task)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
