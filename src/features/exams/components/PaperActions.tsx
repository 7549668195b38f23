import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { Paper } from '@/catalog/types';
import { Button, Dialog, Row, type ButtonVariant } from '@/components/ui';
import { useStartAttempt } from '@/database/attempts';
import { useRunningMock } from '@/database/runningMock';
import type { AttemptMode } from '@/domain/attempts';

import { formatPaperName } from '../examText';
import { IconLine } from './IconLine';

type Props = { paper: Paper; hasOpenPractice: boolean; practiceVariant: ButtonVariant };

/** Starts or resumes a practice or a mock of `paper`. */
export function PaperActions({ paper, hasOpenPractice, practiceVariant }: Props) {
  const router = useRouter();
  const { data: runningMock } = useRunningMock();
  const startAttempt = useStartAttempt();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  function openAttempt(mode: AttemptMode) {
    closeDialog();
    startAttempt.mutate(
      { id: randomUUID(), paperId: paper.id, mode },
      { onSuccess: attemptId => router.navigate(`/attempts/${attemptId}`) }
    );
  }

  const isMockRunningHere = runningMock?.paperId === paper.id;
  const practiceLabel = hasOpenPractice ? 'Resume practice' : 'Practice';
  const mockLabel = isMockRunningHere ? 'Resume Mock Exam' : 'Mock Exam';
  return (
    <Row isWrapping>
      {!isMockRunningHere && (
        <Button
          label={practiceLabel}
          accessibilityLabel={`${practiceLabel}: ${paper.title}`}
          variant={practiceVariant}
          isFlexible
          onPress={() => openAttempt('practice')}
        />
      )}
      <Button
        label={mockLabel}
        accessibilityLabel={`${mockLabel}: ${paper.title}`}
        icon="clock"
        isFlexible
        onPress={() => (isMockRunningHere ? openAttempt('mock') : setIsConfirming(true))}
      />
      {isConfirming && runningMock && (
        <Dialog
          title="One mock exam at a time"
          message={`You are still sitting ${formatPaperName(runningMock.paper)}. Submit or abandon it first.`}
          actions={[{ label: 'Go to that exam', onPress: () => openAttempt('mock') }]}
          onDismiss={closeDialog}
        />
      )}
      {isConfirming && !runningMock && (
        <Dialog
          title="Start the mock exam?"
          message={formatPaperName(paper)}
          actions={[{ label: 'Start the exam', onPress: () => openAttempt('mock') }]}
          dismissLabel="Not now"
          onDismiss={closeDialog}
        >
          <IconLine icon="clock">
            {`You have ${paper.durationMin} minutes. The clock keeps running, even if you close the app.`}
          </IconLine>
          <IconLine icon="eye-off">Answers stay hidden until you submit.</IconLine>
          <IconLine icon="send">When time is up, your paper is submitted for you.</IconLine>
        </Dialog>
      )}
    </Row>
  );
}
