import { View } from 'react-native';

import { Icon, Row, Text, TouchableCard } from '@/components/ui';
import type { Plan } from '@/services/billing';
import { createStyles, spacing } from '@/theme';

type Props = { plan: Plan; isSelected: boolean; isDisabled: boolean; onSelect: () => void };

/** The stores require the billed price to be the most prominent figure. */
export function PlanCard({ plan, isSelected, isDisabled, onSelect }: Props) {
  const styles = useStyles();
  const trialText = plan.trialText ?? 'No trial';
  return (
    <TouchableCard
      role="radio"
      label={`${plan.title}, ${plan.priceText} every ${plan.periodText}, ${trialText}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle'}
        size={22}
        color={isSelected ? 'link' : 'secondaryText'}
      />
      <Row isSpread isWrapping style={styles.content}>
        <View>
          <Text variant="subheading">{plan.title}</Text>
          <Text variant="caption" color="secondaryText">
            {trialText}
          </Text>
        </View>
        <Text variant="heading">
          {plan.priceText}
          <Text variant="label">{` / ${plan.periodText}`}</Text>
        </Text>
      </Row>
    </TouchableCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent },
  content: { flex: 1 },
}));
