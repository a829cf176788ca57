// Our own: Paper has no page layout, and its Appbar would put the title in the header.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Capability } from '@ttpm/domain/permissions';
import { size, space } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useCan, usePages } from '@/hooks/workspaces/useWorkspace';
import { refreshAll } from '@/services/cache/refresh';
import { IconButton } from './Button';
import { FieldScroll } from './FieldScroll';
import { Column, Row } from './Layout';
import { NoAccess } from './States';
import { Text } from './Text';
import { withText } from './textScale';

export interface TitleProps {
  title: string;
  subtitle?: string;
  /** The page's main action, opposite the title. */
  action?: ReactNode;
  /** Shows a back arrow. Names the page to go to when this one was opened by its address. */
  backTo?: string;
}

function BackButton({ to }: { to: string }) {
  const { t } = useTranslation();
  const pages = usePages();
  return (
    <IconButton
      icon="arrow-left"
      tone="text"
      label={t('back')}
      onPress={() => pages.back(to)}
      style={styles.back}
    />
  );
}

export function PageTitle({ title, subtitle, action, backTo }: TitleProps) {
  return (
    <Row wrap spread>
      <Row gap="none" style={styles.titles}>
        {backTo !== undefined && <BackButton to={backTo} />}
        <Column gap="none" grow>
          <Text
            role="heading"
            aria-level={1}
            maxFontSizeMultiplier={1.6}
            variant={title.length > 40 ? 'heading' : 'title'}
          >
            {title}
          </Text>
          {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
        </Column>
      </Row>
      {action}
    </Row>
  );
}

/** What every scrolling page shares: gutters, a readable width and pull to refresh. */
export function usePageScroll() {
  const colors = useColors();
  const [isRefreshing, setRefreshing] = useState(false);
  const paddingBottom = useSafeAreaInsets().bottom + 3 * space.xl;
  function onRefresh() {
    setRefreshing(true);
    void refreshAll().finally(() => setRefreshing(false));
  }
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { padding: space.lg, paddingBottom },
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.secondary}
      />
    ),
  } as const;
}

/** A page that scrolls as one. For a long list, use `RecordList`. */
export function Screen({ children, ...title }: TitleProps & { children?: ReactNode }) {
  return (
    <FieldScroll {...usePageScroll()}>
      <Column style={pageWidth}>
        <PageTitle {...title} />
        {children}
      </Column>
    </FieldScroll>
  );
}

/** Wraps a route. For other roles the page is never mounted, so it fetches nothing. */
export function Guard({ needs, children }: { needs: Capability; children: ReactNode }) {
  const { t } = useTranslation();
  const pages = usePages();
  const goHome = { label: t('home.title'), onPress: () => pages.replace('') };
  return useCan(needs) ? children : <NoAccess action={goHome} />;
}

export const pageWidth = { width: '100%', maxWidth: size.content, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: withText(150) },
  back: { marginStart: -space.md, alignSelf: 'flex-start' },
});
