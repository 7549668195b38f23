import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

type Props = { tone: Tone; icon: IconName; title: ReactNode; children?: ReactNode };

/** A tinted panel for feedback, warnings and banners. */
export function Notice({ tone, icon, title, children }: Props) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Row>
        <Icon name={icon} color={content} />
        <Text variant="subheading" color={content} style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  title: { flex: 1 },
});
