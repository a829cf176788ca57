import { zodResolver } from '@hookform/resolvers/zod';
import { roleChange, type Membership, type NewInvite } from '@ttpm/domain/organizations/schemas';
import { mayChangeRole, mayRemove } from '@ttpm/domain/people/membership';
import { can } from '@ttpm/domain/permissions';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useIsOnline } from '@/hooks/data/useOnline';
import {
  useChangeRole,
  useInvite,
  useRemoveMember,
  useTransferOwnership,
} from '@/hooks/people/useMembers';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { describeError } from '@/services/language/i18n';
import { showToast } from '@/stores/toast';
import { ConfirmedAction, OfflineNote } from './ConfirmedAction';
import { RoleField } from './RoleField';

/** Any member except the owner, whose membership can't be changed. */
type Member = Pick<Membership, 'id' | 'status'> & Pick<NewInvite, 'name' | 'email' | 'role'>;

function RoleSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation('people');
  const change = useChangeRole(member.id);
  const form = useForm({ resolver: zodResolver(roleChange), defaultValues: { role: member.role } });
  return (
    <FormSheet
      needsConnection
      title={t('member.roleOf', { name: member.name })}
      form={form}
      onSubmit={(values) => change.run(values)}
      onClose={onClose}
    >
      <RoleField control={form.control} name="role" hint={t('member.roleHint')} />
    </FormSheet>
  );
}

function Resend({ member: { email, name, role } }: { member: Member }) {
  const { t } = useTranslation('people');
  const invite = useInvite();
  const resend = () =>
    invite
      .run({ email, name, role })
      .then(() => t('invite.sent', { email }), describeError)
      .then(showToast);
  return (
    <Button
      kind="tinted"
      icon="send"
      label={t('invite.resend')}
      busy={invite.isRunning}
      disabled={!invite.isOnline}
      onPress={resend}
    />
  );
}

/** The actions that the user's role allows on a membership. There may be none. */
export function MemberActions({ member }: { member: Member }) {
  const { t } = useTranslation('people');
  const { role: standing } = useWorkspace();
  const pages = usePages();
  const isOnline = useIsOnline();
  const [isChangingRole, setChangingRole] = useState(false);
  const remove = useRemoveMember(member.id);
  const transfer = useTransferOwnership(member.id);
  const { name, status } = member;
  if (status === 'removed' || !mayRemove(standing, member)) return null;

  const removal = status === 'invited' ? 'withdraw' : 'remove';
  async function end() {
    await remove.run();
    // A withdrawn invite leaves the directory, while a former member keeps their page.
    if (removal === 'withdraw') pages.back('directory');
  }

  return (
    <Column gap="sm">
      <OfflineNote />
      {status === 'invited' && <Resend member={member} />}
      {mayChangeRole(standing, member) && (
        <Button
          kind="outlined"
          icon="shield"
          label={t('member.changeRole')}
          disabled={!isOnline}
          onPress={() => setChangingRole(true)}
        />
      )}
      {status === 'active' && can(standing, 'ownOrganization') && (
        <ConfirmedAction
          icon="key"
          label={t('member.transfer.label')}
          title={t('member.transfer.title', { name })}
          message={t('member.transfer.message')}
          onConfirm={() => transfer.run()}
        />
      )}
      <ConfirmedAction
        icon="user-x"
        label={t(`member.${removal}.label`)}
        title={t(`member.${removal}.title`, { name })}
        message={t(`member.${removal}.message`)}
        onConfirm={end}
      />
      {isChangingRole && <RoleSheet member={member} onClose={() => setChangingRole(false)} />}
    </Column>
  );
}
