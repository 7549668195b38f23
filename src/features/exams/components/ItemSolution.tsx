import { ADDED_TO_MISTAKE_BOOK, AnswerFeedback } from '@/components/items/AnswerFeedback';
import { ItemCodeActions } from '@/components/items/ItemCodeActions';
import { ReferenceProgram } from '@/components/items/ReferenceProgram';
import { getOutcome } from '@/domain/attemptScoring';
import type { AttemptEntry } from '@/domain/attempts';

/** The explanation, followed by the reference program or the ways to run the question's code. */
export function ItemSolution({ entry }: { entry: AttemptEntry }) {
  const { item } = entry;
  const outcome = getOutcome(entry);
  return (
    <>
      <AnswerFeedback
        item={item}
        outcome={outcome === 'correct' || outcome === 'wrong' ? outcome : 'revealed'}
        footnote={outcome === 'wrong' ? ADDED_TO_MISTAKE_BOOK : undefined}
      />
      {item.type === 'program' ? <ReferenceProgram item={item} /> : <ItemCodeActions item={item} />}
    </>
  );
}
