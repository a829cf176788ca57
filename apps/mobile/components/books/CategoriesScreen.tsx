import type { Category } from '@ttpm/domain/books/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/States';
import { SectionLabel } from '@/components/ui/Text';
import { changeCategory, useCategories } from '@/hooks/books/useCategories';
import { useEdits } from '@/hooks/data/useEdits';
import { CategorySheet } from './CategorySheet';

const groups = ['income', 'expense', 'archived'] as const;
const groupOf = ({ archived, kind }: Category) => (archived ? 'archived' : kind);

function CategoryLine({ category, onRename }: { category: Category; onRename: () => void }) {
  const { t } = useTranslation('books');
  const { queue } = useEdits();
  const { id, name, archived, builtIn } = category;
  return (
    <Column gap="none">
      <Line
        title={name}
        caption={builtIn ? t('categories.builtIn') : undefined}
        end={
          <Row gap="none">
            {!builtIn && (
              <IconButton
                icon={archived ? 'rotate-ccw' : 'archive'}
                label={t(archived ? 'categories.restore' : 'categories.archive', { name })}
                onPress={() => queue(changeCategory(category, { archived: !archived }))}
              />
            )}
            <IconButton icon="edit-2" label={t('categories.rename', { name })} onPress={onRename} />
          </Row>
        }
      />
      <SyncMark recordId={id} />
    </Column>
  );
}

export function CategoriesScreen() {
  const { t } = useTranslation(['books', 'common']);
  const query = useCategories();
  const [editing, setEditing] = useState<{ seen?: Category }>();
  return (
    <Screen
      title={t('categories.title')}
      backTo="transactions"
      action={<Button icon="plus" label={t('common:add')} onPress={() => setEditing({})} />}
    >
      <QueryView query={query}>
        {(categories) =>
          groups
            .filter((group) => categories.some((category) => groupOf(category) === group))
            .map((group) => (
              <Card key={group}>
                <SectionLabel>{t(`groups.${group}`)}</SectionLabel>
                {categories
                  .filter((category) => groupOf(category) === group)
                  .map((seen) => (
                    <CategoryLine
                      key={seen.id}
                      category={seen}
                      onRename={() => setEditing({ seen })}
                    />
                  ))}
              </Card>
            ))
        }
      </QueryView>
      {editing && <CategorySheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
