import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  Footer,
  Header,
  IconButton,
  playSelectionHaptic,
  Row,
  Screen,
  ScrollBody,
  Text,
  useAnnouncement,
} from '@/components/ui';
import { formatClockTime } from '@/domain/formatting';

import { useGameSession } from '../gameSession';
import { computeStars, formatCost } from '../stars';
import { Stars } from './Stars';

const TIMER_INTERVAL_MS = 250;

function Timer() {
  const { getElapsedSeconds, bestTimeSec } = useGameSession();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds(getElapsedSeconds()), TIMER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getElapsedSeconds]);
  return (
    <Text role="timer" variant="caption" color="secondaryText" style={styles.timer}>
      {formatClockTime(seconds)}
      {bestTimeSec !== undefined && ` · Best ${formatClockTime(bestTimeSec)}`}
    </Text>
  );
}

type Props = {
  /** The cost so far, in the unit of the game's star rule. */
  cost: number;
  isWon: boolean;
  /** Whether restarting or leaving would discard anything. Defaults to `cost > 0`. */
  hasProgress?: boolean;
  /** What to do now, or what just happened. Defaults to the level's goal. */
  message?: string;
  /** Shown on the win screen. */
  explanation?: string;
  canHint?: boolean;
  onHint: () => void;
  undo?: { isEnabled: boolean; onPress: () => void };
  /** A row of `InputKey`s, fixed above the actions. */
  inputKeys?: ReactNode;
  mainAction?: ReactNode;
  children: ReactNode;
};

/** The screen around every board: stars, timer, message and actions. It reports the win. */
export function BoardLayout({ cost, isWon, canHint = true, undo, mainAction, ...props }: Props) {
  const session = useGameSession();
  const { game, levelNumber, setHasProgress } = session;
  const starRule = game.getStarRule(levelNumber);
  const message = props.message ?? game.getGoal(levelNumber);
  const isHintDisabled = isWon || !canHint;

  const reportWin = useEffectEvent(() =>
    session.finishLevel({ cost, explanation: props.explanation })
  );
  useEffect(() => {
    if (isWon) reportWin();
  }, [isWon]);

  const hasProgress = !isWon && (props.hasProgress ?? cost > 0);
  useEffect(() => setHasProgress(hasProgress), [hasProgress, setHasProgress]);

  useAnnouncement(message);

  function showHint() {
    playSelectionHaptic();
    session.markHintUsed();
    props.onHint();
  }

  return (
    <Screen>
      <Header title={game.title}>
        <Stars count={computeStars(starRule, cost, session.isHintUsed)} size={18} />
        <View style={styles.help}>
          <IconButton icon="help-circle" label="How to play" onPress={session.showHowTo} />
        </View>
      </Header>
      <ScrollBody>
        <Row isSpread isWrapping>
          <Row>
            <Badge label={`Level ${levelNumber}`} tone="success" />
            <Text variant="captionStrong">
              {starRule.threeStarLimit > 0
                ? `${cost} / ${formatCost(starRule, starRule.threeStarLimit)}`
                : formatCost(starRule, cost)}
            </Text>
          </Row>
          <Timer />
        </Row>
        <Text style={styles.message}>{message}</Text>
        {props.children}
      </ScrollBody>
      <Footer isColumn>
        {props.inputKeys !== undefined && <Row gap={4}>{props.inputKeys}</Row>}
        <Row>
          <IconButton
            icon="rotate-ccw"
            label="Restart"
            fill="barControl"
            isDisabled={isWon}
            onPress={session.requestRestart}
          />
          {undo && (
            <IconButton
              icon="corner-up-left"
              label="Undo"
              fill="barControl"
              isDisabled={isWon || !undo.isEnabled}
              onPress={undo.onPress}
            />
          )}
          {mainAction ? (
            <IconButton
              icon="zap"
              label="Hint"
              fill="barControl"
              isDisabled={isHintDisabled}
              onPress={showHint}
            />
          ) : (
            <Button
              label="Hint"
              icon="zap"
              variant="bar"
              isFlexible
              isDisabled={isHintDisabled}
              onPress={showHint}
            />
          )}
          {mainAction}
        </Row>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: { marginLeft: -4, marginRight: -10 },
  timer: { fontVariant: ['tabular-nums'] },
  // Two lines, so that the board stays in position when the message changes.
  message: { minHeight: 44 },
});
