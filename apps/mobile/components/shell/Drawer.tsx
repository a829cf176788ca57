// Our own: Paper's Drawer.Item has left margins that won't mirror, and is no menu item.
import { can } from '@ttpm/domain/permissions';
import { router, usePathname } from 'expo-router';
import { useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OwnAvatar } from '@/components/account/OwnAvatar';
import { SignOut } from '@/components/account/SignOut';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { destinationGroups, type IconName } from '@/constants/destinations';
import { brand, radius, size, space } from '@/constants/theme';
import { useAccount } from '@/hooks/account/useAccount';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { FadingScroll } from './FadingScroll';
import { Logo } from './Logo';

interface RowProps {
  icon: IconName;
  label: string;
  isCurrent?: boolean;
  /** Points at this row while it is the current one. */
  currentRef?: Ref<View>;
  onPress: () => void;
}

function DrawerRow({ icon, label, isCurrent, currentRef, onPress }: RowProps) {
  const color = isCurrent ? brand.gold : brand.white;
  return (
    <Touchable
      ref={isCurrent ? currentRef : undefined}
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
  const currentRow = useRef<View>(null);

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
      <FadingScroll current={currentRow} currentKey={path}>
        <DrawerRow
          icon="home"
          label={t('home.title')}
          isCurrent={path === pages.href()}
          currentRef={currentRow}
          onPress={() => go('')}
        />
        {destinationGroups.map(([group, entries]) => {
          const allowed = entries.filter(({ needs }) => can(role, needs));
          return allowed.length === 0 ? null : (
            <View key={group} role="group" aria-label={t(`groups.${group}`)}>
              <Text aria-hidden variant="label" color={brand.caption} style={styles.groupName}>
                {t(`groups.${group}`)}
              </Text>
              {allowed.map(({ page, icon }) => (
                <DrawerRow
                  key={page}
                  icon={icon}
                  label={t(`destinations.${page}`)}
                  isCurrent={`${path}/`.startsWith(`${pages.href(page)}/`)}
                  currentRef={currentRow}
                  onPress={() => go(page)}
                />
              ))}
            </View>
          );
        })}
      </FadingScroll>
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
  groupName: { paddingHorizontal: space.md, paddingTop: space.md, textTransform: 'uppercase' },
  current: { borderColor: brand.gold },
});
