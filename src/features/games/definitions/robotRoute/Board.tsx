import { useState } from 'react';

import { Button, Icon, playResultHaptic, playSelectionHaptic, Text } from '@/components/ui';

import { BoardLayout } from '../../components/BoardLayout';
import { InputKey } from '../../components/boardParts';
import { useTimeout } from '../../hooks/useTimeout';
import { useUndoableState } from '../../hooks/useUndoableState';
import type { BoardProps } from '../../types';
import { LEVELS } from './levels';
import {
  canAppendBlock,
  countBlocks,
  DIRECTIONS,
  editBlock,
  extendWithHint,
  getOpenDepth,
  MAX_BLOCK_COUNT,
  MIN_REPEAT_COUNT,
  parseProgram,
  type Block,
  type Program,
} from './program';
import { ProgramStrip } from './ProgramStrip';
import { RouteMap, STEP_MS } from './RouteMap';
import { getStarRule, runRoute, type Run } from './rules';

/** `stepCount` passes the run's last step by one when that step's animation ends. */
type Playback = Run & { stepCount: number };

function describeOutcome({ outcome, steps }: Run): string {
  if (outcome === 'won') return 'The robot made it!';
  if (outcome === 'crashed') return 'Bump! The outlined block hit a wall. Tap a move to remove it.';
  return steps.at(-1)?.gemIndexes.length
    ? 'The program ended with gems still to collect.'
    : 'The program ended before the flag. Add more moves.';
}

function describeProgram(program: Program): string | undefined {
  if (countBlocks(program) >= MAX_BLOCK_COUNT)
    return 'The program is full. Use a repeat to shorten it.';
  if (getOpenDepth(program) === 0) return undefined;
  return 'Add moves, then tap End. Tap the purple block to set the count.';
}

export function Board({ levelNumber, isPaused }: BoardProps) {
  const level = LEVELS[levelNumber - 1];
  const { value: program, ...history } = useUndoableState<Program>([]);
  const [playback, setPlayback] = useState<Playback>();
  const isRunning = playback !== undefined && playback.stepCount <= playback.steps.length;
  const finishedRun = isRunning ? undefined : playback;
  const isWon = finishedRun?.outcome === 'won';
  const isLocked = isRunning || isWon;
  const steps = playback?.steps.slice(0, playback.stepCount) ?? [];

  function advancePlayback() {
    if (!playback) return;
    if (playback.stepCount === playback.steps.length && playback.outcome !== 'won')
      playResultHaptic(false);
    setPlayback({ ...playback, stepCount: playback.stepCount + 1 });
  }
  useTimeout(advancePlayback, isRunning && !isPaused ? STEP_MS : undefined, playback);

  function changeProgram(nextProgram: Program) {
    playSelectionHaptic();
    setPlayback(undefined);
    history.setValue(nextProgram);
  }

  function undoChange() {
    setPlayback(undefined);
    history.undoChange();
  }

  const getKeyProps = (block: Block) => ({
    disabled: isLocked || !canAppendBlock(program, block),
    onPress: () => changeProgram([...program, block]),
  });

  return (
    <BoardLayout
      cost={countBlocks(program)}
      isWon={isWon}
      message={
        finishedRun
          ? describeOutcome(finishedRun)
          : isRunning
            ? 'Running your program…'
            : describeProgram(program)
      }
      canHint={!isRunning}
      onHint={() => changeProgram(extendWithHint(program, parseProgram(level.solution)))}
      undo={{ isEnabled: history.canUndo && !isRunning, onPress: undoChange }}
      inputKeys={
        <>
          {DIRECTIONS.map(direction => (
            <InputKey
              key={direction}
              label={`Move ${direction}`}
              {...getKeyProps({ kind: 'move', direction })}
            >
              <Icon name={`arrow-${direction}`} size={22} />
            </InputKey>
          ))}
          <InputKey label="Repeat" {...getKeyProps({ kind: 'repeat', count: MIN_REPEAT_COUNT })}>
            <Icon name="repeat" color="purpleText" />
          </InputKey>
          <InputKey label="End repeat" {...getKeyProps({ kind: 'end' })}>
            <Text variant="label" color="purpleText" maxFontSizeMultiplier={1.2}>
              End
            </Text>
          </InputKey>
        </>
      }
      mainAction={
        <Button
          label={isRunning ? 'Stop' : 'Go'}
          icon={isRunning ? 'square' : 'play'}
          variant={isRunning ? 'primary' : 'success'}
          isFlexible
          isDisabled={isWon || !program.some(block => block.kind === 'move')}
          onPress={() =>
            setPlayback(isRunning ? undefined : { ...runRoute(level, program), stepCount: 0 })
          }
        />
      }
    >
      <RouteMap level={level} steps={steps} isCrashed={finishedRun?.outcome === 'crashed'} />
      <ProgramStrip
        program={program}
        slotCount={getStarRule(level).threeStarLimit}
        activeIndex={steps.at(-1)?.blockIndex}
        isDisabled={isLocked}
        onPressBlock={blockIndex => changeProgram(editBlock(program, blockIndex))}
      />
    </BoardLayout>
  );
}
