import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/**
 * Lets wide content scroll sideways instead of wrapping. It uses gesture-handler's scroll view,
 * which cancels an enclosing page swipe once it scrolls.
 */
export function HorizontalScroll({ style, children }: Props) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      // The enclosing scroll view decides whether a tap dismisses the keyboard.
      keyboardShouldPersistTaps="always"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.content, style]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flexGrow: 0 }, content: { flexGrow: 1 } });
