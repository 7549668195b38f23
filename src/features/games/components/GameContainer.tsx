import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { Dialog, playResultHaptic } from '@/components/ui';
import { useRecordGameWin } from '@/database/gameProgress';
import { useServices } from '@/services/services';

import { GameSessionContext, type GameSession, type Win } from '../gameSession';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useStopwatch } from '../hooks/useStopwatch';
import { useTimeout } from '../hooks/useTimeout';
import { getLevelSeed, type LevelStatus } from '../progress';
import { computeStars } from '../stars';
import type { GameDefinition } from '../types';
import { HowToSheet } from './HowTo';
import { LevelIntroduction } from './LevelIntroduction';
import { WinView, type LevelResult } from './WinView';

/** How long the solved board stays in view before the win screen. */
const SOLVED_BOARD_MS = 1300;

type Phase =
  | { name: 'introduction' }
  | { name: 'playing'; seed: string }
  | { name: 'solved' | 'result'; seed: string; result: LevelResult };

type Overlay = { name: 'howTo' | 'restart' } | { name: 'leave'; resumeNavigation: () => void };

/** Runs one level of any game: its introduction, timing, stars, storage and win screen. */
export function GameContainer({ game, status }: { game: GameDefinition; status: LevelStatus }) {
  const { levelNumber, best } = status;
  const { clock } = useServices();
  const recordWin = useRecordGameWin();
  const [phase, setPhase] = useState<Phase>({ name: 'introduction' });
  const [overlay, setOverlay] = useState<Overlay>();
  const [hasProgress, setHasProgress] = useState(false);
  const [isHintUsed, setIsHintUsed] = useState(false);
  const isPaused = !useIsAppActive() || overlay !== undefined;
  const { getElapsedSeconds, resetStopwatch } = useStopwatch(phase.name === 'playing' && !isPaused);

  usePreventRemove(hasProgress, ({ repeat }) =>
    setOverlay({ name: 'leave', resumeNavigation: repeat })
  );

  useTimeout(
    () => phase.name === 'solved' && setPhase({ ...phase, name: 'result' }),
    phase.name === 'solved' ? SOLVED_BOARD_MS : undefined
  );

  function startAttempt() {
    const levelSeed = getLevelSeed(game.id, levelNumber);
    const isFirstAttempt = phase.name === 'introduction' && !best;
    // Restart keeps the hint's cap on the stars, because the learner still knows the hint.
    if (phase.name === 'result') setIsHintUsed(false);
    setPhase({
      name: 'playing',
      seed: isFirstAttempt ? levelSeed : `${levelSeed}:${clock.getTime()}`,
    });
    setOverlay(undefined);
    resetStopwatch();
  }

  function leaveLevel(resumeNavigation: () => void) {
    setOverlay(undefined);
    setHasProgress(false);
    resumeNavigation();
  }

  function saveResult({ stars, timeSec }: LevelResult) {
    recordWin.mutate({ gameId: game.id, level: levelNumber, stars, bestTimeSec: timeSec });
  }

  function finishLevel(win: Win) {
    if (phase.name !== 'playing') return;
    const result = {
      ...win,
      stars: computeStars(game.getStarRule(levelNumber), win.cost, isHintUsed),
      timeSec: Math.max(1, getElapsedSeconds()),
      previousBestTimeSec: best?.bestTimeSec,
    };
    playResultHaptic(true);
    saveResult(result);
    setPhase({ name: 'solved', seed: phase.seed, result });
  }

  const session: GameSession = {
    game,
    levelNumber,
    bestTimeSec: best?.bestTimeSec,
    isHintUsed,
    getElapsedSeconds,
    markHintUsed: () => setIsHintUsed(true),
    showHowTo: () => setOverlay({ name: 'howTo' }),
    setHasProgress,
    requestRestart: () => (hasProgress ? setOverlay({ name: 'restart' }) : startAttempt()),
    finishLevel,
  };

  return (
    <GameSessionContext value={session}>
      {phase.name === 'introduction' && (
        <LevelIntroduction
          game={game}
          status={status}
          onShowHowTo={session.showHowTo}
          onStart={startAttempt}
        />
      )}
      {(phase.name === 'playing' || phase.name === 'solved') && (
        <game.Board
          key={phase.seed}
          levelNumber={levelNumber}
          seed={phase.seed}
          isPaused={isPaused}
        />
      )}
      {phase.name === 'result' && (
        <WinView
          game={game}
          levelNumber={levelNumber}
          result={phase.result}
          saveStatus={recordWin.status}
          onSaveAgain={() => saveResult(phase.result)}
          onPlayAgain={startAttempt}
        />
      )}
      {overlay?.name === 'howTo' && (
        <HowToSheet game={game} onDismiss={() => setOverlay(undefined)} />
      )}
      {overlay?.name === 'restart' && (
        <Dialog
          title="Start this level again?"
          message="The board and the timer go back to the start."
          actions={[{ label: 'Start again', onPress: startAttempt }]}
          dismissLabel="Keep playing"
          onDismiss={() => setOverlay(undefined)}
        />
      )}
      {overlay?.name === 'leave' && (
        <Dialog
          title="Leave this level?"
          message="It starts from the beginning next time."
          actions={[{ label: 'Leave', onPress: () => leaveLevel(overlay.resumeNavigation) }]}
          dismissLabel="Keep playing"
          onDismiss={() => setOverlay(undefined)}
        />
      )}
    </GameSessionContext>
  );
}
