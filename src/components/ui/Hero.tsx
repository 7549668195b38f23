import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { screenStyles } from './Screen';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

type Props = { title: string; dismissal?: 'back' | 'close'; children?: ReactNode };

/** A gradient header in place of `Header`, for a screen of grouped rows. */
export function Hero({ title, dismissal = 'back', children }: Props) {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  return (
    <Gradient gradient="accent" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <Row gap={0} style={styles.bar}>
        <IconButton
          icon={dismissal === 'back' ? 'chevron-left' : 'x'}
          label={dismissal === 'back' ? 'Back' : 'Close'}
          color="onFill"
          onPress={goBack}
        />
        <Text role="heading" variant="subheading" color="onFill" style={styles.title}>
          {title}
        </Text>
      </Row>
      {children !== undefined && (
        <View style={[screenStyles.content, styles.content]}>{children}</View>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
  content: { paddingTop: 0 },
});
