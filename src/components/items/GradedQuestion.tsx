import type { QuestionItem } from '@/catalog/types';
import type { GradedAnswer } from '@/database/gradedAnswers';

import { ADDED_TO_MISTAKE_BOOK, AnswerFeedback } from './AnswerFeedback';
import { QuestionCard } from './QuestionCard';

type Props = {
  item: QuestionItem;
  tag: string;
  caption?: string;
  shuffleSeed?: string;
  pendingAnswer: string;
  onChange: (answer: string) => void;
  graded: GradedAnswer | undefined;
  /** Defaults to saying that a wrong answer is in the Mistake Book. */
  footnote?: string;
};

/** A question that takes an answer until it is `graded`, and then shows the explanation. */
export function GradedQuestion({ pendingAnswer, graded, footnote, ...cardProps }: Props) {
  return (
    <>
      <QuestionCard {...cardProps} answer={graded?.answer ?? pendingAnswer} isGraded={!!graded} />
      {graded && (
        <AnswerFeedback
          item={cardProps.item}
          outcome={graded.isCorrect ? 'correct' : 'wrong'}
          footnote={footnote ?? (graded.isCorrect ? undefined : ADDED_TO_MISTAKE_BOOK)}
        />
      )}
    </>
  );
}
