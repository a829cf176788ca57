import type { DirectoryEntry } from '@ttpm/domain/people/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, Fact, Line } from '@/components/ui/Card';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/money/useMoney';
import { useDirectoryEntry } from '@/hooks/people/useEmployees';
import { leftToRight, useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { EmployeeSheet } from './EmployeeSheet';
import { LeaveBalances } from './LeaveBalances';
import { MemberActions } from './MemberActions';
import { RoleBadges } from './PersonSummary';

function EmployeeDetail({ person }: { person: DirectoryEntry }) {
  const { t } = useTranslation(['people', 'common']);
  const format = useFormat();
  const money = useMoney();
  const pages = usePages();
  const { id, name, role, email, phone, hireDate, lastDay, baseSalary } = person;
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
        {lastDay && <Fact label={t('lastDay')} value={format.date(lastDay)} />}
        <Fact
          label={t('fields.baseSalary')}
          value={baseSalary ? money.show(baseSalary, person.salaryCurrency) : notSet}
          tone={baseSalary ? 'text' : 'warning'}
        />
      </Card>
      <SectionLabel>{t('balances')}</SectionLabel>
      <LeaveBalances {...person} />
      <Card>
        <Line
          icon="clock"
          title={t('common:destinations.attendance')}
          caption={t('attendanceHint')}
          onPress={() => pages.open(`team-attendance/${id}`)}
        />
      </Card>
      {role !== 'owner' && <MemberActions member={{ ...person, role, id: person.membershipId }} />}
    </>
  );
}

export function EmployeeScreen({ id }: { id: string }) {
  const { t } = useTranslation(['people', 'common']);
  const employee = useDirectoryEntry(id);
  const [edited, setEdited] = useState<DirectoryEntry>();
  const edit = employee.data && (
    <Button icon="edit-2" label={t('common:edit')} onPress={() => setEdited(employee.data)} />
  );
  return (
    <Screen title={t('employee')} backTo="directory" action={edit}>
      <QueryView query={employee}>{(person) => <EmployeeDetail person={person} />}</QueryView>
      {edited && <EmployeeSheet person={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
