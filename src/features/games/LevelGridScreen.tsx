import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  Footer,
  Header,
  NotFoundScreen,
  PendingScreen,
  ProgressBar,
  Row,
  Screen,
  ScrollBody,
  Text,
  useShowToast,
  useSinglePress,
} from '@/components/ui';
import { useGameProgress } from '@/database/gameProgress';
import { createRange } from '@/domain/range';
import { spacing } from '@/theme';

import { GameArtwork } from './components/GameArtwork';
import { HowToSheet } from './components/HowTo';
import { LevelTile } from './components/LevelTile';
import { Star } from './components/Stars';
import { findGame } from './definitions';
import { countStars, findCurrentLevel, getLevelStatuses, LEVEL_COUNT } from './progress';
import { MAX_STARS } from './stars';

const COLUMN_COUNT = 5;

export function LevelGridScreen() {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  const router = useRouter();
  const showToast = useShowToast();
  const query = useGameProgress();
  const [isHowToOpen, setIsHowToOpen] = useState(false);
  const openLevel = useSinglePress((level: number) => router.push(`/games/${gameId}/${level}`));

  const game = findGame(gameId);
  if (!game) return <NotFoundScreen />;
  if (!query.data) return <PendingScreen title={game.title} queries={[query]} />;

  const statuses = getLevelStatuses(query.data, game.id);
  const starCount = countStars(statuses);
  const maxStarCount = LEVEL_COUNT * MAX_STARS;
  const suggestedLevel =
    findCurrentLevel(statuses) ??
    statuses.find(status => status.best?.stars !== MAX_STARS)?.levelNumber ??
    LEVEL_COUNT;

  return (
    <Screen>
      <Header title={game.title}>
        <Badge label={game.category} tone="info" />
      </Header>
      <ScrollBody>
        <GameArtwork game={game} height={170} />
        <Row isSpread>
          <Text variant="subheading" style={styles.tagline}>
            {game.tagline}
          </Text>
          <Star size={18} isEarned={starCount > 0} />
          <Text variant="label">
            {starCount}/{maxStarCount}
          </Text>
        </Row>
        <ProgressBar fraction={starCount / maxStarCount} label="Stars earned" color="incorrect" />
        {createRange(LEVEL_COUNT / COLUMN_COUNT).map(rowIndex => (
          <Row key={rowIndex} gap={spacing.sm} style={styles.tiles}>
            {statuses.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT).map(status => (
              <LevelTile
                key={status.levelNumber}
                status={status}
                onPress={() =>
                  status.isLocked
                    ? showToast({ message: `Finish level ${status.levelNumber - 1} to open it.` })
                    : openLevel(status.levelNumber)
                }
              />
            ))}
          </Row>
        ))}
      </ScrollBody>
      <Footer>
        <Button label="How to play" variant="bar" onPress={() => setIsHowToOpen(true)} />
        <Button
          label={`Play level ${suggestedLevel}`}
          variant="success"
          isFlexible
          onPress={() => openLevel(suggestedLevel)}
        />
      </Footer>
      {isHowToOpen && <HowToSheet game={game} onDismiss={() => setIsHowToOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ tagline: { flex: 1 }, tiles: { alignItems: 'stretch' } });
