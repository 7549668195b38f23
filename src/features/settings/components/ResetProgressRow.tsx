import { useState } from 'react';

import { Dialog, Notice, Text, useShowToast } from '@/components/ui';
import { useResetProgress } from '@/database/resetProgress';

import { SettingsRow } from './SettingsRow';

export function ResetProgressRow() {
  const showToast = useShowToast();
  const reset = useResetProgress();
  const [isConfirming, setIsConfirming] = useState(false);

  function resetProgress() {
    reset.mutate(undefined, {
      onSuccess: () => showToast({ message: 'Progress reset. Ready for a fresh start!' }),
      // The dialog would cover the toast of a failed write.
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <SettingsRow
        icon="rotate-ccw"
        gradient="red"
        title="Reset progress"
        titleColor="errorText"
        subtitle="Start again from the first lesson"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Reset all progress?"
          message="This can’t be undone."
          actions={[
            { label: 'Reset', variant: 'danger', isBusy: reset.isPending, onPress: resetProgress },
          ]}
          onDismiss={() => setIsConfirming(false)}
        >
          <Notice tone="error" icon="trash-2" title="What goes">
            <Text variant="caption">
              Lesson progress and answers, exam attempts, mistakes, game stars and your streak.
            </Text>
          </Notice>
          <Notice tone="correct" icon="check" title="What stays">
            <Text variant="caption">
              Saved programs, downloaded videos, settings and your subscription.
            </Text>
          </Notice>
        </Dialog>
      )}
    </>
  );
}
