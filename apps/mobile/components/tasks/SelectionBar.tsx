import type { Task, TaskChanges } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { PickerSheet } from '@/components/ui/Pickers';
import { pageWidth } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/destinations';
import { size, space } from '@/constants/theme';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { useColors } from '@/hooks/ui/useColors';
import { showToast } from '@/stores/toast';
import { DeadlineSheet } from './DeadlineField';
import { useAssigneeOptions, useProjectOptions } from './options';

export function SelectionBar({ tasks, onClose }: { tasks: Task[]; onClose: () => void }) {
  const { t } = useTranslation(['tasks', 'common']);
  const colors = useColors();
  const { update } = useTaskEdits();
  const [assignees, projects] = [useAssigneeOptions(), useProjectOptions()];
  const [picking, setPicking] = useState<'assigneeId' | 'projectId' | 'dueAt'>();
  const areArchived = tasks.length > 0 && tasks.every(({ archived }) => archived);

  async function apply(changes: TaskChanges) {
    onClose();
    for (const task of tasks) if (!(await update(task, changes))) return;
    showToast(t('selection.changed', { count: tasks.length }));
  }

  const action = (icon: IconName, label: string, onPress: () => unknown) => (
    <Touchable
      aria-label={label}
      disabled={tasks.length === 0}
      onPress={onPress}
      style={styles.action}
    >
      <Icon name={icon} size={20} tone="link" />
      <Text center variant="label" tone="link">
        {label}
      </Text>
    </Touchable>
  );
  const background = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: useSafeAreaInsets().bottom + space.sm,
  };
  const stopPicking = () => setPicking(undefined);

  return (
    <View role="toolbar" aria-label={t('selection.start')} style={[styles.bar, background]}>
      <Row spread style={pageWidth}>
        <Text variant="strong" aria-live="polite">
          {t('selection.count', { number: tasks.length })}
        </Text>
        <IconButton icon="x" label={t('selection.stop')} onPress={onClose} />
      </Row>
      <Row gap="none" style={pageWidth}>
        {action('user', t('selection.assign'), () => setPicking('assigneeId'))}
        {action('folder', t('selection.move'), () => setPicking('projectId'))}
        {action('calendar', t('deadline'), () => setPicking('dueAt'))}
        {action('archive', t(areArchived ? 'restore' : 'archive'), () =>
          apply({ archived: !areArchived }),
        )}
      </Row>
      {picking === 'dueAt' && (
        <DeadlineSheet onPick={(dueAt) => apply({ dueAt })} onClose={stopPicking} />
      )}
      {picking && picking !== 'dueAt' && (
        <PickerSheet
          title={t(`fields.${picking}`)}
          value={undefined}
          options={picking === 'assigneeId' ? assignees : projects}
          onPick={(id) => apply({ [picking]: id })}
          onClose={stopPicking}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: space.lg },
  action: { flex: 1, minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
});
