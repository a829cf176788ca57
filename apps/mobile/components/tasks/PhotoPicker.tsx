import { maxPhotosPerTask } from '@ttpm/domain/tasks/photos';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ErrorNote } from '@/components/ui/States';
import { brand } from '@/constants/theme';
import { jpegUri } from '@/hooks/tasks/usePicture';
import { useOncePerTap } from '@/hooks/ui/useOncePerTap';
import { ApiError } from '@/services/api/ApiError';
import { pickWorkPhotos, type PhotoSource } from '@/services/device/photo';
import type { Draft } from '@/stores/drafts';
import { thumbnailStyle } from './TaskPhotos';

interface Props {
  photos: Draft['photos'];
  onChange: (changesTo: (latest: Draft) => Partial<Draft>) => void;
}

const sources = [
  { source: 'camera', icon: 'camera', name: 'photos.take' },
  { source: 'gallery', icon: 'image', name: 'photos.choose' },
] as const;

const taskIsFull = new ApiError({
  status: 422,
  code: 'too_many_photos',
  message: 'The task holds no more photos.',
  details: { most: maxPhotosPerTask },
});

/** Adds photos to a draft, from the camera or the gallery. Put it in a wrapping `Row`. */
export function PhotoButtons(props: Props & { task: Task; labelled?: boolean }) {
  const { task, photos, onChange, labelled } = props;
  const { t } = useTranslation(['tasks', 'common']);
  const [{ isBusy, error }, setAttempt] = useState<{ isBusy?: boolean; error?: unknown }>({});

  async function pick(source: PhotoSource) {
    const room = maxPhotosPerTask - task.photos.length - photos.length;
    if (room <= 0) return setAttempt({ error: taskIsFull });
    setAttempt({ isBusy: true });
    try {
      const picked = await pickWorkPhotos(source, room);
      onChange((draft) => ({ photos: [...draft.photos, ...picked] }));
      setAttempt({});
    } catch (error) {
      setAttempt({ error });
    }
  }

  // The buttons stay usable meanwhile: an older browser never reports that its picker was closed.
  return (
    <>
      {error ? (
        <View style={styles.wholeLine}>
          <ErrorNote error={error} />
        </View>
      ) : null}
      {sources.map(({ source, icon, name }) =>
        labelled ? (
          <Button
            key={source}
            grow
            kind="tinted"
            icon={icon}
            label={t(`photos.${source}`)}
            onPress={() => pick(source)}
          />
        ) : (
          <IconButton
            key={source}
            icon={icon}
            tone="link"
            label={t(name)}
            onPress={() => pick(source)}
          />
        ),
      )}
      {isBusy && <ActivityIndicator aria-label={t('common:loading')} size={18} />}
    </>
  );
}

/** The photos in a draft, each with a button that takes it out again. */
export function ChosenPhotos({ photos, onChange }: Props) {
  const { t } = useTranslation('tasks');
  const once = useOncePerTap();
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <View key={index}>
          <Image source={{ uri: jpegUri(photo.thumbnail) }} style={thumbnailStyle} />
          <IconButton
            icon="x"
            color={brand.white}
            label={t('photos.remove', { number: index + 1 })}
            style={styles.remove}
            onPress={() =>
              once(() =>
                onChange((draft) => ({ photos: draft.photos.filter((other) => other !== photo) })),
              )
            }
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  wholeLine: { width: '100%' },
  remove: { position: 'absolute', top: 0, end: 0, backgroundColor: brand.scrim },
});
