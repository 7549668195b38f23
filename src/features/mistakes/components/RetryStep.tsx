import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { Item, ProgramItem, QuestionItem } from '@/catalog/types';
import { CodeWindow } from '@/components/code/CodeWindow';
import { ContentLinkRow } from '@/components/ContentLinkRow';
import { GradedQuestion } from '@/components/items/GradedQuestion';
import { ItemCodeActions } from '@/components/items/ItemCodeActions';
import { ProgramHints } from '@/components/items/ProgramHints';
import { ProgramStatement } from '@/components/items/ProgramStatement';
import { useRevealScroll } from '@/components/items/useRevealScroll';
import {
  Button,
  Footer,
  Notice,
  playResultHaptic,
  ScrollBody,
  SectionTitle,
} from '@/components/ui';
import type { GradedAnswer } from '@/database/gradedAnswers';
import { useRecordRetry } from '@/database/mistakes';
import { gradeAnswer } from '@/domain/grading';
import type { Mistake } from '@/domain/mastery';
import { findTeachingContent } from '@/domain/topics';

type Props<ItemType> = {
  item: ItemType;
  mistake: Mistake;
  advanceLabel: string;
  onAdvance: () => void;
};

function describeMastery({ state, consecutiveCorrectCount }: Mistake): string {
  if (state === 'mastered') return 'Mastered!';
  if (consecutiveCorrectCount > 0) return 'Get it right once more to master it';
  return 'It stays in your Mistake Book';
}

function TeachingLink({ itemId }: { itemId: string }) {
  const reference = findTeachingContent(itemId);
  return reference && <ContentLinkRow reference={reference} title="Learn it again" />;
}

function QuestionRetry({ item, mistake, advanceLabel, onAdvance }: Props<QuestionItem>) {
  const recordRetry = useRecordRetry();
  const { scrollProps, scrollOnNextGrowth } = useRevealScroll();
  const [shuffleSeed] = useState(() => randomUUID());
  const [answer, setAnswer] = useState('');
  const [graded, setGraded] = useState<GradedAnswer>();

  function checkAnswer() {
    const result = { answer, isCorrect: gradeAnswer(item, answer) };
    const showResult = () => {
      playResultHaptic(result.isCorrect);
      scrollOnNextGrowth();
      setGraded(result);
    };
    recordRetry.mutate({ itemId: item.id, ...result }, { onSuccess: showResult });
  }

  return (
    <>
      <ScrollBody {...scrollProps}>
        <GradedQuestion
          item={item}
          tag="Retry"
          shuffleSeed={shuffleSeed}
          pendingAnswer={answer}
          onChange={setAnswer}
          graded={graded}
          footnote={describeMastery(mistake)}
        />
        {graded && <ItemCodeActions item={item} />}
        <TeachingLink itemId={item.id} />
      </ScrollBody>
      <Footer>
        <Button
          label={graded ? advanceLabel : 'Check'}
          isFlexible
          isDisabled={answer.trim() === '' || recordRetry.isPending}
          onPress={graded ? onAdvance : checkAnswer}
        />
      </Footer>
    </>
  );
}

function ProgramRetry({ item, mistake, advanceLabel, onAdvance }: Props<ProgramItem>) {
  const router = useRouter();
  const [initialReviewTime] = useState(mistake.lastReviewedAt);
  const isRetried = mistake.lastReviewedAt !== initialReviewTime;
  const isCorrect = isRetried && mistake.consecutiveCorrectCount > 0;

  return (
    <>
      <ScrollBody>
        {isRetried && (
          <Notice
            tone={isCorrect ? 'correct' : 'warning'}
            icon={isCorrect ? 'check-circle' : 'info'}
            title={describeMastery(mistake)}
          />
        )}
        <ProgramStatement item={item} />
        <SectionTitle>Your last wrong answer</SectionTitle>
        <CodeWindow code={mistake.lastAnswer} />
        {isRetried && <ProgramHints item={item} isSolved={isCorrect} />}
        <TeachingLink itemId={item.id} />
      </ScrollBody>
      <Footer>
        <Button
          label={isRetried ? advanceLabel : 'Skip'}
          variant={isCorrect ? 'primary' : 'bar'}
          isFlexible={isCorrect}
          onPress={onAdvance}
        />
        {!isCorrect && (
          <Button
            label="Write it"
            isFlexible
            onPress={() => router.navigate(`/solve/${item.id}?retry=true`)}
          />
        )}
      </Footer>
    </>
  );
}

export function RetryStep({ item, ...props }: Props<Item>) {
  if (item.type === 'program') return <ProgramRetry item={item} {...props} />;
  return <QuestionRetry item={item} {...props} />;
}
