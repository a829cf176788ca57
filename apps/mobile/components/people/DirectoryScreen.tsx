import type { DirectoryEntry } from '@ttpm/domain/people/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Card } from '@/components/ui/Card';
import { SearchInput } from '@/components/ui/Input';
import { RecordList } from '@/components/ui/RecordList';
import { useDirectory } from '@/hooks/people/useEmployees';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { InviteButton } from './InviteSheet';
import { PersonSummary } from './PersonSummary';

function PersonCard({ person }: { person: DirectoryEntry }) {
  const pages = usePages();
  return (
    <Card onPress={() => pages.open(`directory/${person.id}`)}>
      <PersonSummary {...person} employeeId={person.id} caption={person.jobTitle || person.email} />
      <SyncMark recordId={person.id} />
    </Card>
  );
}

const renderPerson = (person: DirectoryEntry) => <PersonCard person={person} />;

export function DirectoryScreen() {
  const { t } = useTranslation(['people', 'common']);
  const [search, setSearch] = useState('');
  return (
    <RecordList
      title={t('common:destinations.directory')}
      subtitle={t('subtitle')}
      action={<InviteButton />}
      list={useDirectory(search)}
      renderItem={renderPerson}
      empty={{ icon: 'users', message: t('common:nothingFound') }}
    >
      <SearchInput label={t('search')} value={search} onChange={setSearch} />
    </RecordList>
  );
}
