import type { TapKind } from '@ttpm/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { brand, radius, space } from '@/constants/theme';
import { useIsSettled } from '@/hooks/kiosks/useTimeout';
import { tapFeedback } from '@/services/device/haptics';
import { tapLooks } from './looks';

interface Props {
  /** The first gets the large button. */
  taps: TapKind[];
  isBusy: boolean;
  onTap: (kind: TapKind) => void;
}

export function Actions({ taps: [usual, ...others], isBusy, onTap }: Props) {
  const { t } = useTranslation(['kiosks', 'attendance']);
  const isDisabled = !useIsSettled() || isBusy;
  if (!usual) return <Note label={t('door.dayIsOver')} />;
  return (
    <Column style={styles.actions}>
      <Touchable
        aria-label={t(`attendance:taps.${usual}`)}
        disabled={isDisabled}
        onPress={() => {
          tapFeedback();
          onTap(usual);
        }}
        style={[styles.large, { backgroundColor: tapLooks[usual].fill }]}
      >
        <Icon name={tapLooks[usual].icon} size={40} color={brand.white} />
        <Text center variant="title" color={brand.white} style={styles.label}>
          {t(`attendance:taps.${usual}`)}
        </Text>
      </Touchable>
      <Row wrap>
        {others.map((kind) => (
          <Button
            key={kind}
            large
            kind="tinted"
            tone={tapLooks[kind].tone}
            icon={tapLooks[kind].icon}
            label={t(`attendance:taps.${kind}`)}
            disabled={isDisabled}
            onPress={() => onTap(kind)}
            style={styles.small}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, maxHeight: 420 },
  large: {
    flexGrow: 1,
    minHeight: 112,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.sheet,
  },
  label: { fontSize: 32, lineHeight: 46 },
  small: { flexGrow: 1, flexBasis: '40%' },
});
