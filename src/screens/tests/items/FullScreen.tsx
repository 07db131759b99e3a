import type { ReactNode } from 'react';
import { Modal, StatusBar } from 'react-native';

/** Covers the whole display, the status bar included. */
export function FullScreen({ onClose, children }: { onClose(): void; children: ReactNode }) {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar hidden />
      {children}
    </Modal>
  );
}
