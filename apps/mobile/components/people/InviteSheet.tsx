import { zodResolver } from '@hookform/resolvers/zod';
import { newInvite } from '@ttpm/domain/organizations/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { useInvite } from '@/hooks/people/useMembers';
import { showToast } from '@/stores/toast';
import { RoleField } from './RoleField';

const inviteForm = newInvite.pick({ email: true, name: true, role: true });

function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['people', 'common']);
  const invite = useInvite();
  const form = useForm({
    resolver: zodResolver(inviteForm),
    defaultValues: { email: '', name: '', role: 'employee' as const },
  });

  async function send(values: z.infer<typeof inviteForm>) {
    await invite.run(values);
    showToast(t('invite.sent', { email: values.email }));
  }

  const { control } = form;
  return (
    <FormSheet
      needsConnection
      title={t('invite.title')}
      submitLabel={t('invite.send')}
      form={form}
      onSubmit={send}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="email"
        label={t('common:fields.email')}
        hint={t('invite.hint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <TextField
        control={control}
        name="name"
        label={t('common:fields.name')}
        autoCapitalize="words"
      />
      <RoleField control={control} name="role" />
    </FormSheet>
  );
}

export function InviteButton() {
  const { t } = useTranslation('people');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button icon="user-plus" label={t('invite.open')} onPress={() => setOpen(true)} />
      {isOpen && <InviteSheet onClose={() => setOpen(false)} />}
    </>
  );
}
