import { Button, Sheet, Text } from '@/components/ui';
import { useAbandonAttempt } from '@/database/attempts';
import { useCloseAttempt } from '@/database/attemptSubmission';
import { getOutcome } from '@/domain/attemptScoring';
import type { Attempt, AttemptEntry } from '@/domain/attempts';
import { formatCount } from '@/domain/formatting';

import { AnswerGrid } from './AnswerGrid';
import { IconLine } from './IconLine';

const PANEL_TITLES = {
  answers: 'Answer sheet',
  submit: 'Submit your paper?',
  leave: 'Leave the exam?',
  abandon: 'Abandon this attempt?',
};

export type Panel = keyof typeof PANEL_TITLES;

type Props = {
  attempt: Attempt;
  entries: AttemptEntry[];
  currentIndex: number;
  panel: Panel;
  onChangePanel: (panel: Panel | undefined) => void;
  onSelectIndex: (index: number) => void;
  onLeave: () => void;
};

function SubmitPanel({ attempt, entries, onChangePanel, onSelectIndex }: Props) {
  const closeAttempt = useCloseAttempt();
  const unanswered = entries.filter(entry => getOutcome(entry) === 'unanswered');
  const flaggedCount = entries.filter(entry => entry.isFlagged).length;
  return (
    <>
      {unanswered.length > 0 ? (
        <IconLine icon="alert-circle">
          {`${formatCount(unanswered.length, 'question is', 'questions are')} not answered.`}
        </IconLine>
      ) : (
        <IconLine icon="check-circle">No questions are left unanswered.</IconLine>
      )}
      {flaggedCount > 0 && (
        <IconLine icon="flag">
          {`${formatCount(flaggedCount, 'question is', 'questions are')} flagged.`}
        </IconLine>
      )}
      <IconLine icon="lock">You can’t change your answers afterwards.</IconLine>
      <Button
        label="Submit now"
        isBusy={closeAttempt.isPending}
        // The toast that reports a failure is drawn below an open sheet.
        onPress={() => closeAttempt.mutate(attempt.id, { onError: () => onChangePanel(undefined) })}
      />
      {unanswered.length > 0 ? (
        <Button
          label={`Go to question ${unanswered[0].index + 1}`}
          variant="secondary"
          onPress={() => onSelectIndex(unanswered[0].index)}
        />
      ) : (
        <Button label="Keep going" variant="secondary" onPress={() => onChangePanel(undefined)} />
      )}
    </>
  );
}

/** The answer sheet and the confirmations share one sheet: iOS presents one modal at a time. */
export function PlayerSheet(props: Props) {
  const { attempt, panel, onChangePanel } = props;
  const abandonAttempt = useAbandonAttempt();
  const closeSheet = () => onChangePanel(undefined);
  const abandonButton = (
    <Button label="Abandon this attempt" variant="link" onPress={() => onChangePanel('abandon')} />
  );

  function confirmAbandon() {
    closeSheet();
    abandonAttempt.mutate(attempt.id);
  }

  return (
    <Sheet title={PANEL_TITLES[panel]} onDismiss={closeSheet}>
      {panel === 'answers' && (
        <>
          <AnswerGrid
            entries={props.entries}
            currentIndex={props.currentIndex}
            onSelect={entry => props.onSelectIndex(entry.index)}
          />
          <Button label="Submit the paper" onPress={() => onChangePanel('submit')} />
          {abandonButton}
        </>
      )}
      {panel === 'submit' && <SubmitPanel {...props} />}
      {panel === 'leave' && (
        <>
          <Text color="secondaryText">
            Your answers are saved, but the clock keeps running. You can resume from the GESP tab.
          </Text>
          <Button label="Keep going" onPress={closeSheet} />
          <Button label="Leave for now" variant="secondary" onPress={props.onLeave} />
          {abandonButton}
        </>
      )}
      {panel === 'abandon' && (
        <>
          <Text color="secondaryText">
            It stays in your earlier attempts with no score, and you can’t resume it.
          </Text>
          <Button label="Abandon" variant="danger" onPress={confirmAbandon} />
          <Button label="Keep going" variant="secondary" onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
