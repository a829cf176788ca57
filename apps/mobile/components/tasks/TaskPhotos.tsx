import type { Task } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { brand, radius, space } from '@/constants/theme';
import { usePicture } from '@/hooks/tasks/usePicture';
import { useColors } from '@/hooks/ui/useColors';
import { useQueue } from '@/stores/queue';
import { PhotoViewer } from './PhotoViewer';

export const thumbnailStyle = { width: 88, height: 88, borderRadius: radius.control };

interface ThumbnailProps {
  taskId: string;
  id: string;
  label: string;
  onPress: () => void;
}

function Thumbnail({ taskId, id, label, onPress }: ThumbnailProps) {
  const { t } = useTranslation('sync');
  const { data: uri, error } = usePicture(taskId, id, 'thumbnail');
  const unsent = useQueue(({ commands }) => commands.find(({ recordId }) => recordId === id));
  return (
    <Touchable
      aria-label={unsent ? `${label}, ${t('waiting')}` : label}
      onPress={onPress}
      style={[thumbnailStyle, styles.centred, { backgroundColor: useColors().border }]}
    >
      {uri ? (
        <Image source={{ uri }} style={thumbnailStyle} />
      ) : (
        <Icon name={error ? 'wifi-off' : 'image'} size={24} />
      )}
      {unsent && (
        <View style={styles.mark}>
          <Icon
            name={unsent.problem ? 'alert-circle' : 'upload-cloud'}
            size={14}
            color={brand.white}
          />
        </View>
      )}
    </Touchable>
  );
}

/** Thumbnails that open full screen: all of a task's photos, or those named. */
export function TaskPhotos({ task, ids }: { task: Task; ids?: string[] }) {
  const { t } = useTranslation('tasks');
  const [openId, setOpenId] = useState<string>();
  const total = task.photos.length;
  return (
    <Row wrap>
      {task.photos.map(
        ({ id }, index) =>
          (ids?.includes(id) ?? true) && (
            <Thumbnail
              key={id}
              taskId={task.id}
              id={id}
              label={t('photos.open', { number: index + 1, total })}
              onPress={() => setOpenId(id)}
            />
          ),
      )}
      {openId && <PhotoViewer task={task} id={openId} onShow={setOpenId} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  mark: {
    position: 'absolute',
    bottom: space.xs,
    end: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: brand.scrim,
  },
});
