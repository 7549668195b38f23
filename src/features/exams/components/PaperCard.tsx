import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Paper } from '@/catalog/types';
import { Card, Icon, PremiumBadge, Text, Touchable } from '@/components/ui';
import type { PaperRecord } from '@/database/attemptHistory';
import { MIN_TARGET_SIZE, spacing } from '@/theme';

import { formatPaperStatus } from '../examText';
import { PaperActions } from './PaperActions';
import { ScoreRing } from './ScoreRing';

type Props = { paper: Paper; record: PaperRecord | undefined; isLocked: boolean };

export function PaperCard({ paper, record, isLocked }: Props) {
  const router = useRouter();
  const status = formatPaperStatus(paper, record);
  const bestScore = record?.bestScore ?? null;
  const labelParts = [
    paper.title,
    status,
    bestScore !== null && `Best score ${bestScore}`,
    isLocked && 'Premium',
  ];
  return (
    <Card>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        hitSlop={spacing.sm}
        onPress={() => router.navigate(`/papers/${paper.id}`)}
        style={styles.summary}
      >
        <View style={styles.text}>
          <Text variant="subheading">{paper.title}</Text>
          <Text variant="caption" color="secondaryText">
            {status}
          </Text>
        </View>
        {bestScore !== null && <ScoreRing score={bestScore} label="Best score" />}
        {isLocked ? <PremiumBadge /> : <Icon name="chevron-right" color="secondaryText" />}
      </Touchable>
      {!isLocked && (
        <PaperActions
          paper={paper}
          hasOpenPractice={Boolean(record?.practiceId)}
          practiceVariant="secondary"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
