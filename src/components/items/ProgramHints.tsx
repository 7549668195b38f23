import { useState } from 'react';

import type { ProgramItem } from '@/catalog/types';
import { Markdown } from '@/components/markdown/Markdown';
import { Button, Notice } from '@/components/ui';

import { AnswerFeedback } from './AnswerFeedback';
import { ReferenceProgram } from './ReferenceProgram';

type Props = { item: ProgramItem; isSolved?: boolean };

/** Reveals the hints one at a time, and then the explanation with the reference program. */
export function ProgramHints({ item, isSolved }: Props) {
  const [revealedCount, setRevealedCount] = useState(0);
  const hints = isSolved ? [] : item.hints;
  const hasMoreHints = revealedCount < hints.length;
  return (
    <>
      {hints.slice(0, revealedCount).map((hint, index) => (
        <Notice key={index} tone="info" icon="help-circle" title={`Hint ${index + 1}`}>
          <Markdown>{hint}</Markdown>
        </Notice>
      ))}
      {revealedCount > hints.length ? (
        <>
          <AnswerFeedback item={item} outcome="revealed" />
          <ReferenceProgram item={item} />
        </>
      ) : (
        <Button
          label={hasMoreHints ? `Show hint ${revealedCount + 1}` : 'Show the reference program'}
          icon={hasMoreHints ? 'help-circle' : 'eye'}
          variant="secondary"
          onPress={() => setRevealedCount(revealedCount + 1)}
        />
      )}
    </>
  );
}
