import { StyleSheet, View } from 'react-native';

import { PASS_SCORE } from '@/domain/grading';
import { spacing } from '@/theme';

import { ProgressRing } from './ProgressRing';
import { Staged } from './Staged';
import { Text } from './Text';

type Props = { score: number; scoreText: string; title: string; subtitle: string };

/** The top of a completion screen, as stages 0 and 1: a score ring and the verdict. */
export function ScoreSummary({ score, scoreText, title, subtitle }: Props) {
  return (
    <View style={styles.summary}>
      <Staged>
        <ProgressRing
          size={136}
          fraction={score / 100}
          text={scoreText}
          label={`Score ${score} out of 100`}
          color={score >= PASS_SCORE ? 'progress' : 'incorrect'}
        />
      </Staged>
      <Staged stage={1} style={styles.verdict}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {subtitle}
        </Text>
      </Staged>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  verdict: { gap: spacing.xs },
});
