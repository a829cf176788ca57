import type { Membership } from '@ttpm/domain/organizations/schemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOut } from '@/components/account/SignOut';
import { ConfirmedAction } from '@/components/people/ConfirmedAction';
import { PasskeyOffer } from '@/components/settings/Passkeys';
import { Header, HeaderButton } from '@/components/shell/Header';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Avatar } from '@/components/ui/Avatar';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ErrorNote, QueryView } from '@/components/ui/States';
import { useAccount } from '@/hooks/account/useAccount';
import {
  useAcceptInvite,
  useDeclineInvite,
  useOwnInvites,
  useWorkspaces,
} from '@/hooks/workspaces/useWorkspaces';
import { CreateOrganizationSheet } from './CreateOrganizationSheet';

const openWorkspace = (id: string) => router.replace(`/w/${id}`);

function InviteCard({ invite: { id, orgId, orgName, role } }: { invite: Membership }) {
  const { t } = useTranslation(['common', 'people']);
  const accept = useAcceptInvite();
  const decline = useDeclineInvite();
  // The error shows below the button.
  const onPress = () =>
    accept.run(id).then(
      () => openWorkspace(orgId),
      () => undefined,
    );
  return (
    <Card edge="gold">
      <Line
        icon="mail"
        title={orgName}
        caption={t('workspaces.invitedAs', { role: t(`values.role.${role}`) })}
      />
      <Button
        kind="gold"
        label={t('workspaces.accept')}
        busy={accept.isRunning}
        disabled={!accept.isOnline}
        onPress={onPress}
      />
      <ErrorNote error={accept.error} />
      <ConfirmedAction
        icon="x"
        label={t('people:invite.decline.label')}
        title={t('people:invite.decline.title', { orgName })}
        message={t('people:invite.decline.message')}
        onConfirm={() => decline.run(id)}
      />
    </Card>
  );
}

/** `inviteId` is the invite whose link opened the app. */
export function SwitcherScreen({ inviteId }: { inviteId?: string }) {
  const { t } = useTranslation();
  const { email } = useAccount();
  const workspaces = useWorkspaces();
  const invites = useOwnInvites().data?.items;
  const [isCreating, setCreating] = useState(false);
  const isLinkStale = inviteId && invites?.every(({ id }) => id !== inviteId);

  return (
    <>
      <Header title={t('appName')}>
        <SignOut
          renderButton={(onPress) => (
            <HeaderButton icon="log-out" label={t('account.signOut')} onPress={onPress} />
          )}
        />
      </Header>
      <SyncBanner />
      <Column role="main" grow>
        <Screen title={t('workspaces.title')} subtitle={email}>
          {isLinkStale && <Note tone="warning" label={t('workspaces.staleInvite')} />}
          {invites?.map((invite) => (
            <InviteCard key={invite.id} invite={invite} />
          ))}
          <QueryView query={workspaces}>
            {(items) =>
              items.map(({ id, kind, name, role }) => (
                <Card key={id} onPress={() => openWorkspace(id)}>
                  <Line
                    start={<Avatar name={kind === 'personal' ? t('workspaces.personal') : name} />}
                    title={kind === 'personal' ? t('workspaces.personal') : name}
                    caption={t(`values.role.${role}`)}
                    end={<Icon name="chevron-right" />}
                  />
                </Card>
              ))
            }
          </QueryView>
          <Button icon="plus" label={t('workspaces.create')} onPress={() => setCreating(true)} />
          <PasskeyOffer />
        </Screen>
      </Column>
      {isCreating && (
        <CreateOrganizationSheet onCreated={openWorkspace} onClose={() => setCreating(false)} />
      )}
    </>
  );
}
