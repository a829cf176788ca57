import { useTranslation } from 'react-i18next';
import { SignOut } from '@/components/account/SignOut';
import { SellerCard } from '@/components/books/SellerCard';
import { MorningMailCard } from '@/components/routines/MorningMailCard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useCan } from '@/hooks/workspaces/useWorkspace';
import { AppearanceCard } from './AppearanceCard';
import { BackupCard } from './BackupCard';
import { DeleteAccount, DeleteOrganization } from './Deletions';
import { OrganizationCard } from './OrganizationCard';
import { DevicesCard, PasskeysCard } from './SignInCards';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen title={t('common:destinations.settings')} subtitle={useAccount().email}>
      {useCan('editSettings') && (
        <>
          <SectionLabel>{t('organization.title')}</SectionLabel>
          <OrganizationCard />
          <SellerCard />
          <SectionLabel>{t('backups.title')}</SectionLabel>
          <BackupCard />
        </>
      )}
      {useCan('manageProjects') && <MorningMailCard />}
      <SectionLabel>{t('appearance')}</SectionLabel>
      <AppearanceCard />
      <SectionLabel>{t('passkeys.title')}</SectionLabel>
      <PasskeysCard />
      <SectionLabel>{t('devices.title')}</SectionLabel>
      <DevicesCard />
      <SectionLabel>{t('account')}</SectionLabel>
      <SignOut
        renderButton={(onPress) => (
          <Button
            kind="outlined"
            icon="log-out"
            label={t('common:account.signOut')}
            onPress={onPress}
          />
        )}
      />
      {useCan('ownOrganization') && <DeleteOrganization />}
      <DeleteAccount />
    </Screen>
  );
}
