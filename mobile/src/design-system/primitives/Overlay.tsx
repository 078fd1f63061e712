import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { createStacking } from '../stacking';

const useIsOnTop = createStacking();

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Draws over the whole app. iOS refuses to present a Modal while another is up or still leaving, so there it is a
 * plain view on the window. Elsewhere Modal brings Android's back button, and a browser's Escape and focus trap.
 */
export function Overlay({ label, onClose, children }: Props) {
  const isOnTop = useIsOnTop();
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={!isOnTop}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
