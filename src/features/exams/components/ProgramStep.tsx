import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { ProgramItem } from '@/catalog/types';
import { ProgramStatement } from '@/components/items/ProgramStatement';
import { Button, Dialog, Icon, ListRow } from '@/components/ui';
import type { Attempt, AttemptEntry } from '@/domain/attempts';

import { formatPassedTests } from '../examText';
import { ItemSolution } from './ItemSolution';
import { ProgramAnswer } from './ProgramAnswer';

function describeProgress({ answer, verdicts, isRevealed, isCorrect }: AttemptEntry): string {
  if (isRevealed && !isCorrect) return 'Revealed, so it earns no points';
  if (verdicts) return formatPassedTests(verdicts);
  return answer === '' ? 'Opens the Editor' : 'Saved, and marked when you submit';
}

type Props = { attempt: Attempt; entry: AttemptEntry; item: ProgramItem; onReveal: () => void };

export function ProgramStep({ attempt, entry, item, onReveal }: Props) {
  const router = useRouter();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReveal() {
    setIsConfirming(false);
    onReveal();
  }

  return (
    <>
      <ListRow
        variant="accent"
        leading={<Icon name={entry.isCorrect ? 'check-circle' : 'code'} color="onFill" />}
        title={entry.answer === '' ? 'Write your program' : 'Open your program'}
        subtitle={describeProgress(entry)}
        onPress={() => router.navigate(`/solve/${item.id}?attemptId=${attempt.id}`)}
      />
      <ProgramStatement item={item} />
      <ProgramAnswer code={entry.answer} />
      {entry.isRevealed && <ItemSolution entry={entry} />}
      {!entry.isRevealed && attempt.mode === 'practice' && (
        <Button
          label="Reveal"
          icon="eye"
          variant="secondary"
          onPress={entry.isCorrect ? onReveal : () => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <Dialog
          title="Reveal the solution?"
          message={`You will see the explanation and the reference program, but can no longer earn these ${item.points} points.`}
          actions={[{ label: 'Reveal the solution', onPress: confirmReveal }]}
          dismissLabel="Keep trying"
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
