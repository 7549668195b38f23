import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { Button, ProgressBar } from '@/components/ui';
import { useSubmitAttempt } from '@/database/attemptSubmission';
import type { Attempt } from '@/domain/attempts';

import { MessageScreen } from './MessageScreen';

/** Submits an attempt that the learner has closed or that is out of time. */
export function GradingView({ attempt }: { attempt: Attempt }) {
  const [fraction, setFraction] = useState(0);
  const { mutate: submit, isError, isIdle } = useSubmitAttempt(setFraction);
  const isFocused = useIsFocused();

  // The route can be in the stack twice, or below an Editor that still has a draft to store.
  useEffect(() => {
    if (isFocused && isIdle) submit(attempt.id);
  }, [isFocused, isIdle, submit, attempt.id]);

  if (isError) {
    return (
      <MessageScreen
        attempt={attempt}
        icon="alert-triangle"
        gradient="red"
        title="We couldn’t mark your paper"
        message="Your answers are safe. Check that the phone has free space, then try again."
      >
        <Button label="Retry" icon="refresh-cw" onPress={() => submit(attempt.id)} />
      </MessageScreen>
    );
  }
  return (
    <MessageScreen
      attempt={attempt}
      icon="check-square"
      gradient="blue"
      title="Marking your paper…"
      message="Your programs are run on every test, which can take a moment."
    >
      <ProgressBar fraction={fraction} label="Marking progress" color="accent" />
    </MessageScreen>
  );
}
