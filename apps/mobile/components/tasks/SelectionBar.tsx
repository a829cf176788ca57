import type { Task, TaskChanges } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { PickerSheet } from '@/components/ui/Pickers';
import { pageWidth } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/destinations';
import { size, space } from '@/constants/theme';
import type { useSelection } from '@/hooks/tasks/useSelection';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { useColors } from '@/hooks/ui/useColors';
import { DeadlineSheet } from './DeadlineField';
import { useAssigneeOptions, useProjectOptions } from './options';

export function SelectionBar({ selection }: { selection: ReturnType<typeof useSelection> }) {
  const { tasks } = selection;
  const { t } = useTranslation(['tasks', 'common']);
  const colors = useColors();
  const { updateAll } = useTaskEdits();
  const [assignees, projects] = [useAssigneeOptions(), useProjectOptions()];
  const [picking, setPicking] = useState<'assigneeId' | 'projectId' | 'dueAt'>();
  const areArchived = tasks.length > 0 && tasks.every(({ archived }) => archived);

  const stopPicking = () => setPicking(undefined);

  function apply(changesTo: (task: Task) => TaskChanges) {
    stopPicking();
    void updateAll(tasks, changesTo);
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

  return (
    <View role="toolbar" aria-label={t('selection.start')} style={[styles.bar, background]}>
      <Row style={pageWidth}>
        <Text grow variant="strong" aria-live="polite">
          {t('selection.count', { number: tasks.length })}
        </Text>
        <Button
          kind="plain"
          label={t('selection.all')}
          busy={selection.isSelectingAll}
          onPress={selection.selectAll}
        />
        <IconButton icon="x" label={t('selection.stop')} onPress={selection.stop} />
      </Row>
      <Row gap="none" style={pageWidth}>
        {action('user', t('selection.assign'), () => setPicking('assigneeId'))}
        {action('folder', t('selection.move'), () => setPicking('projectId'))}
        {action('calendar', t('deadline'), () => setPicking('dueAt'))}
        {action('archive', t(areArchived ? 'restore' : 'archive'), () =>
          apply(() => ({ archived: !areArchived })),
        )}
      </Row>
      {picking === 'dueAt' && (
        <DeadlineSheet
          onPick={(move) => apply(({ dueAt }) => ({ dueAt: move(dueAt) }))}
          onClose={stopPicking}
        />
      )}
      {picking && picking !== 'dueAt' && (
        <PickerSheet
          title={t(`fields.${picking}`)}
          value={undefined}
          options={picking === 'assigneeId' ? assignees : projects}
          onPick={(id) => apply(() => ({ [picking]: id }))}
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
