// On the system's modal: Paper's Portal neither traps focus nor keeps the contexts around it.
import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

export interface LayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Draws over the whole screen, and over any layer that it is rendered in. */
export function Layer({ label, onClose, children }: LayerProps) {
  // Noted while rendering: by the time the modal looks, a field inside it may have taken the focus.
  const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));
  useEffect(() => () => (opener as HTMLElement | null)?.focus({ preventScroll: true }), [opener]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Runs what follows the closing of a layer. Only iOS has to wait. */
export const afterLayerCloses = (action: () => unknown): void => void action();
