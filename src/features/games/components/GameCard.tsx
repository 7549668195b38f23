import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Row, Text, TouchableCard, useSinglePress } from '@/components/ui';
import { radius, spacing } from '@/theme';

import { countStars, findCurrentLevel, LEVEL_COUNT, type LevelStatus } from '../progress';
import { MAX_STARS } from '../stars';
import type { GameDefinition } from '../types';
import { GameArtwork } from './GameArtwork';
import { Star } from './Stars';

export function GameCard({ game, statuses }: { game: GameDefinition; statuses: LevelStatus[] }) {
  const router = useRouter();
  const openGame = useSinglePress(() => router.push(`/games/${game.id}`));
  const starCount = countStars(statuses);
  const maxStarCount = LEVEL_COUNT * MAX_STARS;
  const currentLevel = findCurrentLevel(statuses);
  return (
    <TouchableCard
      label={`${game.title}, ${starCount} of ${maxStarCount} stars`}
      onPress={openGame}
      style={styles.card}
    >
      <GameArtwork game={game} height={100} style={styles.artwork} />
      <View style={styles.text}>
        <Text variant="label">{game.title}</Text>
        <Text variant="caption" color="secondaryText">
          {game.tagline}
        </Text>
      </View>
      <Row isSpread isWrapping gap={spacing.xs} style={styles.progress}>
        <Row gap={spacing.xs}>
          <Star size={15} isEarned={starCount > 0} />
          <Text variant="captionStrong">
            {starCount}/{maxStarCount}
          </Text>
        </Row>
        <Text variant="captionStrong" color={currentLevel ? 'link' : 'correctText'}>
          {currentLevel ? `Level ${currentLevel}` : 'Done'}
        </Text>
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, padding: spacing.xs },
  artwork: { borderRadius: radius.control },
  text: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.sm },
  progress: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
