import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Sheet';
import type { IconName } from '@/constants/destinations';
import { useIsOnline } from '@/hooks/data/useOnline';

/** Says why the buttons beside it are disabled. */
export function OfflineNote() {
  const { t } = useTranslation();
  return !useIsOnline() && <Note tone="warning" icon="wifi-off" label={t('needsConnection')} />;
}

interface Props {
  icon: IconName;
  label: string;
  title: string;
  message: string;
  /** Shows only the icon, named by the title, at the end of a line. */
  compact?: boolean;
  /** Disables the confirm button, for example until a name is typed in `children`. */
  confirmDisabled?: boolean;
  /** Takes nothing away, so it is not red. */
  harmless?: boolean;
  children?: ReactNode;
  onConfirm: () => Promise<unknown>;
}

/** A button for something that is hard to undo. It asks first, and needs a connection. */
export function ConfirmedAction({
  icon,
  label,
  compact,
  confirmDisabled,
  harmless,
  ...question
}: Props) {
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);
  const button = { icon, disabled: !isOnline, onPress: () => setAsking(true) };
  return (
    <>
      {compact ? (
        <IconButton {...button} tone="danger" label={question.title} />
      ) : (
        <Button {...button} kind="outlined" tone={harmless ? 'link' : 'danger'} label={label} />
      )}
      {isAsking && (
        <ConfirmSheet
          {...question}
          danger={!harmless}
          confirmLabel={label}
          disabled={confirmDisabled || !isOnline}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
