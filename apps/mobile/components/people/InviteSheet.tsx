import { zodResolver } from '@hookform/resolvers/zod';
import { newInvite } from '@ttpm/domain/organizations/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SegmentsField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { useInvite, type InviteFields } from '@/hooks/people/useMembers';
import { problemOf } from '@/services/api/ApiError';
import { showToast } from '@/stores/toast';
import { EmailField, NameField } from './ContactFields';
import { RoleField } from './RoleField';

const inviteForm = newInvite
  .pick({ email: true, name: true, role: true })
  .extend({ isSamePerson: z.boolean().optional() });

/** The former member whose address was typed under another name. */
interface FormerHolder {
  email: string;
  name: string;
  employeeId: string;
}

interface Props {
  title: string;
  /** The record that the invite is for. Without one, it adds somebody. */
  person?: InviteFields;
  onClose: () => void;
}

export function InviteSheet({ title, person, onClose }: Props) {
  const { t } = useTranslation(['people', 'common']);
  const invite = useInvite();
  const [former, setFormer] = useState<FormerHolder>();
  const form = useForm<z.input<typeof inviteForm>, unknown, z.output<typeof inviteForm>>({
    resolver: zodResolver(inviteForm),
    defaultValues: person ?? { email: '', name: '', role: 'employee' as const },
  });

  async function send({ isSamePerson, ...fields }: z.infer<typeof inviteForm>) {
    const { email } = fields;
    const isAnswered = former?.email === email && isSamePerson !== undefined;
    const answer = isSamePerson ? { employeeId: former?.employeeId } : { newPerson: true };
    try {
      await invite.run({ ...fields, employeeId: person?.employeeId, ...(isAnswered && answer) });
    } catch (error) {
      const { code, details } = problemOf(error);
      if (code === 'same_or_new_person') {
        form.setValue('isSamePerson', undefined);
        setFormer({ email, name: `${details?.name}`, employeeId: `${details?.employeeId}` });
      }
      throw error;
    }
    showToast(t('invite.sent', { email }));
  }

  const { control } = form;
  return (
    <FormSheet
      needsConnection
      title={title}
      submitLabel={t('invite.send')}
      form={form}
      onSubmit={send}
      onClose={onClose}
    >
      <EmailField
        control={control}
        name="email"
        hint={t('invite.hint')}
        autoFocus={!person?.email}
      />
      <NameField
        control={control}
        name="name"
        hint={person && t('invite.seesRecords', { name: person.name })}
      />
      <RoleField control={control} name="role" />
      {former && (
        <SegmentsField
          control={control}
          name="isSamePerson"
          label={t('invite.isSamePerson', { name: former.name })}
          hint={t('invite.samePersonHint')}
          options={[
            { value: true, label: t('invite.samePerson') },
            { value: false, label: t('invite.newPerson') },
          ]}
        />
      )}
    </FormSheet>
  );
}

export function InviteButton() {
  const { t } = useTranslation('people');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button icon="user-plus" label={t('invite.open')} onPress={() => setOpen(true)} />
      {isOpen && <InviteSheet title={t('invite.title')} onClose={() => setOpen(false)} />}
    </>
  );
}
