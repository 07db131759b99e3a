import type { ReactNode } from 'react';
import { Modal, StatusBar } from 'react-native';

/** Covers the whole display, the status bar included. */
export function FullScreen({ onBack, children }: { onBack?(): void; children: ReactNode }) {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onBack}>
      <StatusBar hidden />
      {children}
    </Modal>
  );
}
