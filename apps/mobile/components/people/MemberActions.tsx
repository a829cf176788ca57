import { zodResolver } from '@hookform/resolvers/zod';
import { roleChange, type RoleChange } from '@ttpm/domain/organizations/schemas';
import { mayChangeRole, mayGrant } from '@ttpm/domain/people/membership';
import type { DirectoryEntry } from '@ttpm/domain/people/schemas';
import { can } from '@ttpm/domain/permissions';
import { dateIn } from '@ttpm/domain/zones';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useDeleteEmployee } from '@/hooks/people/useEmployees';
import { useChangeRole, useRemoveMember, useTransferOwnership } from '@/hooks/people/useMembers';
import { useNow } from '@/hooks/ui/useNow';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { ConfirmedAction, OfflineNote } from './ConfirmedAction';
import { InviteActions } from './InviteActions';
import { RoleField } from './RoleField';

interface Props {
  person: DirectoryEntry;
  /** The record may no longer exist. */
  onGone: () => void;
}

function ChangeRole({ person, role }: Pick<Props, 'person'> & RoleChange) {
  const { t } = useTranslation('people');
  const [isOpen, setOpen] = useState(false);
  const change = useChangeRole(person.membershipId);
  const form = useForm({ resolver: zodResolver(roleChange), defaultValues: { role } });
  function open() {
    form.reset({ role });
    setOpen(true);
  }
  return (
    <>
      <Button
        kind="outlined"
        icon="shield"
        label={t('member.changeRole')}
        disabled={!change.isOnline}
        onPress={open}
      />
      {isOpen && (
        <FormSheet
          needsConnection
          title={t('member.roleOf', { name: person.name })}
          form={form}
          onSubmit={(values) => change.run(values)}
          onClose={() => setOpen(false)}
        >
          <RoleField control={form.control} name="role" hint={t('member.roleHint')} />
        </FormSheet>
      )}
    </>
  );
}

function Remove({ person }: Pick<Props, 'person'>) {
  const { t } = useTranslation('people');
  const today = dateIn(useNow(), useWorkspace().timeZone);
  const remove = useRemoveMember(person.membershipId);
  const usual = person.lastDay ?? today;
  const { control, getValues } = useForm({ values: { lastDay: usual } });
  function confirm() {
    const { lastDay } = getValues();
    // Left to the server, the usual day also suits someone who never started.
    return remove.run(lastDay === usual ? {} : { lastDay });
  }
  return (
    <ConfirmedAction
      icon="user-x"
      label={t('member.remove.label')}
      title={t('member.remove.title', { name: person.name })}
      message={t('member.remove.message')}
      onConfirm={confirm}
    >
      <DateField
        control={control}
        name="lastDay"
        label={t('fields.lastDay')}
        hint={t('lastDayHint')}
        min={person.hireDate ?? undefined}
      />
    </ConfirmedAction>
  );
}

/** The actions that the user's role allows on someone's access. There may be none. */
export function MemberActions({ person, onGone }: Props) {
  const { t } = useTranslation('people');
  const { role: standing } = useWorkspace();
  const withdrawal = useRemoveMember(person.membershipId);
  const deletion = useDeleteEmployee(person.id);
  const transfer = useTransferOwnership(person.membershipId);
  const { name, role, status, hasAccount } = person;
  const mayManage = mayChangeRole(standing, person);
  const mayInvite = !hasAccount && (status === 'removed' || mayGrant(standing, role));
  if (role === 'owner' || !(mayManage || mayInvite)) return null;

  return (
    <Column gap="sm">
      <OfflineNote />
      {mayInvite && <InviteActions person={person} />}
      {hasAccount && <ChangeRole person={person} role={role} />}
      {hasAccount && can(standing, 'ownOrganization') && (
        <ConfirmedAction
          icon="key"
          label={t('member.transfer.label')}
          title={t('member.transfer.title', { name })}
          message={t('member.transfer.message')}
          onConfirm={() => transfer.run()}
        />
      )}
      {status === 'invited' && (
        <ConfirmedAction
          icon="x"
          label={t('member.withdraw.label')}
          title={t('member.withdraw.title', { name })}
          message={t('member.withdraw.message')}
          onConfirm={() => withdrawal.run({}).then((left) => left.status === 'removed' && onGone())}
        />
      )}
      {status === 'active' && mayManage && <Remove person={person} />}
      {status === 'active' && !hasAccount && (
        <ConfirmedAction
          icon="trash-2"
          label={t('member.delete.label')}
          title={t('member.delete.title', { name })}
          message={t('member.delete.message')}
          onConfirm={() => deletion.run().then(onGone)}
        />
      )}
    </Column>
  );
}
