import { useState } from 'react';

import { Button, playResultHaptic, playSelectionHaptic, ProgressBar } from '@/components/ui';

import { replaceAt } from '../../arrays';
import { BoardLayout } from '../../components/BoardLayout';
import { InputKey } from '../../components/boardParts';
import { useTimeout } from '../../hooks/useTimeout';
import type { BoardProps } from '../../types';
import { LEVELS } from './levels';
import {
  checkAnswer,
  computeValues,
  createAnswer,
  createPuzzle,
  formatStatement,
  getBoxName,
  type Statement,
} from './rules';
import { Stage, type Box } from './Stage';
import { ValueCoin } from './VariableBox';

/** A hint's replay shows the values. */
type Phase =
  | { name: 'memorising' }
  | { name: 'watching'; statementIndex: number; isReplay: boolean }
  | { name: 'answering' };

/** The part of a statement's time in which its coins move. */
const MOVEMENT_FRACTION = 0.8;

function describeStatement({ kind, source, target }: Statement): string {
  const [targetName, sourceName] = [getBoxName(target), getBoxName(source)];
  return kind === 'swap'
    ? `Boxes ${targetName} and ${sourceName} swap values.`
    : `Box ${targetName} gets a copy of the value in box ${sourceName}.`;
}

export function Board({ levelNumber, seed, isPaused }: BoardProps) {
  const level = LEVELS[levelNumber - 1];
  const [puzzle] = useState(() => createPuzzle(level, seed));
  const [phase, setPhase] = useState<Phase>({ name: 'memorising' });
  const [answer, setAnswer] = useState(() => createAnswer(puzzle));
  const [selectedIndex, setSelectedIndex] = useState(0);
  const isWon = answer.confirmedIndexes.length === level.boxCount;
  const isAnswering = phase.name === 'answering' && !isWon;

  const watching = phase.name === 'watching' ? phase : undefined;
  const movement = watching && {
    statement: puzzle.statements[watching.statementIndex],
    statementIndex: watching.statementIndex,
    values: watching.isReplay ? computeValues(puzzle, watching.statementIndex) : undefined,
    duration: level.statementMs * MOVEMENT_FRACTION,
  };

  function showNextStatement() {
    if (!watching) return;
    const statementIndex = watching.statementIndex + 1;
    playSelectionHaptic();
    setPhase(
      statementIndex < level.statementCount
        ? { ...watching, statementIndex }
        : { name: 'answering' }
    );
  }
  useTimeout(showNextStatement, watching && !isPaused ? level.statementMs : undefined, phase);

  function enterValue(value: number) {
    const values = replaceAt(answer.values, selectedIndex, value);
    playSelectionHaptic();
    setAnswer({ ...answer, values });
    if (values.includes(undefined)) setSelectedIndex(values.indexOf(undefined));
  }

  function submitAnswer() {
    const checkedAnswer = checkAnswer(puzzle, answer);
    setAnswer(checkedAnswer);
    if (!checkedAnswer.values.includes(undefined)) return;
    playResultHaptic(false);
    setSelectedIndex(checkedAnswer.values.indexOf(undefined));
  }

  function getBox(index: number): Box {
    const plainBox = { isSelected: false, isConfirmed: false };
    if (phase.name === 'memorising')
      return { ...plainBox, isOpen: true, value: puzzle.initialValues[index] };
    if (movement) {
      const isOpen = index === movement.statement.source || index === movement.statement.target;
      return { ...plainBox, isOpen, value: movement.values?.[index] };
    }
    const isConfirmed = answer.confirmedIndexes.includes(index);
    return {
      value: answer.values[index],
      isOpen: isConfirmed,
      isConfirmed,
      isSelected: !isConfirmed && index === selectedIndex,
      onPress: isConfirmed ? undefined : () => setSelectedIndex(index),
    };
  }

  function getNarration() {
    if (phase.name === 'memorising') {
      return {
        caption: 'Remember these',
        message: 'Remember which value is in each box, then tap Ready.',
      };
    }
    if (movement)
      return {
        caption: formatStatement(movement.statement),
        message: describeStatement(movement.statement),
      };
    if (isWon) return { caption: 'All correct!', message: 'You kept track of every value.' };
    const name = getBoxName(selectedIndex);
    const opening = answer.wrongCheckCount > 0 ? 'Not quite. ' : '';
    return {
      caption: `${name} == ${answer.values[selectedIndex] ?? '?'}`,
      message: answer.values.includes(undefined)
        ? `${opening}Which value is in box ${name} now?`
        : 'Tap Check, or tap a box to change it.',
    };
  }

  const { caption, message } = getNarration();
  const shownStatementCount =
    phase.name === 'answering' ? level.statementCount : (watching?.statementIndex ?? -1) + 1;
  const startWatching = (isReplay: boolean) =>
    setPhase({ name: 'watching', statementIndex: 0, isReplay });

  return (
    <BoardLayout
      cost={answer.wrongCheckCount}
      isWon={isWon}
      hasProgress={phase.name !== 'memorising'}
      message={message}
      canHint={isAnswering}
      onHint={() => startWatching(true)}
      inputKeys={
        phase.name === 'answering'
          ? [...puzzle.initialValues].sort().map(value => (
              <InputKey
                key={value}
                label={`Value ${value}`}
                disabled={isWon}
                onPress={() => enterValue(value)}
              >
                <ValueCoin value={value} size={38} />
              </InputKey>
            ))
          : undefined
      }
      mainAction={
        phase.name === 'memorising' ? (
          <Button
            label="Ready"
            icon="play"
            variant="success"
            isFlexible
            onPress={() => startWatching(false)}
          />
        ) : (
          <Button
            label="Check"
            icon="check"
            variant="success"
            isFlexible
            isDisabled={!isAnswering || answer.values.includes(undefined)}
            onPress={submitAnswer}
          />
        )
      }
    >
      <Stage
        caption={caption}
        boxes={puzzle.initialValues.map((_, index) => getBox(index))}
        movement={movement}
      />
      <ProgressBar fraction={shownStatementCount / level.statementCount} label="Moves shown" />
    </BoardLayout>
  );
}
