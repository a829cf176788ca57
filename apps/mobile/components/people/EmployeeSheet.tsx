import { zodResolver } from '@hookform/resolvers/zod';
import { employeeForm } from '@ttpm/domain/people/forms';
import type { DirectoryEntry } from '@ttpm/domain/people/schemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Note } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { useSaveEmployee } from '@/hooks/people/useEmployees';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { EmailField, NameField } from './ContactFields';

interface Props {
  person: DirectoryEntry;
  onClose: () => void;
}

export function EmployeeSheet({ person, onClose }: Props) {
  const { t } = useTranslation(['people', 'common']);
  const workspace = useWorkspace();
  const save = useSaveEmployee();
  const { status, hasAccount, leaveBalances } = person;
  const form = useForm({
    resolver: zodResolver(employeeForm),
    defaultValues: {
      ...person,
      phone: person.phone ?? '',
      leaveBalances: { vacation: String(leaveBalances.vacation), sick: String(leaveBalances.sick) },
    },
  });
  const title = t('editPerson', { name: person.name });

  const { control } = form;
  const days = { control, grow: true, inputMode: 'numeric' } as const;
  return (
    <FormSheet
      title={title}
      form={form}
      onSubmit={(values) => save(title, person, values)}
      onClose={onClose}
    >
      <NameField control={control} name="name" />
      <TextField control={control} name="jobTitle" label={t('fields.jobTitle')} />
      <TextField control={control} name="phone" label={t('fields.phone')} inputMode="tel" />
      {status === 'active' && !hasAccount && <EmailField control={control} name="email" />}
      {mayActOn(workspace, person.id) ? (
        <>
          <DateField
            clearable
            control={control}
            name="hireDate"
            label={t('fields.hireDate')}
            hint={t('hireDateHint')}
          />
          <DateField
            clearable={status !== 'removed'}
            control={control}
            name="lastDay"
            label={t('fields.lastDay')}
            hint={t(status === 'removed' ? 'lastDayHint' : 'plannedLastDayHint')}
          />
          <Row gap="md">
            <TextField {...days} name="leaveBalances.vacation" label={t('vacationDays')} />
            <TextField {...days} name="leaveBalances.sick" label={t('sickDays')} />
          </Row>
        </>
      ) : (
        <Note icon="lock" label={t('ownTerms')} />
      )}
    </FormSheet>
  );
}
