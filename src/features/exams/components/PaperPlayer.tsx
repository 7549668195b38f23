import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { Countdown } from '@/components/exam/Countdown';
import { useRevealScroll } from '@/components/items/useRevealScroll';
import {
  Badge,
  Header,
  IconButton,
  playResultHaptic,
  ProgressBar,
  Row,
  Screen,
  ScrollBody,
  SwipeView,
  useGoBack,
} from '@/components/ui';
import { useRevealAttemptItem, useSaveAttemptFlag, useSaveItemIndex } from '@/database/attempts';
import { getOutcome } from '@/domain/attemptScoring';
import { getAttemptEntries, type Attempt } from '@/domain/attempts';
import { gradeAnswer } from '@/domain/grading';

import { formatItemTag } from '../examText';
import { PagerFooter, type PagerAction } from './PagerFooter';
import { PlayerSheet, type Panel } from './PlayerSheet';
import { ProgramStep } from './ProgramStep';
import { QuestionStep } from './QuestionStep';

export function PaperPlayer({ attempt }: { attempt: Attempt }) {
  const entries = getAttemptEntries(attempt);
  const [index, setIndex] = useState(Math.min(attempt.itemIndex, entries.length - 1));
  const [panel, setPanel] = useState<Panel>();
  const [isLeaving, setIsLeaving] = useState(false);
  const goBack = useGoBack();
  const { scrollProps, scrollOnNextGrowth } = useRevealScroll();
  const saveItemIndex = useSaveItemIndex();
  const saveFlag = useSaveAttemptFlag();
  const revealItem = useRevealAttemptItem();

  const entry = entries[index];
  const { item, isFlagged } = entry;
  const reference = { attemptId: attempt.id, itemId: item.id };
  const isMock = attempt.mode === 'mock';
  const isCheckable = !isMock && item.type !== 'program' && getOutcome(entry) === 'answered';

  // Android's Back and the iOS back swipe ask the same question as Close.
  const askToLeave = () => setPanel('leave');
  const allowRemoval = usePreventRemove(isMock && !isLeaving, askToLeave);

  function leavePlayer() {
    setPanel(undefined);
    setIsLeaving(true);
    allowRemoval();
    goBack();
  }

  function showItem(itemIndex: number) {
    setIndex(itemIndex);
    setPanel(undefined);
    saveItemIndex.mutate({ attemptId: attempt.id, itemIndex });
  }
  const showPrevious = index > 0 ? () => showItem(index - 1) : undefined;
  const showNext = index < entries.length - 1 ? () => showItem(index + 1) : undefined;

  function revealKey() {
    if (isCheckable) playResultHaptic(gradeAnswer(item, entry.answer));
    // A program's solution starts where its Reveal button was, and is taller than the screen.
    if (item.type !== 'program') scrollOnNextGrowth();
    revealItem.mutate(reference);
  }

  function getMainAction(): PagerAction {
    if (isCheckable) return { label: 'Check', onPress: revealKey };
    if (showNext) return { label: 'Next', trailingIcon: 'arrow-right', onPress: showNext };
    return { label: 'Submit', onPress: () => setPanel('submit') };
  }

  return (
    <Screen>
      <Header
        title={`Question ${index + 1} of ${entries.length}`}
        dismissal="close"
        onDismiss={isMock ? askToLeave : undefined}
      >
        {isMock ? <Countdown attempt={attempt} /> : <Badge label="Practice" tone="info" />}
      </Header>
      <ProgressBar fraction={(index + 1) / entries.length} label="Paper progress" color="accent" />
      <SwipeView onPrevious={showPrevious} onNext={showNext}>
        <ScrollBody key={item.id} {...scrollProps}>
          <Row isSpread>
            <Badge label={formatItemTag(item)} />
            <IconButton
              icon="flag"
              label={isFlagged ? 'Remove the flag' : 'Flag this question'}
              fill={isFlagged ? 'danger' : 'control'}
              color={isFlagged ? 'onFill' : 'secondaryText'}
              onPress={() => saveFlag.mutate({ ...reference, isFlagged: !isFlagged })}
            />
          </Row>
          {item.type === 'program' ? (
            <ProgramStep attempt={attempt} entry={entry} item={item} onReveal={revealKey} />
          ) : (
            <QuestionStep attempt={attempt} entry={entry} item={item} onReveal={revealKey} />
          )}
        </ScrollBody>
      </SwipeView>
      <PagerFooter
        onPrevious={showPrevious}
        onOpenSheet={() => setPanel('answers')}
        mainAction={getMainAction()}
      />
      {panel && (
        <PlayerSheet
          attempt={attempt}
          entries={entries}
          currentIndex={index}
          panel={panel}
          onChangePanel={setPanel}
          onSelectIndex={showItem}
          onLeave={leavePlayer}
        />
      )}
    </Screen>
  );
}
