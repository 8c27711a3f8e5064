import { registerDevMenuItems } from 'expo-dev-client';
import { type ReactNode, useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { ThemeProvider } from '@/contexts/theme';
import { DevApp } from '../client/dev-app';
import { DevPanel } from './dev-panel';

/** On a phone the panel is an item in the development build's own menu. */
export function DevRoot(): ReactNode {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Highground dev panel', callback: () => setOpen(true), shouldCollapse: true },
    ]);
  }, []);
  return (
    <ThemeProvider>
      <DevApp />
      <Modal
        visible={open}
        animationType="slide"
        presentationStyle="pageSheet"
        onRequestClose={() => setOpen(false)}
      >
        <DevPanel onClose={() => setOpen(false)} />
      </Modal>
    </ThemeProvider>
  );
}
