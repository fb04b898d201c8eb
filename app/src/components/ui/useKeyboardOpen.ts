import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(notify: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', notify),
    Keyboard.addListener('keyboardDidHide', notify),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

export const useKeyboardOpen = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
