import { useEffect } from 'react';
import { Platform } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import type { EditorStore } from '../editorStore';

/**
 * Ends editing when the system takes the keyboard away, and returns the input's `onBlur`.
 * Android's Back hides the keyboard and leaves the input focused. iOS blurs the input, and also
 * reports a floating or hardware keyboard as hidden while it is in use.
 */
export function useEditingEnd(store: EditorStore) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = KeyboardEvents.addListener('keyboardWillHide', () =>
      store.setState({ isEditing: false })
    );
    return () => subscription.remove();
  }, [store]);

  return Platform.OS === 'ios' ? () => store.setState({ isEditing: false }) : undefined;
}
