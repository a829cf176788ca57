import { zodResolver } from '@hookform/resolvers/zod';
import { newAssignment } from '@ttpm/domain/schedule/schemas';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, SelectField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import type { Option } from '@/components/ui/Choices';
import { useScheduleEdits } from '@/hooks/schedule/useSchedule';
import { useFormat } from '@/hooks/ui/useFormat';
import { PeopleField } from './PeopleField';

const assignmentForm = newAssignment.omit({ orgId: true }).required();

export interface AssignmentDraft {
  employeeIds: string[];
  shiftId: string | null;
}

interface Props {
  draft: AssignmentDraft;
  people: Option<string>[];
  shifts: Option<string | null>[];
  onClose: () => void;
}

export function AssignSheet({ draft, people, shifts, onClose }: Props) {
  const { t } = useTranslation('schedule');
  const { assign } = useScheduleEdits();
  const form = useForm({
    resolver: zodResolver(assignmentForm),
    defaultValues: { ...draft, startsOn: useFormat().today() },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'employeeIds' });
  return (
    <FormSheet title={t('assign.title')} form={form} onSubmit={assign} onClose={onClose}>
      <PeopleField
        options={people}
        value={field.value}
        onChange={field.onChange}
        fault={fieldState.error?.message}
      />
      <SelectField control={control} name="shiftId" label={t('assign.shift')} options={shifts} />
      <DateField
        control={control}
        name="startsOn"
        label={t('assign.from')}
        hint={t('assign.fromHint')}
      />
    </FormSheet>
  );
}
