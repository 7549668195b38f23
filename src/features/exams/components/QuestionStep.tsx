import type { QuestionItem } from '@/catalog/types';
import { AnswerControls } from '@/components/items/AnswerControls';
import { ItemCodeActions } from '@/components/items/ItemCodeActions';
import { ItemPrompt } from '@/components/items/ItemPrompt';
import { Button, Text } from '@/components/ui';
import { useSaveAttemptAnswer } from '@/database/attempts';
import { isAnswerLocked, type Attempt, type AttemptEntry } from '@/domain/attempts';

import { ItemSolution } from './ItemSolution';

type Props = { attempt: Attempt; entry: AttemptEntry; item: QuestionItem; onReveal: () => void };

export function QuestionStep({ attempt, entry, item, onReveal }: Props) {
  const saveAnswer = useSaveAttemptAnswer();
  const isLocked = isAnswerLocked(entry);
  // The choice shows while it is being stored, and reverts if that fails.
  const answer = saveAnswer.isPending ? saveAnswer.variables.answer : entry.answer;

  return (
    <>
      <ItemPrompt item={item} isCopyHidden={attempt.mode === 'mock'} />
      <AnswerControls
        item={item}
        answer={answer}
        isGraded={isLocked}
        onChange={value =>
          saveAnswer.mutate({ attemptId: attempt.id, itemId: item.id, answer: value })
        }
      />
      {isLocked && <ItemSolution entry={entry} />}
      {!isLocked && attempt.mode === 'practice' && (
        <>
          <ItemCodeActions item={item} />
          <Button label="Reveal" icon="eye" variant="link" isCompact onPress={onReveal} />
          {answer === '' && (
            <Text variant="caption" color="secondaryText" isCentered>
              A question you reveal before answering earns no points.
            </Text>
          )}
        </>
      )}
    </>
  );
}
