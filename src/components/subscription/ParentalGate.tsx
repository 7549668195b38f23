import { useState } from 'react';

import { Dialog, Text, TextField } from '@/components/ui';
import { createGateChallenge, isGateAnswerCorrect } from '@/domain/parentalGate';

type Props = {
  /** Says what happens after the gate. */
  message: string;
  onPass: () => void;
  /** Also called before `onPass`. */
  onDismiss: () => void;
};

/** The question that comes before a purchase and before a link that leaves the app. */
export function ParentalGate({ message, onPass, onDismiss }: Props) {
  const [challenge, setChallenge] = useState(() => createGateChallenge(Math.random));
  const [answer, setAnswer] = useState('');
  const [error, setError] = useState<string>();
  const isBlank = answer.trim() === '';

  function checkAnswer() {
    if (isBlank) return;
    if (isGateAnswerCorrect(challenge, answer)) {
      onDismiss();
      onPass();
    } else {
      setChallenge(createGateChallenge(Math.random));
      setAnswer('');
      setError('That isn’t right. Here is a new question.');
    }
  }

  return (
    <Dialog
      title="Ask a parent"
      message={message}
      actions={[
        { label: 'Continue', variant: 'accent', isDisabled: isBlank, onPress: checkAnswer },
      ]}
      onDismiss={onDismiss}
    >
      <Text variant="title" aria-live="polite">
        {`What is ${challenge.factors[0]} × ${challenge.factors[1]}?`}
      </Text>
      <TextField
        label="Parent’s answer"
        value={answer}
        error={error}
        autoFocus
        inputMode="numeric"
        returnKeyType="done"
        maxLength={4}
        onChangeText={setAnswer}
        onSubmitEditing={checkAnswer}
      />
    </Dialog>
  );
}
