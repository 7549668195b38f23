import { StyleSheet, View } from 'react-native';

import type { QuestionItem } from '@/catalog/types';
import { playSelectionHaptic, TextField } from '@/components/ui';
import { straightenPunctuation } from '@/domain/punctuation';
import { spacing } from '@/theme';

import { OptionButton, type OptionState } from './OptionButton';
import { getOptions, OPTION_LETTERS } from './options';
import { useGradeAnnouncement } from './useGradeAnnouncement';

const MAX_BLANK_LENGTH = 200;

export type AnswerControlsProps = {
  item: QuestionItem;
  /** Empty while unanswered. */
  answer: string;
  onChange: (answer: string) => void;
  /** Locks the controls and marks the key. */
  isGraded: boolean;
  shuffleSeed?: string;
};

export function AnswerControls({
  item,
  answer,
  onChange,
  isGraded,
  shuffleSeed,
}: AnswerControlsProps) {
  useGradeAnnouncement(item, answer, isGraded);

  if (item.type === 'blank') {
    return (
      <TextField
        label="Your answer"
        isCode
        value={answer}
        readOnly={isGraded}
        maxLength={MAX_BLANK_LENGTH}
        returnKeyType="done"
        onChangeText={text => onChange(straightenPunctuation(text))}
      />
    );
  }

  function getOptionState(optionAnswer: string): OptionState {
    if (isGraded && optionAnswer === item.answer) return 'correct';
    if (optionAnswer !== answer) return 'idle';
    return isGraded ? 'wrong' : 'selected';
  }

  return (
    <View role="radiogroup" style={styles.options}>
      {getOptions(item, shuffleSeed).map((option, index) => (
        <OptionButton
          key={option.answer}
          letter={OPTION_LETTERS[index]}
          option={option}
          state={getOptionState(option.answer)}
          isChosen={option.answer === answer}
          isDisabled={isGraded}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.answer);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
