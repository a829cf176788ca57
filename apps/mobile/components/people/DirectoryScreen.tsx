import type { DirectoryEntry } from '@ttpm/domain/people/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Menu } from '@/components/ui/Menu';
import { RecordList } from '@/components/ui/RecordList';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/money/useMoney';
import { useDirectory } from '@/hooks/people/useEmployees';
import { useUninvited } from '@/hooks/people/useInviteEveryone';
import { leftToRight, useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { AddPersonSheet } from './AddPersonSheet';
import { EmployeePane } from './EmployeeScreen';
import { InviteEveryoneSheet } from './InviteEveryoneSheet';
import { InviteSheet } from './InviteSheet';
import { AccessBadge } from './RoleBadges';

function PersonRow({ person }: { person: DirectoryEntry }) {
  const pages = usePages();
  return (
    <ListRow
      title={person.name}
      caption={person.jobTitle || person.email}
      start={<Avatar name={person.name} employeeId={person.id} />}
      end={
        <Column gap="none">
          <AccessBadge {...person} />
          <SyncMark recordId={person.id} />
        </Column>
      }
      onPress={() => pages.open(`directory/${person.id}`)}
    />
  );
}

const renderPerson = (person: DirectoryEntry) => <PersonRow person={person} />;

function useColumns(): TableColumn<DirectoryEntry>[] {
  const { t } = useTranslation(['people', 'common']);
  const format = useFormat();
  const money = useMoney();
  return [
    {
      key: 'name',
      title: t('common:fields.name'),
      share: 1.7,
      cell: ({ id, name }) => (
        <>
          <Avatar name={name} employeeId={id} size={32} />
          <Text grow variant="strong" numberOfLines={2}>
            {name}
          </Text>
        </>
      ),
      sortValue: ({ name }) => name,
    },
    {
      key: 'jobTitle',
      title: t('fields.jobTitle'),
      share: 1.2,
      cell: ({ jobTitle }) => jobTitle,
      sortValue: ({ jobTitle }) => jobTitle,
    },
    {
      key: 'role',
      title: t('common:fields.role'),
      cell: (person) => <AccessBadge {...person} />,
      sortValue: ({ status, hasAccount, role }) => `${status} ${Number(!hasAccount)} ${role}`,
    },
    { key: 'phone', title: t('fields.phone'), cell: ({ phone }) => phone && leftToRight(phone) },
    {
      key: 'hireDate',
      title: t('fields.hireDate'),
      cell: ({ hireDate }) => hireDate && format.date(hireDate),
      sortValue: ({ hireDate }) => hireDate ?? '',
    },
    {
      key: 'salary',
      title: t('fields.baseSalary'),
      numeric: true,
      cell: ({ baseSalary, salaryCurrency }) =>
        baseSalary && money.show(baseSalary, salaryCurrency),
      sortValue: ({ baseSalary }) => Number(baseSalary),
    },
  ];
}

function Actions() {
  const { t } = useTranslation('people');
  const pages = usePages();
  const hasUninvited = useUninvited().length > 0;
  const [sheet, setSheet] = useState<'add' | 'invite' | 'everyone'>();
  const close = () => setSheet(undefined);
  return (
    <Row gap="none">
      <Button icon="user-plus" label={t('add.open')} onPress={() => setSheet('add')} />
      <Menu
        label={t('moreWays')}
        items={[
          {
            icon: 'upload',
            label: t('import.title'),
            onPress: () => pages.open('directory/import'),
          },
          { icon: 'mail', label: t('invite.title'), onPress: () => setSheet('invite') },
          hasUninvited && {
            icon: 'send',
            label: t('everyone.title'),
            onPress: () => setSheet('everyone'),
          },
        ]}
      />
      {sheet === 'add' && <AddPersonSheet onClose={close} />}
      {sheet === 'invite' && <InviteSheet title={t('invite.title')} onClose={close} />}
      {sheet === 'everyone' && <InviteEveryoneSheet onClose={close} />}
    </Row>
  );
}

/** Beside an open record there is room for these alone. */
const mainColumns = ['name', 'jobTitle', 'role'];

export function DirectoryScreen() {
  const { t } = useTranslation(['people', 'common']);
  const pages = usePages();
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();
  const list = useDirectory(search);
  const columns = useColumns().filter(({ key }) => !openId || mainColumns.includes(key));
  const aside = openId && (
    <EmployeePane key={openId} id={openId} onClose={() => setOpenId(undefined)} />
  );
  return (
    <RecordList
      dense
      title={t('common:destinations.directory')}
      action={<Actions />}
      list={list}
      renderItem={renderPerson}
      table={{ columns, aside, openId, onOpen: ({ id }) => setOpenId(id) }}
      empty={{ icon: 'users', message: t('common:nothingFound') }}
    >
      <SearchInput label={t('search')} value={search} onChange={setSearch} />
      {!search && list.data?.length === 1 && (
        <Button
          kind="tinted"
          icon="upload"
          label={t('import.offer')}
          onPress={() => pages.open('directory/import')}
        />
      )}
    </RecordList>
  );
}
