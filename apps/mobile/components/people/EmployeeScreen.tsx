import type { DirectoryEntry } from '@ttpm/domain/people/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KioskCard } from '@/components/kiosks/KioskCard';
import { EnterLeaveButton } from '@/components/leave/EnterLeaveButton';
import { PayCard } from '@/components/payroll/PayCard';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Fact, Line } from '@/components/ui/Card';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useDirectoryEntry } from '@/hooks/people/useEmployees';
import { leftToRight, useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { EmployeeSheet } from './EmployeeSheet';
import { LeaveBalances } from './LeaveBalances';
import { MemberActions } from './MemberActions';
import { RoleBadges } from './RoleBadges';

function EmployeeDetail({ person, onGone }: { person: DirectoryEntry; onGone: () => void }) {
  const { t } = useTranslation(['people', 'common']);
  const format = useFormat();
  const pages = usePages();
  const { id, name, email, phone, hireDate, lastDay } = person;
  const notSet = t('notSet');
  return (
    <>
      <Card>
        <Row gap="lg">
          <Avatar name={name} employeeId={id} size={64} />
          <Column gap="xs" grow>
            <Text variant="cardTitle">{name}</Text>
            {person.jobTitle ? <Text tone="secondary">{person.jobTitle}</Text> : null}
            <RoleBadges {...person} />
          </Column>
        </Row>
        <SyncMark recordId={id} />
        <Hairline />
        <Fact label={t('common:fields.email')} value={email || notSet} />
        <Fact label={t('fields.phone')} value={phone ? leftToRight(phone) : notSet} />
        <Fact label={t('fields.hireDate')} value={hireDate ? format.date(hireDate) : notSet} />
        {lastDay && <Fact label={t('fields.lastDay')} value={format.date(lastDay)} />}
      </Card>
      <PayCard employeeId={id} />
      <SectionLabel>{t('balances')}</SectionLabel>
      <LeaveBalances {...person} />
      <EnterLeaveButton person={person} />
      <Card>
        <Line
          icon="clock"
          title={t('common:destinations.attendance')}
          caption={t('attendanceHint')}
          onPress={() => pages.open(`team-attendance/${id}`)}
        />
      </Card>
      {person.status !== 'removed' && <KioskCard employeeId={id} />}
      <MemberActions person={person} onGone={onGone} />
    </>
  );
}

function EditButton({ person }: { person: DirectoryEntry | undefined }) {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<DirectoryEntry>();
  return (
    <>
      {person && <Button icon="edit-2" label={t('edit')} onPress={() => setEdited(person)} />}
      {edited && <EmployeeSheet person={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}

export function EmployeeScreen({ id }: { id: string }) {
  const { t } = useTranslation('people');
  const pages = usePages();
  const employee = useDirectoryEntry(id);
  return (
    <Screen title={t('employee')} backTo="directory" action={<EditButton person={employee.data} />}>
      <QueryView query={employee}>
        {(person) => <EmployeeDetail person={person} onGone={() => pages.back('directory')} />}
      </QueryView>
    </Screen>
  );
}

/** The same record, beside the directory's table. */
export function EmployeePane({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const employee = useDirectoryEntry(id);
  return (
    <>
      <Row spread>
        <EditButton person={employee.data} />
        <IconButton icon="x" label={t('close')} onPress={onClose} />
      </Row>
      <QueryView query={employee}>
        {(person) => <EmployeeDetail person={person} onGone={onClose} />}
      </QueryView>
    </>
  );
}
