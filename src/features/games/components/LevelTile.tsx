import { Icon, Text, Touchable } from '@/components/ui';
import { formatClockTime, formatCount } from '@/domain/formatting';
import { createStyles, radius, spacing } from '@/theme';

import type { LevelStatus } from '../progress';
import { Stars } from './Stars';

function describeStatus({ isLocked, best }: LevelStatus): string {
  if (!best) return isLocked ? 'locked' : 'available';
  return `${formatCount(best.stars, 'star')}, best time ${formatClockTime(best.bestTimeSec)}`;
}

export function LevelTile({ status, onPress }: { status: LevelStatus; onPress: () => void }) {
  const styles = useStyles();
  const { levelNumber, isLocked, best } = status;
  const isCurrent = !isLocked && !best;
  return (
    <Touchable
      label={`Level ${levelNumber}, ${describeStatus(status)}`}
      onPress={onPress}
      style={[styles.tile, best && styles.won, isCurrent && styles.current]}
    >
      <Text variant="heading" color={isCurrent ? 'onFill' : isLocked ? 'secondaryText' : 'text'}>
        {levelNumber}
      </Text>
      {isLocked && <Icon name="lock" size={16} color="secondaryText" />}
      {isCurrent && <Icon name="play" size={18} color="onFill" />}
      {best && <Stars count={best.stars} size={13} />}
      {best && (
        <Text variant="caption" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
          {formatClockTime(best.bestTimeSec)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  won: { borderColor: colors.border, backgroundColor: colors.card },
  current: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
