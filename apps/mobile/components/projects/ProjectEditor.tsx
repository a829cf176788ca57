import { zodResolver } from '@hookform/resolvers/zod';
import { projectFields, type Project, type ProjectFields } from '@ttpm/domain/projects/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, SelectField, TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { useAssigneeOptions } from '@/components/tasks/options';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { useProjectEdits } from '@/hooks/projects/useProjects';
import { usePages } from '@/hooks/workspaces/useWorkspace';

interface Props {
  /** The project as it was when the editor opened. Without one, it makes a new project. */
  project?: Project;
  /** Makes a new project from this one, with its tasks. */
  isCopy?: boolean;
  onClose: () => void;
}

const copyFields = projectFields.refine(({ deadline }) => deadline, {
  path: ['deadline'],
  error: 'required',
});
const blankFields: ProjectFields = { name: '', brief: '', deadline: null, leadId: null };

export function ProjectEditor({ project, isCopy, onClose }: Props) {
  const { t } = useTranslation(['projects', 'tasks', 'common']);
  const pages = usePages();
  const edits = useProjectEdits();
  const [isDeleting, setDeleting] = useState(false);
  const edited = isCopy ? undefined : project;
  const people = useAssigneeOptions({ assigneeId: project?.leadId ?? null });
  const leads = people.map((one) => (one.value ? one : { value: null, label: t('noLead') }));
  const { name, brief, deadline, leadId } = project ?? blankFields;
  const form = useForm({
    resolver: zodResolver(isCopy ? copyFields : projectFields),
    defaultValues: isCopy
      ? { name: `${name} ${t('duplicate.suffix')}`, brief, deadline: null, leadId }
      : { name, brief, deadline, leadId },
  });

  async function save(fields: ProjectFields) {
    if (edited) return edits.change(edited, fields);
    const id = await edits.create(fields, project?.id);
    if (isCopy) pages.replace(`projects/${id}`);
  }

  async function deleteProject(deleted: Project) {
    await edits.remove(deleted);
    onClose();
    pages.back('projects');
  }

  return (
    <FormSheet
      title={t(edited ? 'editProject' : isCopy ? 'duplicate.title' : 'newProject')}
      submitLabel={edited ? undefined : t(isCopy ? 'duplicate.submit' : 'common:create')}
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
      <DateField
        control={form.control}
        name="deadline"
        label={t('fields.deadline')}
        hint={isCopy ? t('duplicate.hint') : undefined}
        clearable={!isCopy}
      />
      <SelectField
        control={form.control}
        name="leadId"
        label={t('fields.leadId')}
        options={leads}
      />
      <TextField control={form.control} name="brief" label={t('fields.brief')} multiline />
      {edited && (
        <Row wrap>
          <Button
            grow
            kind="outlined"
            icon="archive"
            label={t(edited.archived ? 'tasks:restore' : 'tasks:archive')}
            disabled={form.formState.isDirty}
            onPress={async () => (await edits.setArchived(edited, !edited.archived)) && onClose()}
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
      {edited && isDeleting && (
        <ConfirmSheet
          danger
          title={t('deleteQuestion')}
          message={t('deleteWarning')}
          confirmLabel={t('deleteProject')}
          onConfirm={() => deleteProject(edited)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
