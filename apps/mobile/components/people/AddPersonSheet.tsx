import { zodResolver } from '@hookform/resolvers/zod';
import { newPersonForm } from '@ttpm/domain/people/forms';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useCurrencyOptions } from '@/components/books/forms';
import { DateField, SegmentsField, TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AmountField } from '@/components/money/AmountField';
import { Checkbox } from '@/components/ui/Checkbox';
import { Row } from '@/components/ui/Layout';
import { useAddEmployee } from '@/hooks/people/useEmployees';
import { useInvite } from '@/hooks/people/useMembers';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { describeError } from '@/services/language/i18n';
import { showToast } from '@/stores/toast';
import { EmailField, NameField } from './ContactFields';
import { RoleField } from './RoleField';

export function AddPersonSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['people', 'common']);
  const { localCurrency } = useWorkspace();
  const currencies = useCurrencyOptions();
  const add = useAddEmployee();
  const invite = useInvite();
  const form = useForm({
    resolver: zodResolver(newPersonForm),
    defaultValues: {
      name: '',
      jobTitle: '',
      phone: '',
      email: '',
      hasStartDate: false,
      hireDate: null,
      baseSalary: '',
      salaryCurrency: localCurrency,
      invitesNow: true,
      role: 'employee' as const,
    },
  });

  async function save({ invitesNow, role, ...person }: z.output<typeof newPersonForm>) {
    const { id: employeeId, name, email } = await add.run(person);
    if (!email || !invitesNow) return showToast(t('add.done', { name }));
    // The person is on the list by now, so a failed invite must not keep the form open.
    await invite
      .run({ employeeId, name, email, role })
      .then(
        () => t('invite.sent', { email }),
        (error) => `${t('add.done', { name })} ${describeError(error)}`,
      )
      .then(showToast);
  }

  const { control, watch, setValue } = form;
  const hasEmail = watch('email').trim() !== '';
  return (
    <FormSheet
      needsConnection
      title={t('add.title')}
      submitLabel={t('add.submit')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <NameField control={control} name="name" hint={t('add.nameHint')} autoFocus />
      <Row wrap gap="md">
        <TextField grow control={control} name="jobTitle" label={t('fields.jobTitle')} />
        <TextField grow control={control} name="phone" label={t('fields.phone')} inputMode="tel" />
      </Row>
      <EmailField control={control} name="email" />
      {hasEmail && (
        <Checkbox
          label={t('add.invitesNow')}
          value={watch('invitesNow')}
          onChange={(value) => setValue('invitesNow', value)}
        />
      )}
      {hasEmail && watch('invitesNow') && <RoleField control={control} name="role" />}
      <SegmentsField
        control={control}
        name="hasStartDate"
        label={t('add.start')}
        options={[
          { value: false, label: t('add.alreadyWorks') },
          { value: true, label: t('add.startsOnDate') },
        ]}
      />
      {watch('hasStartDate') && (
        <DateField control={control} name="hireDate" label={t('fields.hireDate')} />
      )}
      <Row wrap gap="md">
        <AmountField
          grow
          control={control}
          name="baseSalary"
          label={t('fields.baseSalary')}
          currency={watch('salaryCurrency')}
        />
        <SegmentsField
          grow
          control={control}
          name="salaryCurrency"
          label={t('fields.salaryCurrency')}
          options={currencies}
        />
      </Row>
    </FormSheet>
  );
}
