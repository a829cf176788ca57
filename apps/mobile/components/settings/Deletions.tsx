import { foldForSearch } from '@ttpm/domain/text';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Labelled } from '@/components/forms/Fields';
import { ConfirmedAction } from '@/components/people/ConfirmedAction';
import { Note } from '@/components/ui/Badge';
import { Input } from '@/components/ui/Input';
import { useUserId } from '@/hooks/account/useAccount';
import { useDeleteOrganization } from '@/hooks/settings/useOrganization';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { useWorkspaces } from '@/hooks/workspaces/useWorkspaces';
import { deleteAccount } from '@/services/account/deleteAccount';

export function DeleteOrganization() {
  const { t } = useTranslation('settings');
  const { name } = useWorkspace();
  const deletion = useDeleteOrganization();
  const [typed, setTyped] = useState('');
  const prompt = t('deleteOrganization.prompt');
  return (
    <ConfirmedAction
      icon="trash-2"
      label={t('deleteOrganization.label')}
      title={t('deleteOrganization.title', { name })}
      message={t('deleteOrganization.message')}
      confirmDisabled={foldForSearch(typed) !== foldForSearch(name)}
      onConfirm={() => deletion.run().then(() => router.replace('/choose'))}
    >
      <Labelled label={prompt}>
        <Input label={prompt} value={typed} onChangeText={setTyped} autoCorrect={false} />
      </Labelled>
    </ConfirmedAction>
  );
}

export function DeleteAccount() {
  const { t } = useTranslation('settings');
  const userId = useUserId();
  const owned = useWorkspaces().data?.find(({ role }) => role === 'owner');
  return (
    <ConfirmedAction
      icon="user-x"
      label={t('deleteAccount.label')}
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirmDisabled={Boolean(owned)}
      onConfirm={() => deleteAccount(userId)}
    >
      {owned && (
        <Note tone="warning" label={t('errors.owns_organization', { orgName: owned.name })} />
      )}
    </ConfirmedAction>
  );
}
