import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient, Hero, IconButton, Mark, Text, useGoBack } from '@/components/ui';
import { spacing } from '@/theme';

const TITLE = 'Loopling Premium';

/** In a shorter window the large mark would push the plans out of view. */
const MIN_WINDOW_HEIGHT = 760;

export function PaywallHero() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  if (height < MIN_WINDOW_HEIGHT) return <Hero title={TITLE} dismissal="close" />;

  return (
    <Gradient gradient="blue" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.content}>
        <Mark size={48} color="onFill" plusColor="onFill" />
        <Text role="heading" variant="title" color="onFill" isCentered>
          {TITLE}
        </Text>
        <View style={styles.close}>
          <IconButton icon="x" label="Close" color="onFill" onPress={goBack} />
        </View>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', padding: spacing.lg, paddingBottom: spacing.xl },
  close: { position: 'absolute', top: 6, left: spacing.xs },
});
