import { zodResolver } from '@hookform/resolvers/zod';
import { requiredText } from '@ttpm/domain/fields';
import { newOrganization } from '@ttpm/domain/organizations/schemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { TimeZoneField } from '@/components/forms/TimeZoneField';
import { Fact } from '@/components/ui/Card';
import { useAccount } from '@/hooks/account/useAccount';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useCreateOrganization } from '@/hooks/workspaces/useWorkspaces';
import { deviceTimeZone } from '@/services/device/about';
import { currentLanguage } from '@/services/language/i18n';

const organizationForm = newOrganization.extend({ ownName: requiredText(100) });

interface Props {
  onCreated: (orgId: string) => void;
  onClose: () => void;
}

export function CreateOrganizationSheet({ onCreated, onClose }: Props) {
  const { t } = useTranslation();
  const account = useAccount();
  const rename = useOnlineAction((call, name: string) => call('PATCH /account', { name }));
  const create = useCreateOrganization();
  const form = useForm({
    resolver: zodResolver(organizationForm),
    defaultValues: {
      name: '',
      ownName: account.name,
      localCurrency: 'IQD',
      timeZone: deviceTimeZone(),
    },
  });

  async function save({ ownName, ...organization }: z.infer<typeof organizationForm>) {
    if (ownName !== account.name) await rename.run(ownName);
    onCreated((await create.run({ ...organization, language: currentLanguage() })).id);
  }

  const { control } = form;
  return (
    <FormSheet
      needsConnection
      title={t('workspaces.create')}
      submitLabel={t('create')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('workspaces.organizationName')} autoFocus />
      <TextField
        control={control}
        name="ownName"
        label={t('workspaces.yourName')}
        autoComplete="name"
      />
      <Fact label={t('fields.baseCurrency')} value="USD" />
      <TextField
        control={control}
        name="localCurrency"
        label={t('fields.localCurrency')}
        autoCapitalize="characters"
      />
      <TimeZoneField
        control={control}
        name="timeZone"
        label={t('fields.timeZone')}
        hint={t('workspaces.timeZoneHint')}
      />
    </FormSheet>
  );
}
