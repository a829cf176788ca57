import { zodResolver } from '@hookform/resolvers/zod';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { employeeForm, type DirectoryEntry } from '@ttpm/domain/people/schemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, SegmentsField, TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AmountField } from '@/components/money/AmountField';
import { Note } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { useSaveEmployee } from '@/hooks/people/useEmployees';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

export function EmployeeSheet({
  person,
  onClose,
}: {
  person: DirectoryEntry;
  onClose: () => void;
}) {
  const { t } = useTranslation(['people', 'common']);
  const workspace = useWorkspace();
  const save = useSaveEmployee();
  const { vacation, sick } = person.leaveBalances;
  const form = useForm({
    resolver: zodResolver(employeeForm),
    defaultValues: {
      ...person,
      baseSalary: person.baseSalary ?? '',
      leaveBalances: { vacation: String(vacation), sick: String(sick) },
    },
  });
  const currencies = [...new Set([baseCurrency, workspace.localCurrency])];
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
      <TextField control={control} name="name" label={t('common:fields.name')} />
      <TextField control={control} name="jobTitle" label={t('fields.jobTitle')} />
      {mayActOn(workspace, person.id) ? (
        <>
          <DateField
            clearable
            control={control}
            name="hireDate"
            label={t('fields.hireDate')}
            hint={t('hireDateHint')}
          />
          <SegmentsField
            control={control}
            name="salaryCurrency"
            label={t('fields.salaryCurrency')}
            options={currencies.map((currency) => ({ value: currency, label: currency }))}
          />
          <AmountField
            control={control}
            name="baseSalary"
            label={t('fields.baseSalary')}
            currency={form.watch('salaryCurrency')}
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
