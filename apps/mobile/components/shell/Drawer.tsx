// Our own: Paper's Drawer.Item has left margins that won't mirror, and is no menu item.
import { can } from '@ttpm/domain/permissions';
import { LinearGradient } from 'expo-linear-gradient';
import { router, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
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

/** Fades out at its foot, over an arrow, while there is more below. */
function FadingScroll({ children }: { children: ReactNode }) {
  const [{ height, contentHeight, offset }, setSizes] = useState({
    height: 0,
    contentHeight: 0,
    offset: 0,
  });
  const note = (sizes: object) => setSizes((before) => ({ ...before, ...sizes }));
  return (
    <View style={styles.scroll}>
      <ScrollView
        role="menu"
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => note({ height: nativeEvent.layout.height })}
        onContentSizeChange={(_width, next) => note({ contentHeight: next })}
        onScroll={({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y })}
      >
        {children}
      </ScrollView>
      {contentHeight - height - offset > space.sm && (
        <LinearGradient colors={[`${brand.navy}00`, brand.navy]} style={styles.fade}>
          <Icon name="chevron-down" color={brand.caption} />
        </LinearGradient>
      )}
    </View>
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
      <FadingScroll>
        <DrawerRow
          icon="home"
          label={t('home.title')}
          isCurrent={path === pages.href()}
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
  scroll: { flex: 1 },
  fade: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: size.target,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  current: { borderColor: brand.gold },
});
