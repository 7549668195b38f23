import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { QuestionItem } from '@/catalog/types';
import { GradedQuestion } from '@/components/items/GradedQuestion';
import { ItemCodeActions } from '@/components/items/ItemCodeActions';
import { ITEM_TYPE_TITLES } from '@/components/items/options';
import { Button, playResultHaptic } from '@/components/ui';
import { useSaveGradedAnswer, type GradedAnswer } from '@/database/gradedAnswers';
import { gradeAnswer } from '@/domain/grading';

type Props = {
  noteId: string;
  item: QuestionItem;
  number: number;
  graded: GradedAnswer | undefined;
};

export function NoteQuestion({ noteId, item, number, graded }: Props) {
  const [answer, setAnswer] = useState('');
  const saveAnswer = useSaveGradedAnswer();

  function checkAnswer() {
    const isCorrect = gradeAnswer(item, answer);
    Keyboard.dismiss();
    saveAnswer.mutate(
      { itemId: item.id, source: 'exercise', sourceId: noteId, answer, isCorrect },
      { onSuccess: () => playResultHaptic(isCorrect) }
    );
  }

  return (
    <>
      <GradedQuestion
        item={item}
        tag={ITEM_TYPE_TITLES[item.type]}
        caption={`Question ${number}`}
        pendingAnswer={answer}
        onChange={setAnswer}
        graded={graded}
      />
      {graded ? (
        <ItemCodeActions item={item} />
      ) : (
        <Button
          label="Check"
          accessibilityLabel={`Check question ${number}`}
          isDisabled={answer.trim() === '' || saveAnswer.isPending}
          onPress={checkAnswer}
        />
      )}
    </>
  );
}
