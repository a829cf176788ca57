import type { User } from '@ttpm/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnPinCard } from '@/components/kiosks/OwnPinCard';
import { LeaveBalances } from '@/components/people/LeaveBalances';
import { SyncMark } from '@/components/sync/SyncMark';
import { Button } from '@/components/ui/Button';
import { Card, Fact, Line } from '@/components/ui/Card';
import { Hairline } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/States';
import { SectionLabel } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useOwnEmployee } from '@/hooks/people/useEmployees';
import { leftToRight, useFormat } from '@/hooks/ui/useFormat';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { LeaveOrganization } from './LeaveOrganization';
import { PhotoPicker } from './PhotoPicker';
import { ProfileSheet } from './ProfileSheet';

const ownPages = [
  { page: 'payslips', icon: 'credit-card' },
  { page: 'leave', icon: 'sun' },
  { page: 'attendance', icon: 'clock' },
] as const;

function Employment({ employeeId }: { employeeId: string }) {
  const { t } = useTranslation(['people', 'common']);
  const workspace = useWorkspace();
  const format = useFormat();
  const pages = usePages();
  return (
    <>
      <SectionLabel>{workspace.name}</SectionLabel>
      <QueryView query={useOwnEmployee(employeeId)}>
        {({ name, jobTitle, hireDate, leaveBalances }) => (
          <>
            <Card>
              <Fact label={t('profile.nameOnRecords')} value={name} />
              <Fact
                label={t('common:fields.role')}
                value={t(`common:values.role.${workspace.role}`)}
              />
              <Fact label={t('fields.jobTitle')} value={jobTitle || t('notSet')} />
              {hireDate && <Fact label={t('fields.hireDate')} value={format.date(hireDate)} />}
            </Card>
            <LeaveBalances leaveBalances={leaveBalances} />
          </>
        )}
      </QueryView>
      <Card>
        {ownPages.map(({ page, icon }) => (
          <Line
            key={page}
            icon={icon}
            title={t(`common:destinations.${page}`)}
            onPress={() => pages.open(page)}
          />
        ))}
      </Card>
      <OwnPinCard />
      {workspace.role !== 'owner' && <LeaveOrganization />}
    </>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation(['people', 'common']);
  const account = useAccount();
  const { employeeId } = useWorkspace();
  const [edited, setEdited] = useState<User>();
  const { id, name, email, phone } = account;
  return (
    <Screen
      title={t('common:destinations.profile')}
      action={<Button icon="edit-2" label={t('common:edit')} onPress={() => setEdited(account)} />}
    >
      <Card>
        <PhotoPicker name={name || email} />
        <SyncMark recordId={id} />
        <Hairline />
        <Fact label={t('common:fields.name')} value={name || t('notSet')} />
        <Fact label={t('common:fields.email')} value={email} />
        <Fact label={t('fields.phone')} value={phone ? leftToRight(phone) : t('notSet')} />
      </Card>
      {employeeId && <Employment employeeId={employeeId} />}
      {edited && <ProfileSheet account={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
