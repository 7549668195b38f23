import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { createStyles } from '@/theme';

type Props = { onDismiss: () => void; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A dimmed layer over the screen. A tap outside `children` or Android's Back dismisses it. */
export function Overlay({ onDismiss, style, children }: Props) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onDismiss}
          style={[styles.content, style]}
        >
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
}));
