import { StyleSheet } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

type Props = { label: string; tone?: Tone; icon?: IconName };

/** A pill that labels something. In a column, wrap it in a `Row` so that it does not stretch. */
export function Badge({ label, tone = 'accent', icon }: Props) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <Row gap={6} style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant="captionStrong" color={content} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function PremiumBadge() {
  return <Badge label="Premium" tone="warning" />;
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
