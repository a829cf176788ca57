import { zodResolver } from '@hookform/resolvers/zod';
import { categoryForm } from '@ttpm/domain/books/formSchemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentsField, TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import {
  addCategory,
  changeCategory,
  useCategories,
  type ShownCategory,
} from '@/hooks/books/useCategories';
import { useEdits } from '@/hooks/data/useEdits';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { useKindOptions } from './forms';

export function CategorySheet({ seen, onClose }: { seen?: ShownCategory; onClose: () => void }) {
  const { t } = useTranslation(['books', 'common']);
  const { id: orgId } = useWorkspace();
  const { submit } = useEdits();
  const { data: categories = [] } = useCategories();
  const kinds = useKindOptions();
  const form = useForm({
    resolver: zodResolver(categoryForm(categories.filter(({ id }) => id !== seen?.id))),
    defaultValues: { name: seen?.name ?? '', kind: seen?.kind ?? 'expense' },
  });
  const { control } = form;
  return (
    <FormSheet
      title={seen ? t('categories.rename', { name: seen.name }) : t('categories.new')}
      form={form}
      onSubmit={({ name, kind }) =>
        name === seen?.name ||
        submit(seen ? changeCategory(seen, { name }) : addCategory({ orgId, name, kind }))
      }
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('common:fields.name')} autoFocus />
      {!seen && (
        <SegmentsField control={control} name="kind" label={t('fields.type')} options={kinds} />
      )}
    </FormSheet>
  );
}
