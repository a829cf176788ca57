import { priorities, statuses, type TaskFilter } from '@ttpm/domain/tasks/schemas';
import type { Status } from '@ttpm/domain/tasks/task';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Chips, type ChoiceProps } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';
import { PickerSheet } from '@/components/ui/Pickers';
import { useAssigneeOptions, useProjectOptions } from './options';

/** A chip that opens a list to pick from, and then shows what was picked. */
export function PickerChip<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.slice(1).find((option) => option.value === value);
  return (
    <>
      <Chip
        icon="chevron-down"
        label={chosen?.label ?? label}
        selected={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          value={value}
          options={options}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface Props {
  filter: TaskFilter;
  onChange: (changes: TaskFilter) => void;
}

export function TaskFilters({ filter, onChange }: Props) {
  const { t } = useTranslation(['tasks', 'common']);
  const assignees = useAssigneeOptions({ assigneeId: filter.assigneeId ?? null });
  const projects = useProjectOptions({ projectId: filter.projectId ?? null });
  const allOption = { value: undefined, label: t('common:all') };
  const toggle = (part: 'overdue' | 'archived', label: string) => (
    <Chip
      role="checkbox"
      label={label}
      selected={filter[part]}
      onPress={() => onChange({ [part]: !filter[part] })}
    />
  );

  return (
    <Column gap="none">
      <Chips<Status | 'open' | undefined>
        label={t('fields.status')}
        value={filter.status ?? (filter.open ? 'open' : undefined)}
        onChange={(value) =>
          onChange(
            value === 'open'
              ? { open: true, status: undefined }
              : { open: undefined, status: value },
          )
        }
        options={[
          allOption,
          { value: 'open', label: t('open') },
          ...statuses.map((value) => ({ value, label: t(`values.status.${value}`) })),
        ]}
      />
      <ChipRow>
        {toggle('overdue', t('sections.overdue'))}
        <PickerChip
          label={t('fields.assigneeId')}
          value={filter.unassigned ? null : filter.assigneeId}
          options={[allOption, ...assignees]}
          onChange={(id) => onChange({ assigneeId: id ?? undefined, unassigned: id === null })}
        />
        <PickerChip
          label={t('fields.projectId')}
          value={filter.projectId}
          options={[allOption, ...projects.filter(({ value }) => value)]}
          onChange={(id) => onChange({ projectId: id ?? undefined })}
        />
        <PickerChip
          label={t('fields.priority')}
          value={filter.priority}
          options={[
            allOption,
            ...priorities.map((value) => ({ value, label: t(`values.priority.${value}`) })),
          ]}
          onChange={(priority) => onChange({ priority })}
        />
        {toggle('archived', t('fields.archived'))}
      </ChipRow>
    </Column>
  );
}
