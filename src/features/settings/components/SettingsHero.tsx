import { View } from 'react-native';

import { Hero, Mark, Row, Text } from '@/components/ui';
import { useSubscription } from '@/database/entitlement';
import { createStyles, radius, spacing } from '@/theme';

import { summarizeSubscription } from '../subscriptionSummary';

export function SettingsHero() {
  const styles = useStyles();
  const { data: subscription } = useSubscription();
  const summary = subscription && summarizeSubscription(subscription);
  return (
    <Hero title="Settings">
      <Row gap={spacing.md}>
        <View style={styles.mark}>
          <Mark size={19} color="onFill" plusColor="onFill" />
        </View>
        {summary && (
          <View accessible style={styles.summary}>
            <Text variant="heading" color="onFill">
              {summary.title}
            </Text>
            <Text variant="caption" color="onFill">
              {summary.detail}
            </Text>
          </View>
        )}
      </Row>
    </Hero>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.onFillMuted,
  },
  summary: { flex: 1 },
}));
