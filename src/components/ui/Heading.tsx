import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

export function ScreenTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="title">
      {children}
    </Text>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="subheading" style={styles.section}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.sm } });
