import { priorities, statuses, type TaskFilter } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Labelled } from '@/components/forms/Fields';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip, ChipRow, type ChoiceProps, type Option } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { PickerSheet } from '@/components/ui/Pickers';
import { Sheet } from '@/components/ui/Sheet';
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

const toggles = [
  ['overdue', 'sections.overdue'],
  ['stuck', 'stuck.mark'],
  ['archived', 'fields.archived'],
] as const;

/** The choices that a filter offers for a task's person, project and priority. */
function useFilterOptions(filter: TaskFilter) {
  const { t } = useTranslation('tasks');
  const projects = useProjectOptions({ projectId: filter.projectId ?? null });
  return {
    assignees: useAssigneeOptions({ assigneeId: filter.assigneeId ?? null }),
    projects: projects.filter(({ value }) => value),
    priorities: priorities.map((value) => ({ value, label: t(`values.priority.${value}`) })),
  };
}

function FilterFields({ filter, onChange }: Props) {
  const { t } = useTranslation(['tasks', 'common']);
  const options = useFilterOptions(filter);
  const all = { value: undefined, label: t('common:all') };
  const statusOptions = [
    all,
    { value: 'open', label: t('open') },
    ...statuses.map((value) => ({ value, label: t(`values.status.${value}`) })),
  ] as const;
  const status = filter.status ?? (filter.open ? 'open' : undefined);

  return (
    <>
      <Labelled label={t('fields.status')}>
        <Row wrap role="radiogroup" aria-label={t('fields.status')} style={{ rowGap: 0 }}>
          {statusOptions.map(({ value, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={value === status}
              onPress={() =>
                onChange({ open: value === 'open', status: value === 'open' ? undefined : value })
              }
            />
          ))}
        </Row>
      </Labelled>
      <Labelled label={t('filters.only')}>
        <Row wrap style={{ rowGap: 0 }}>
          {toggles.map(([part, label]) => (
            <Chip
              key={part}
              role="checkbox"
              label={t(label)}
              selected={filter[part]}
              onPress={() => onChange({ [part]: !filter[part] })}
            />
          ))}
        </Row>
        <Row wrap style={{ rowGap: 0 }}>
          <PickerChip
            label={t('fields.assigneeId')}
            value={filter.unassigned ? null : filter.assigneeId}
            options={[all, ...options.assignees]}
            onChange={(id) => onChange({ assigneeId: id ?? undefined, unassigned: id === null })}
          />
          <PickerChip
            label={t('fields.projectId')}
            value={filter.projectId}
            options={[all, ...options.projects]}
            onChange={(id) => onChange({ projectId: id ?? undefined })}
          />
          <PickerChip
            label={t('fields.priority')}
            value={filter.priority}
            options={[all, ...options.priorities]}
            onChange={(priority) => onChange({ priority })}
          />
        </Row>
      </Labelled>
    </>
  );
}

/** Opens the sheet of filters, and says how many are in use. They apply as they are chosen. */
export function FilterButton({ onClear, ...props }: Props & { onClear: () => void }) {
  const { t } = useTranslation('tasks');
  const [isOpen, setOpen] = useState(false);
  const number = Object.keys(props.filter).filter((part) => part !== 'search').length;
  const close = () => setOpen(false);
  const footer = (
    <Row wrap>
      <Button grow kind="outlined" tone="text" label={t('clearFilters')} onPress={onClear} />
      <Button grow label={t('filters.show')} onPress={close} />
    </Row>
  );
  return (
    <>
      {number > 0 ? (
        <Button
          kind="plain"
          icon="filter"
          label={`${number}`}
          name={t('filters.inUse', { number })}
          onPress={() => setOpen(true)}
        />
      ) : (
        <IconButton icon="filter" label={t('filters.title')} onPress={() => setOpen(true)} />
      )}
      {isOpen && (
        <Sheet title={t('filters.title')} footer={footer} onClose={close}>
          <FilterFields {...props} />
        </Sheet>
      )}
    </>
  );
}

/** A chip for each filter in use. Tapping one takes it off. */
export function FilterChips({ filter, onChange }: Props) {
  const { t } = useTranslation('tasks');
  const options = useFilterOptions(filter);
  const labelIn = (list: Option<unknown>[], wanted: unknown, otherwise: string) =>
    wanted ? (list.find(({ value }) => value === wanted)?.label ?? otherwise) : undefined;
  const labels = {
    open: filter.open && t('open'),
    status: filter.status && t(`values.status.${filter.status}`),
    ...Object.fromEntries(toggles.map(([part, label]) => [part, filter[part] && t(label)])),
    unassigned: filter.unassigned && t('unassigned'),
    assigneeId: labelIn(options.assignees, filter.assigneeId, t('fields.assigneeId')),
    projectId: labelIn(options.projects, filter.projectId, t('fields.projectId')),
    priority: labelIn(options.priorities, filter.priority, t('fields.priority')),
  };
  const chips = Object.entries(labels).flatMap(([part, label]) =>
    label ? (
      <Chip
        key={part}
        selected
        icon="x"
        label={label}
        onPress={() => onChange({ [part]: undefined })}
      />
    ) : (
      []
    ),
  );
  return chips.length > 0 && <ChipRow>{chips}</ChipRow>;
}
