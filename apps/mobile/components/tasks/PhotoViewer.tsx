import type { Task } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncMark } from '@/components/sync/SyncMark';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ConfirmSheet, Overlay } from '@/components/ui/Sheet';
import { NotLoaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { usePicture } from '@/hooks/tasks/usePicture';
import { useTaskReports } from '@/hooks/tasks/useTaskReports';
import { useColors } from '@/hooks/ui/useColors';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';

interface Props {
  task: Task;
  id: string;
  /** Shows another photo, or with none closes the viewer. */
  onShow: (id?: string) => void;
}

/** The thumbnail stands in until the photo has come. */
function Picture({ taskId, id, label }: { taskId: string; id: string; label: string }) {
  const [full, thumbnail] = [usePicture(taskId, id, 'full'), usePicture(taskId, id, 'thumbnail')];
  const uri = full.data ?? (full.error ? undefined : thumbnail.data);
  if (!uri) return <NotLoaded {...full} />;
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      style={styles.picture}
    />
  );
}

export function PhotoViewer({ task, id, onShow }: Props) {
  const { t } = useTranslation(['tasks', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  const backgroundColor = useColors().page;
  const { employeeId } = useWorkspace();
  const isManager = useCan('manageTasks');
  const { deletePhoto } = useTaskReports(task);
  const [isDeleting, setDeleting] = useState(false);

  const index = task.photos.findIndex((photo) => photo.id === id);
  const [before, photo, after] = [-1, 0, 1].map((step) => task.photos[index + step]);
  if (!photo && !isDeleting) return null;
  const label = t('photos.open', { number: index + 1, total: task.photos.length });

  return (
    <Overlay label={t('photos.title')} onClose={() => onShow()}>
      <Column grow gap="none" style={{ backgroundColor, paddingTop: top, paddingBottom: bottom }}>
        <Row spread style={styles.bar}>
          <IconButton icon="x" tone="text" label={t('common:close')} onPress={() => onShow()} />
          <SyncMark recordId={id} />
          {(isManager || photo?.authorId === employeeId) && (
            <IconButton
              icon="trash-2"
              label={t('photos.delete')}
              onPress={() => setDeleting(true)}
            />
          )}
        </Row>
        <Column grow style={styles.stage}>
          {photo && <Picture taskId={task.id} id={id} label={label} />}
        </Column>
        <Row spread style={styles.bar}>
          <IconButton
            icon="chevron-left"
            tone="text"
            label={t('photos.previous')}
            disabled={!before}
            onPress={() => onShow(before?.id)}
          />
          <Text aria-live="polite">{photo && label}</Text>
          <IconButton
            icon="chevron-right"
            tone="text"
            label={t('photos.next')}
            disabled={!after}
            onPress={() => onShow(after?.id)}
          />
        </Row>
      </Column>
      {isDeleting && (
        <ConfirmSheet
          danger
          title={t('photos.delete')}
          message={t('photos.deleteWarning')}
          confirmLabel={t('common:delete')}
          onConfirm={() => deletePhoto(id).then(() => onShow())}
          onClose={() => setDeleting(false)}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.sm },
  stage: { justifyContent: 'center' },
  picture: { flex: 1, width: '100%' },
});
