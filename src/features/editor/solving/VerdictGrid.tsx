import { ActivityIndicator, View } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import type { Verdict } from '@/domain/judging';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import { VERDICT_LABELS } from './verdicts';

type CellProps = { number: number; verdict?: Verdict; isRunning: boolean };

function VerdictCell({ number, verdict, isRunning }: CellProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isPassed = verdict === 'passed';
  const color = verdict === undefined ? 'secondaryText' : isPassed ? 'correctText' : 'warningText';
  const label =
    verdict === undefined ? (isRunning ? 'Running' : 'Waiting') : VERDICT_LABELS[verdict];
  const icon = verdict === undefined ? 'circle' : isPassed ? 'check-circle' : 'x-circle';

  return (
    <Row
      accessible
      aria-label={`Test ${number}: ${label}`}
      style={[styles.cell, verdict && (isPassed ? styles.passed : styles.failed)]}
    >
      {isRunning ? <ActivityIndicator color={colors.accent} /> : <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <Text variant="captionStrong">Test {number}</Text>
        <Text variant="caption" color={color}>
          {label}
        </Text>
      </View>
    </Row>
  );
}

/** A cell for each of `testCount` tests. The first test without a verdict is running. */
export function VerdictGrid({ verdicts, testCount }: { verdicts: Verdict[]; testCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Array.from({ length: testCount }, (_, index) => (
        <VerdictCell
          key={index}
          number={index + 1}
          verdict={verdicts.at(index)}
          isRunning={index === verdicts.length}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  cell: {
    width: '48.8%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  passed: { backgroundColor: colors.correctTint },
  failed: { backgroundColor: colors.warningTint },
  text: { flex: 1 },
}));
