import {
  Badge,
  Button,
  Footer,
  Header,
  IconButton,
  Row,
  Screen,
  ScreenTitle,
  ScrollBody,
  SectionTitle,
  Text,
} from '@/components/ui';
import { formatClockTime } from '@/domain/formatting';

import type { LevelStatus } from '../progress';
import type { GameDefinition } from '../types';
import { GameArtwork } from './GameArtwork';
import { HowToSteps, StarRuleCard } from './HowTo';
import { Stars } from './Stars';

type Props = {
  game: GameDefinition;
  status: LevelStatus;
  onShowHowTo: () => void;
  onStart: () => void;
};

/** The goal and star rule, before the timer starts. A first visit also gets the how-to. */
export function LevelIntroduction({ game, status, onShowHowTo, onStart }: Props) {
  const { levelNumber, best } = status;
  const isFirstVisit = levelNumber === 1 && !best;
  return (
    <Screen>
      <Header title={game.title}>
        <Badge label={game.category} tone="info" />
      </Header>
      <ScrollBody>
        <GameArtwork game={game} height={isFirstVisit ? 96 : 170} />
        <Row isSpread isWrapping>
          <ScreenTitle>{`Level ${levelNumber}`}</ScreenTitle>
          {best && (
            <Row>
              <Stars count={best.stars} />
              <Text variant="caption" color="secondaryText">
                Best {formatClockTime(best.bestTimeSec)}
              </Text>
            </Row>
          )}
        </Row>
        <Text>{game.getGoal(levelNumber)}</Text>
        <StarRuleCard rule={game.getStarRule(levelNumber)} />
        {isFirstVisit && <SectionTitle>How to play</SectionTitle>}
        {isFirstVisit && <HowToSteps game={game} />}
      </ScrollBody>
      <Footer>
        <IconButton
          icon="help-circle"
          label="How to play"
          fill="barControl"
          onPress={onShowHowTo}
        />
        <Button label="Start" icon="play" variant="success" isFlexible onPress={onStart} />
      </Footer>
    </Screen>
  );
}
