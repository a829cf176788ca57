// Our own: Paper's Dialog doesn't trap focus or avoid the keyboard, and labels its backdrop in English.
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brand, radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { UnsavedContext } from '@/hooks/ui/useUnsaved';
import { askBeforeLeaving } from '@/services/device/leaving';
import { Button, IconButton } from './Button';
import { FieldScroll } from './FieldScroll';
import { Layer, type LayerProps } from './Layer';
import { Column, Directed, Row } from './Layout';
import { SlideIn } from './SlideIn';
import { ErrorNote } from './States';
import { Text } from './Text';
import { forgetTap, isOnLastTap } from './repeatTap';

/** Covers the screen. Escape, Android's back button and a tap outside all close it. */
export function Overlay({ label, onClose, children }: LayerProps) {
  return (
    <Layer label={label} onClose={onClose}>
      <Directed style={{ backgroundColor: brand.scrim }}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          // A double tap on the button that opened it must not close it again.
          onResponderRelease={(event) => isOnLastTap(event) || onClose()}
        />
        {children}
      </Directed>
    </Layer>
  );
}

interface Props {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view below what scrolls. */
  footer?: ReactNode;
  /** Makes closing ask first. Text typed into an `Input` inside the sheet does so by itself. */
  hasUnsaved?: boolean;
}

/** Open for as long as it is rendered. Render a sheet that opens from another inside that one. */
export function Sheet({ title, onClose, children, footer, hasUnsaved }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [unsaved] = useState(() => new Set<object>());
  const [isAskingToDiscard, setAskingToDiscard] = useState(false);

  function requestClose() {
    forgetTap();
    if (hasUnsaved || unsaved.size > 0) setAskingToDiscard(true);
    else onClose();
  }

  const holdsUnsaved = useEffectEvent(() => Boolean(hasUnsaved) || unsaved.size > 0);
  useEffect(
    () =>
      askBeforeLeaving(
        () => holdsUnsaved(),
        () => setAskingToDiscard(true),
      ),
    [],
  );

  const look = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: insets.bottom + space.lg,
  };
  return (
    <Overlay label={title} onClose={requestClose}>
      <KeyboardAvoidingView
        behavior={Platform.OS === 'web' ? undefined : 'padding'}
        style={[styles.frame, { paddingTop: insets.top + space.xl }, isWide && styles.centred]}
      >
        <SlideIn y={48} style={[styles.sheet, look, isWide && styles.floating]}>
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading" grow numberOfLines={3}>
              {title}
            </Text>
            <IconButton icon="x" label={t('close')} onPress={requestClose} />
          </Row>
          <UnsavedContext value={unsaved}>
            <FieldScroll
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={styles.body}
            >
              {children}
            </FieldScroll>
            {footer && (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            )}
          </UnsavedContext>
        </SlideIn>
      </KeyboardAvoidingView>
      {isAskingToDiscard && (
        <ConfirmSheet
          danger
          title={t('discardChanges')}
          confirmLabel={t('discard')}
          cancelLabel={t('keepEditing')}
          onConfirm={onClose}
          onClose={() => setAskingToDiscard(false)}
        />
      )}
    </Overlay>
  );
}

interface ConfirmProps extends Omit<Props, 'footer' | 'hasUnsaved'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  disabled?: boolean;
  /** The sheet closes when this succeeds, and shows the error when it fails. */
  onConfirm: () => unknown;
}

export function ConfirmSheet(props: ConfirmProps) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel,
    danger,
    disabled,
    onConfirm,
    onClose,
    children,
  } = props;
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});

  async function confirm() {
    setAttempt({ busy: true });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setAttempt({ error });
    }
  }

  const footer = (
    <>
      <ErrorNote error={attempt.error} />
      <Row wrap>
        <Button
          grow
          kind="outlined"
          tone="text"
          label={cancelLabel ?? t('cancel')}
          onPress={onClose}
        />
        <Button
          grow
          kind={danger ? 'tinted' : 'filled'}
          tone="danger"
          label={confirmLabel}
          busy={attempt.busy}
          disabled={disabled}
          onPress={confirm}
        />
      </Row>
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', paddingBottom: space.xl },
  sheet: {
    width: '100%',
    maxWidth: size.sheet,
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  floating: { borderWidth: 1, borderRadius: radius.sheet },
  header: { paddingStart: space.lg, paddingEnd: space.xs, paddingTop: space.sm },
  scroller: { flexGrow: 0 },
  body: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md },
});
