import { zodResolver } from '@hookform/resolvers/zod';
import { organizationChanges, type Organization } from '@ttpm/domain/organizations/schemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { TimeZoneField } from '@/components/forms/TimeZoneField';
import { WeekdaysField } from '@/components/forms/WeekdaysField';
import { useSaveOrganization } from '@/hooks/settings/useOrganization';
import { useCan } from '@/hooks/workspaces/useWorkspace';

interface Props {
  organization: Organization;
  onClose: () => void;
}

export function OrganizationSheet({ organization, onClose }: Props) {
  const { t } = useTranslation(['settings', 'common']);
  const save = useSaveOrganization();
  const form = useForm({ resolver: zodResolver(organizationChanges), defaultValues: organization });
  const title = t('organization.edit');

  const { control } = form;
  const code = { control, autoCapitalize: 'characters', autoCorrect: false } as const;
  return (
    <FormSheet
      title={title}
      form={form}
      onSubmit={(values) => save(title, organization, values)}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('common:workspaces.organizationName')} />
      {useCan('ownOrganization') && (
        <TextField
          {...code}
          name="localCurrency"
          label={t('common:fields.localCurrency')}
          hint={t('organization.currencyHint')}
        />
      )}
      <TimeZoneField
        control={control}
        name="timeZone"
        label={t('common:fields.timeZone')}
        hint={t('common:workspaces.timeZoneHint')}
      />
      <WeekdaysField
        control={control}
        name="weekend"
        label={t('fields.weekend')}
        hint={t('organization.weekendHint')}
      />
      <TextField
        {...code}
        name="invoicePrefix"
        label={t('fields.invoicePrefix')}
        hint={t('organization.prefixHint')}
      />
    </FormSheet>
  );
}
