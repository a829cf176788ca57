import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/States';
import { SectionLabel } from '@/components/ui/Text';
import { changeCategory, useCategories, type ShownCategory } from '@/hooks/books/useCategories';
import { useEdits } from '@/hooks/data/useEdits';
import { useOncePerTap } from '@/hooks/ui/useOncePerTap';
import { CategorySheet } from './CategorySheet';

const groups = ['income', 'expense', 'archived'] as const;
const groupOf = ({ archived, kind }: ShownCategory) => (archived ? 'archived' : kind);

interface LineProps {
  category: ShownCategory;
  onRename: () => void;
  /** Archives it, or restores it. */
  onMove: () => void;
}

function CategoryLine({ category, onRename, onMove }: LineProps) {
  const { t } = useTranslation('books');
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
                onPress={onMove}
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
  const { queue } = useEdits();
  const once = useOncePerTap();
  const [editing, setEditing] = useState<{ seen?: ShownCategory }>();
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
                      onMove={() =>
                        once(() => queue(changeCategory(seen, { archived: !seen.archived })))
                      }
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
