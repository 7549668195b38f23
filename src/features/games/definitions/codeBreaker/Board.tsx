import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, playSelectionHaptic, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { replaceAt } from '../../arrays';
import { BoardLayout } from '../../components/BoardLayout';
import { InputKey } from '../../components/boardParts';
import { ShapeGlyph } from '../../components/ShapeGlyph';
import { useBoardSize } from '../../hooks/useBoardSize';
import { useUndoableState } from '../../hooks/useUndoableState';
import { SHAPES } from '../../shapes';
import type { BoardProps } from '../../types';
import { GuessRow, Peg } from './GuessRow';
import { LEVELS } from './levels';
import { Lock, type Draft } from './Lock';
import { createSecret, scoreGuess, type Code } from './rules';

const LEGEND = [
  { kind: 'exact', meaning: 'Right shape, right place' },
  { kind: 'near', meaning: 'Right shape, wrong place' },
] as const;

const MAX_SHAPE_SIZE = 28;

export function Board({ levelNumber, seed }: BoardProps) {
  const level = LEVELS[levelNumber - 1];
  const [secret] = useState(() => createSecret(level, seed));
  const emptyDraft: Draft = secret.map(() => undefined);
  const { value: draft, ...history } = useUndoableState(emptyDraft);
  const [guesses, setGuesses] = useState<Code[]>([]);
  const [hintCount, setHintCount] = useState(0);
  const shapeSize = Math.min(MAX_SHAPE_SIZE, useBoardSize().width / 12);

  const isWon = String(guesses.at(-1)) === String(secret);
  const code = draft.filter(shapeIndex => shapeIndex !== undefined);
  const isComplete = code.length === secret.length;
  const isRepeatedGuess = guesses.some(guess => String(guess) === String(code));

  function changeSlot(slotIndex: number, shapeIndex?: number) {
    playSelectionHaptic();
    history.setValue(replaceAt(draft, slotIndex, shapeIndex));
  }

  function submitGuess() {
    playSelectionHaptic();
    setGuesses([...guesses, code]);
    history.resetValue(emptyDraft);
  }

  function getMessage() {
    if (isWon) return 'Click! The lock is open.';
    return isRepeatedGuess
      ? 'You have tried that one. Tap a shape in your guess to take it out.'
      : undefined;
  }

  return (
    <BoardLayout
      cost={guesses.length}
      isWon={isWon}
      message={getMessage()}
      canHint={hintCount < secret.length - 1}
      onHint={() => setHintCount(hintCount + 1)}
      undo={{ isEnabled: history.canUndo, onPress: history.undoChange }}
      inputKeys={SHAPES.slice(0, level.shapeCount).map((shape, shapeIndex) => (
        <InputKey
          key={shape}
          label={`Add ${shape}`}
          disabled={isWon || isComplete}
          onPress={() => changeSlot(draft.indexOf(undefined), shapeIndex)}
        >
          <ShapeGlyph shape={shape} size={MAX_SHAPE_SIZE} />
        </InputKey>
      ))}
      mainAction={
        <Button
          label="Try it"
          icon="key"
          variant="success"
          isFlexible
          isDisabled={!isComplete || isRepeatedGuess}
          onPress={submitGuess}
        />
      }
    >
      <Lock
        secret={secret}
        revealedCount={isWon ? secret.length : hintCount}
        draft={isWon ? secret : draft}
        wrongGuessCount={guesses.length - (isWon ? 1 : 0)}
        isOpen={isWon}
        onClearSlot={slotIndex => changeSlot(slotIndex, undefined)}
      />
      <Row isWrapping isSpread gap={spacing.xs}>
        {LEGEND.map(({ kind, meaning }) => (
          <Row key={kind} gap={spacing.xs}>
            <Peg kind={kind} />
            <Text variant="caption" color="secondaryText">
              {meaning}
            </Text>
          </Row>
        ))}
      </Row>
      <View style={styles.guesses}>
        {guesses.length === 0 && (
          <Text color="secondaryText" isCentered style={styles.empty}>
            Fill the slots and tap Try it. Your guesses and their clues appear here.
          </Text>
        )}
        {guesses
          .map((guess, index) => (
            <GuessRow
              key={index}
              guessNumber={index + 1}
              guess={guess}
              feedback={scoreGuess(secret, guess)}
              shapeSize={shapeSize}
            />
          ))
          .reverse()}
      </View>
    </BoardLayout>
  );
}

const styles = StyleSheet.create({ guesses: { gap: spacing.xs }, empty: { padding: spacing.xl } });
