import type { DirectoryEntry } from '@ttpm/domain/people/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/data/useOnline';
import { useBringBack } from '@/hooks/people/useEmployees';
import { useInvite, type InviteFields } from '@/hooks/people/useMembers';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { shareLink } from '@/services/device/share';
import { describeError } from '@/services/language/i18n';
import { inviteLink } from '@/services/links/links';
import { showToast } from '@/stores/toast';
import { ConfirmedAction } from './ConfirmedAction';
import { InviteSheet } from './InviteSheet';

function OpenInvite({ membershipId, fields }: { membershipId: string; fields: InviteFields }) {
  const { t } = useTranslation('people');
  const { name: orgName } = useWorkspace();
  const invite = useInvite();
  const { email } = fields;
  const resend = () =>
    invite
      .run(fields)
      .then(() => t('invite.sent', { email }), describeError)
      .then(showToast);
  const share = () =>
    shareLink(t('invite.shareText', { orgName, email }), inviteLink(membershipId)).then(
      (outcome) => outcome === 'copied' && showToast(t('invite.copied')),
      () => showToast(t('invite.notShared')),
    );
  return (
    <>
      <Button kind="tinted" icon="share-2" label={t('invite.share')} onPress={share} />
      <Button
        kind="outlined"
        icon="send"
        label={t('invite.resend')}
        busy={invite.isRunning}
        disabled={!invite.isOnline}
        onPress={resend}
      />
    </>
  );
}

/** The ways to an account, or back onto the list, for someone who has no access now. */
export function InviteActions({ person }: { person: DirectoryEntry }) {
  const { t } = useTranslation('people');
  const isOnline = useIsOnline();
  const bringBack = useBringBack(person.id);
  const [isInviting, setInviting] = useState(false);
  const { id: employeeId, name, email, status } = person;
  const role = status === 'invited' && person.role !== 'owner' ? person.role : 'employee';
  const fields = { employeeId, name, email, role };
  const label = t(`invite.when.${status}`);
  return (
    <>
      {status === 'invited' && <OpenInvite membershipId={person.membershipId} fields={fields} />}
      <Button
        kind={status === 'invited' ? 'outlined' : 'tinted'}
        icon="mail"
        label={label}
        disabled={!isOnline}
        onPress={() => setInviting(true)}
      />
      {status === 'removed' && (
        <ConfirmedAction
          harmless
          icon="user-plus"
          label={t('member.bringBack.label')}
          title={t('member.bringBack.title', { name })}
          message={t('member.bringBack.message')}
          onConfirm={() => bringBack.run()}
        />
      )}
      {isInviting && (
        <InviteSheet title={label} person={fields} onClose={() => setInviting(false)} />
      )}
    </>
  );
}
