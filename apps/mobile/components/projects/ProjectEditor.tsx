import { zodResolver } from '@hookform/resolvers/zod';
import { projectFields, type Project } from '@ttpm/domain/projects/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { useProjectEdits } from '@/hooks/projects/useProjects';
import { usePages } from '@/hooks/workspaces/useWorkspace';

interface Props {
  /** The project as it was when the editor opened. Without one, it makes a new project. */
  project?: Project;
  onClose: () => void;
}

export function ProjectEditor({ project, onClose }: Props) {
  const { t } = useTranslation(['projects', 'tasks', 'common']);
  const pages = usePages();
  const edits = useProjectEdits();
  const [isDeleting, setDeleting] = useState(false);
  const form = useForm({
    resolver: zodResolver(projectFields),
    defaultValues: { name: project?.name ?? '' },
  });

  async function save({ name }: { name: string }) {
    if (!project) await edits.create(name);
    else if (name !== project.name) await edits.rename(project, name);
  }

  async function deleteProject(deleted: Project) {
    await edits.remove(deleted);
    onClose();
    pages.back('projects');
  }

  return (
    <FormSheet
      title={t(project ? 'editProject' : 'newProject')}
      submitLabel={project ? undefined : t('common:create')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('common:fields.name')}
        autoFocus={!project}
      />
      {project && (
        <Row wrap>
          <Button
            grow
            kind="outlined"
            icon="archive"
            label={t(project.archived ? 'tasks:restore' : 'tasks:archive')}
            disabled={form.formState.isDirty}
            onPress={async () => (await edits.setArchived(project, !project.archived)) && onClose()}
          />
          <Button
            grow
            kind="outlined"
            tone="danger"
            icon="trash-2"
            label={t('common:delete')}
            onPress={() => setDeleting(true)}
          />
        </Row>
      )}
      {project && isDeleting && (
        <ConfirmSheet
          danger
          title={t('deleteQuestion')}
          message={t('deleteWarning')}
          confirmLabel={t('deleteProject')}
          onConfirm={() => deleteProject(project)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
