// Our own: Paper's Drawer.Item has left margins that won't mirror, and is no menu item.
import { can } from '@ttpm/domain/permissions';
import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OwnAvatar } from '@/components/account/OwnAvatar';
import { SignOut } from '@/components/account/SignOut';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { destinations, type IconName } from '@/constants/destinations';
import { brand, radius, size, space } from '@/constants/theme';
import { useAccount } from '@/hooks/account/useAccount';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { Logo } from './Logo';

interface RowProps {
  icon: IconName;
  label: string;
  isCurrent?: boolean;
  onPress: () => void;
}

function DrawerRow({ icon, label, isCurrent, onPress }: RowProps) {
  const color = isCurrent ? brand.gold : brand.white;
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.current]}
    >
      <Icon name={icon} color={color} />
      <Text variant={isCurrent ? 'strong' : 'body'} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Drawer({ onLeave }: { onLeave?: () => void }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { role } = useWorkspace();
  const { name, email } = useAccount();
  const pages = usePages();
  const path = usePathname();

  /** Keeps only Home behind a drawer page, so that Back always leads to Home. */
  function go(page: string) {
    onLeave?.();
    if (path === pages.href(page)) return;
    if (!page) router.dismissTo(pages.href());
    else if (path === pages.href()) pages.open(page);
    else pages.replace(page);
  }

  return (
    <Column
      role="navigation"
      aria-label={t('menu')}
      style={[styles.drawer, { paddingTop: top + space.md, paddingBottom: bottom + space.sm }]}
    >
      <Row gap="md">
        <Logo size={40} />
        <Text grow variant="strong" color={brand.white}>
          {t('appName')}
        </Text>
      </Row>
      <Touchable
        onPress={() => {
          onLeave?.();
          router.replace('/choose');
        }}
        style={styles.person}
      >
        <OwnAvatar />
        <Column gap="none" grow>
          <Text variant="strong" color={brand.white} numberOfLines={1}>
            {name || email}
          </Text>
          <Text variant="caption" color={brand.caption}>
            {t(`values.role.${role}`)}
          </Text>
        </Column>
        <Column role="img" aria-label={t('workspaces.switch')}>
          <Icon name="repeat" color={brand.caption} />
        </Column>
      </Touchable>
      <ScrollView role="menu">
        <DrawerRow
          icon="home"
          label={t('home.title')}
          isCurrent={path === pages.href()}
          onPress={() => go('')}
        />
        {destinations
          .filter(({ needs }) => can(role, needs))
          .map(({ page, icon }) => (
            <DrawerRow
              key={page}
              icon={icon}
              label={t(`destinations.${page}`)}
              isCurrent={`${path}/`.startsWith(`${pages.href(page)}/`)}
              onPress={() => go(page)}
            />
          ))}
      </ScrollView>
      <Column role="menu">
        <SignOut
          renderButton={(onPress) => (
            <DrawerRow icon="log-out" label={t('account.signOut')} onPress={onPress} />
          )}
        />
      </Column>
    </Column>
  );
}

const line = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  borderRadius: radius.control,
  borderWidth: 1,
} as const;

const styles = StyleSheet.create({
  drawer: {
    width: size.drawer,
    height: '100%',
    backgroundColor: brand.navy,
    paddingHorizontal: space.md,
  },
  person: { ...line, padding: space.md, borderColor: brand.glass },
  row: { ...line, minHeight: size.target, paddingHorizontal: space.md, borderColor: 'transparent' },
  current: { borderColor: brand.gold },
});
