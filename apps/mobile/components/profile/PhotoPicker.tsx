import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ErrorNote } from '@/components/ui/States';
import { Touchable } from '@/components/ui/Touchable';
import { brand, radius, space } from '@/constants/theme';
import { useOwnPhoto } from '@/hooks/people/usePhotos';
import { useProfileEdits } from '@/hooks/profile/useProfileEdits';

export function PhotoPicker({ name }: { name: string }) {
  const { t } = useTranslation('people');
  const photo = useOwnPhoto();
  const { choosePhoto, removePhoto } = useProfileEdits();
  const [error, setError] = useState<unknown>();
  const attempt = (action: () => Promise<unknown>) => () => {
    setError(undefined);
    action().catch(setError);
  };
  return (
    <>
      <Column gap="xs" style={styles.centred}>
        <Touchable onPress={attempt(choosePhoto)}>
          <Avatar
            label={t('profile.choosePhoto')}
            name={name}
            photo={photo}
            size={96}
            ring={brand.gold}
          />
          <View style={styles.badge}>
            <Icon name="camera" size={16} color={brand.onGold} />
          </View>
        </Touchable>
        {photo && (
          <Button kind="plain" label={t('profile.removePhoto')} onPress={attempt(removePhoto)} />
        )}
      </Column>
      <ErrorNote error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', paddingVertical: space.xs },
  badge: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: brand.gold,
  },
});
