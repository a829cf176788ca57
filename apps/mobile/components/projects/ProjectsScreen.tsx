import { atRiskFirst } from '@ttpm/domain/projects/forecast';
import type { Project } from '@ttpm/domain/projects/schemas';
import { matchesSearch } from '@ttpm/domain/text';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskEditor } from '@/components/tasks/TaskEditor';
import { TeamPageSwitch } from '@/components/tasks/TeamPageSwitch';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { SearchInput } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { RecordList } from '@/components/ui/RecordList';
import { useProjects } from '@/hooks/projects/useProjects';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { ProjectEditor } from './ProjectEditor';
import { ProjectRow, useProjectColumns } from './ProjectRow';

const renderItem = (project: Project) => <ProjectRow project={project} />;

export function ProjectsScreen() {
  const { t } = useTranslation(['projects', 'tasks', 'common']);
  const pages = usePages();
  const today = useFormat().today();
  const projects = useProjects();
  const columns = useProjectColumns();
  const [search, setSearch] = useState('');
  const [showsArchived, setShowsArchived] = useState(false);
  const [adding, setAdding] = useState<'project' | 'task'>();
  const data = useMemo(() => {
    const found = projects.data?.filter(
      ({ name, archived }) => archived === showsArchived && matchesSearch(name, search),
    );
    return found && !showsArchived ? atRiskFirst(found, today) : found;
  }, [projects.data, showsArchived, search, today]);

  const add = () => setAdding('project');
  const close = () => setAdding(undefined);
  const empty =
    search || showsArchived
      ? { message: t('common:nothingFound') }
      : { message: t('empty'), action: { label: t('createFirst'), onPress: add } };

  return (
    <>
      <RecordList
        dense
        title={t('common:destinations.projects')}
        action={<Button icon="plus" label={t('newProject')} onPress={add} />}
        list={{ ...projects, data }}
        renderItem={renderItem}
        table={{ columns, onOpen: ({ id }) => pages.open(`projects/${id}`) }}
        empty={{ icon: 'folder', ...empty }}
      >
        <TeamPageSwitch current="projects" />
        <Row wrap>
          <Column style={{ flexGrow: 1, flexBasis: 150 }}>
            <SearchInput label={t('search')} value={search} onChange={setSearch} />
          </Column>
          <Chip
            role="checkbox"
            label={t('archived')}
            selected={showsArchived}
            onPress={() => setShowsArchived(!showsArchived)}
          />
          <IconButton
            icon="plus-square"
            tone="link"
            label={t('tasks:newTask')}
            onPress={() => setAdding('task')}
          />
        </Row>
      </RecordList>
      {adding === 'project' && <ProjectEditor onClose={close} />}
      {adding === 'task' && <TaskEditor onClose={close} />}
    </>
  );
}
