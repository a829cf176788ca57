import { createContext, use, useEffect, useState } from 'react';
import { Keyboard, Modal } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from './Layer';

// iOS may drop a request to show or hide a modal while another is on its way out, and React Native
// never asks again, which leaves a sheet unseen or the screen frozen. So only the outermost layer
// is a modal, and it waits for the last one to leave.
const leavingMs = 150;
const InModal = createContext(false);
let freeAt = 0;

function OutermostLayer({ label, onClose, children }: LayerProps) {
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), Math.min(leavingMs, freeAt - Date.now()));
    return () => {
      clearTimeout(timer);
      freeAt = Date.now() + leavingMs;
    };
  }, []);
  return (
    <Modal
      transparent
      visible={isShown}
      aria-label={label}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <InModal value>{children}</InModal>
    </Modal>
  );
}

export function Layer(props: LayerProps) {
  // A sheet hears only of a keyboard that comes up after it, and would lie behind one already there.
  // This runs before the sheet's own fields can take the focus.
  useState(() => Keyboard.dismiss());
  if (use(InModal)) return <FullWindowOverlay>{props.children}</FullWindowOverlay>;
  return <OutermostLayer {...props} />;
}

/** The system's own sheets, such as Share, open over the topmost modal and would close with it. */
export const afterLayerCloses = (action: () => unknown): void => void setTimeout(action, leavingMs);
