import { useLocalSearchParams, useRouter } from 'expo-router';

import {
  Button,
  EmptyState,
  Header,
  NotFoundScreen,
  PendingScreen,
  Screen,
  ScrollBody,
} from '@/components/ui';
import { useGameProgress } from '@/database/gameProgress';

import { GameContainer } from './components/GameContainer';
import { findGame } from './definitions';
import { findCurrentLevel, getLevelStatuses } from './progress';

export function LevelScreen() {
  const { gameId, level } = useLocalSearchParams<{ gameId: string; level: string }>();
  const router = useRouter();
  const query = useGameProgress();

  const game = findGame(gameId);
  if (!game) return <NotFoundScreen />;
  if (!query.data) return <PendingScreen title={game.title} queries={[query]} />;

  const statuses = getLevelStatuses(query.data, game.id);
  const status = statuses.find(({ levelNumber }) => String(levelNumber) === level);
  if (!status) return <NotFoundScreen />;
  if (!status.isLocked)
    return <GameContainer key={`${gameId}/${level}`} game={game} status={status} />;

  const currentLevel = findCurrentLevel(statuses);
  return (
    <Screen>
      <Header title={game.title} />
      <ScrollBody>
        <EmptyState
          icon="lock"
          gradient={game.gradient}
          title={`Level ${level} is still locked`}
          message={`It opens when you finish level ${status.levelNumber - 1}.`}
        >
          <Button
            label={`Play level ${currentLevel}`}
            onPress={() => router.replace(`/games/${gameId}/${currentLevel}`)}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
