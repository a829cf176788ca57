import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { OwnAvatar } from '@/components/account/OwnAvatar';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { TaskOverlays } from '@/components/tasks/TaskOverlays';
import { Column, Row } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Sheet';
import { SlideIn } from '@/components/ui/SlideIn';
import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/constants/theme';
import { useIsRtl } from '@/hooks/ui/useIsRtl';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { CacheAhead } from './CacheAhead';
import { Drawer } from './Drawer';
import { Bell, Header, HeaderButton, headerTarget } from './Header';

/** The header, the drawer and the banner around a workspace's pages. */
export function Shell({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { kind, name } = useWorkspace();
  const pages = usePages();
  const isWide = useIsWide();
  const offScreen = useIsRtl() ? size.drawer : -size.drawer;
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <Row gap="none" grow style={{ alignItems: 'stretch' }}>
      {isWide && <Drawer />}
      <Column gap="none" grow>
        <Header
          title={kind === 'personal' ? t('workspaces.personal') : name}
          start={
            !isWide && <HeaderButton icon="menu" label={t('menu')} onPress={() => setOpen(true)} />
          }
        >
          {kind === 'organization' && <Bell />}
          <Touchable onPress={() => pages.open('profile')} style={headerTarget}>
            <OwnAvatar label={t('account.yourProfile')} />
          </Touchable>
        </Header>
        <SyncBanner />
        <ReminderBanner />
        <KeyboardAvoidingView
          role="main"
          behavior={Platform.OS === 'web' ? undefined : 'padding'}
          style={{ flex: 1 }}
        >
          {children}
        </KeyboardAvoidingView>
        <TaskOverlays />
      </Column>
      {isOpen && !isWide && (
        <Overlay label={t('menu')} onClose={close}>
          <SlideIn x={offScreen} style={{ flex: 1, width: size.drawer }}>
            <Drawer onLeave={close} />
          </SlideIn>
        </Overlay>
      )}
      <CacheAhead />
    </Row>
  );
}
