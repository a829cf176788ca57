import type { Project } from '@ttpm/domain/projects/schemas';
import { matchesSearch } from '@ttpm/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '@/components/sync/LiveMark';
import { TaskEditor } from '@/components/tasks/TaskEditor';
import { TeamPageSwitch } from '@/components/tasks/TeamPageSwitch';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Choices';
import { SearchInput } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { RecordList } from '@/components/ui/RecordList';
import { useProjects } from '@/hooks/projects/useProjects';
import { ProjectCard } from './ProjectCard';
import { ProjectEditor } from './ProjectEditor';

const renderItem = (project: Project) => <ProjectCard project={project} />;

export function ProjectsScreen() {
  const { t } = useTranslation(['projects', 'tasks', 'common']);
  const projects = useProjects();
  const [search, setSearch] = useState('');
  const [showsArchived, setShowsArchived] = useState(false);
  const [adding, setAdding] = useState<'project' | 'task'>();
  const data = projects.data?.filter(
    ({ name, archived }) => archived === showsArchived && matchesSearch(name, search),
  );
  const add = () => setAdding('project');
  const close = () => setAdding(undefined);
  const empty =
    search || showsArchived
      ? { message: t('common:nothingFound') }
      : { message: t('empty'), action: { label: t('createFirst'), onPress: add } };

  return (
    <>
      <RecordList
        title={t('common:destinations.projects')}
        action={<Button icon="plus" label={t('newProject')} onPress={add} />}
        list={{ ...projects, data }}
        renderItem={renderItem}
        empty={{ icon: 'folder', ...empty }}
      >
        <TeamPageSwitch current="projects" />
        <Row wrap>
          <Column style={{ flexGrow: 1, flexBasis: 210 }}>
            <SearchInput label={t('search')} value={search} onChange={setSearch} />
          </Column>
          <Button
            kind="tinted"
            icon="plus"
            label={t('tasks:newTask')}
            onPress={() => setAdding('task')}
          />
        </Row>
        <Row gap="lg">
          <Column grow>
            <Chips
              label={t('common:destinations.projects')}
              value={showsArchived}
              onChange={setShowsArchived}
              options={[
                { value: false, label: t('active') },
                { value: true, label: t('archived') },
              ]}
            />
          </Column>
          <LiveMark />
        </Row>
      </RecordList>
      {adding === 'project' && <ProjectEditor onClose={close} />}
      {adding === 'task' && <TaskEditor onClose={close} />}
    </>
  );
}
