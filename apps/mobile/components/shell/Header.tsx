// Our own, apart from the count: Paper's Appbar spaces its parts by left and right, so it won't mirror.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text, useFont } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/destinations';
import { brand, radius, size, space } from '@/constants/theme';
import { useUnreadCount } from '@/hooks/bell/useNotices';
import { usePages } from '@/hooks/workspaces/useWorkspace';

interface ButtonProps {
  icon: IconName;
  label: string;
  count?: number;
  onPress: () => void;
}

export function HeaderButton({ icon, label, count = 0, onPress }: ButtonProps) {
  const font = useFont('label');
  return (
    <Touchable aria-label={label} onPress={onPress} style={headerTarget}>
      <View style={styles.square}>
        <Icon name={icon} size={20} color={brand.white} />
      </View>
      {count > 0 && (
        <Badge size={18} maxFontSizeMultiplier={1} style={[font, styles.count]}>
          {count > 99 ? '99+' : count}
        </Badge>
      )}
    </Touchable>
  );
}

export function Bell() {
  const { t } = useTranslation();
  const pages = usePages();
  const count = useUnreadCount();
  return (
    <HeaderButton
      icon="bell"
      count={count}
      label={t('bell.button', { unread: count })}
      onPress={() => pages.open('bell')}
    />
  );
}

export function Header({
  title,
  start,
  children,
}: {
  title: string;
  start?: ReactNode;
  children?: ReactNode;
}) {
  const { top } = useSafeAreaInsets();
  return (
    <Row role="banner" style={[styles.header, { paddingTop: top, minHeight: 64 + top }]}>
      {start}
      <Text grow variant="heading" color={brand.white} numberOfLines={1}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
export const headerTarget = { ...centred, width: size.target, height: size.target };

const styles = StyleSheet.create({
  header: { backgroundColor: brand.navy, paddingHorizontal: space.lg - 2 },
  square: {
    ...centred,
    width: 40,
    height: 40,
    borderRadius: radius.card,
    backgroundColor: brand.glass,
  },
  count: {
    position: 'absolute',
    top: -2,
    end: -2,
    paddingHorizontal: space.xs,
    textAlign: 'center',
    color: brand.white,
    backgroundColor: brand.alert,
  },
});
