import { zodResolver } from '@hookform/resolvers/zod';
import { accountChanges, type User } from '@ttpm/domain/accounts/schemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { useProfileEdits } from '@/hooks/profile/useProfileEdits';

const profileForm = accountChanges.pick({ name: true, phone: true }).required();

export function ProfileSheet({ account, onClose }: { account: User; onClose: () => void }) {
  const { t } = useTranslation(['people', 'common']);
  const edits = useProfileEdits();
  const form = useForm({
    resolver: zodResolver(profileForm),
    defaultValues: { name: account.name, phone: account.phone ?? '' },
  });
  const save = ({ name, phone }: z.infer<typeof profileForm>) =>
    edits.save({
      ...(name !== account.name && { name }),
      ...(phone !== (account.phone ?? '') && { phone }),
    });

  const { control } = form;
  return (
    <FormSheet title={t('profile.edit')} form={form} onSubmit={save} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('common:fields.name')}
        hint={t('profile.nameHint')}
        autoComplete="name"
      />
      <TextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </FormSheet>
  );
}
