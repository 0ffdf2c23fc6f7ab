import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const isBrowser = Platform.OS === 'web';

/** The panel has no button on screen: the developer menu opens it on a phone, and F2 or `?panel` in a browser. */
export function usePanelToggle() {
  const [isOpen, setIsOpen] = useState(() => isBrowser && new URLSearchParams(location.search).has('panel'));

  useEffect(() => {
    const openPanel = () => setIsOpen(true);
    if (!isBrowser) {
      void registerDevMenuItems([{ name: 'Development panel', callback: openPanel, shouldCollapse: true }]);
      return;
    }
    const handleKey = ({ key }: KeyboardEvent) => key === 'F2' && openPanel();
    // React Native Web's text inputs stop key events from bubbling.
    addEventListener('keydown', handleKey, { capture: true });
    return () => removeEventListener('keydown', handleKey, { capture: true });
  }, []);

  return { isOpen, closePanel: () => setIsOpen(false) };
}
