import { useState } from 'react';

import { ContentLinkRow } from '@/components/ContentLinkRow';
import { AnswerControls } from '@/components/items/AnswerControls';
import { ItemPrompt } from '@/components/items/ItemPrompt';
import { ProgramStatement } from '@/components/items/ProgramStatement';
import {
  Badge,
  Header,
  ProgressBar,
  Row,
  Screen,
  ScrollBody,
  Sheet,
  SwipeView,
  Text,
  useGoBack,
  type Tone,
} from '@/components/ui';
import { getOutcome, type Outcome } from '@/domain/attemptScoring';
import type { AttemptEntry } from '@/domain/attempts';
import { findTeachingContent } from '@/domain/topics';

import { formatItemTag, formatPassedTests, OUTCOME_TITLES } from '../examText';
import { AnswerGrid } from './AnswerGrid';
import { ItemSolution } from './ItemSolution';
import { PagerFooter } from './PagerFooter';
import { ProgramAnswer } from './ProgramAnswer';

const OUTCOME_TONES: Partial<Record<Outcome, Tone>> = { correct: 'correct', wrong: 'warning' };

function ReviewedItem({ entry }: { entry: AttemptEntry }) {
  const { item, answer, verdicts } = entry;
  const outcome = getOutcome(entry);
  const teachingContent = findTeachingContent(item.id);
  return (
    <>
      <Row isSpread isWrapping>
        <Badge label={formatItemTag(item)} />
        <Badge
          label={verdicts ? formatPassedTests(verdicts) : OUTCOME_TITLES[outcome]}
          tone={OUTCOME_TONES[outcome] ?? 'neutral'}
        />
      </Row>
      {item.type === 'program' ? (
        <>
          <ProgramStatement item={item} />
          <ProgramAnswer code={answer} />
        </>
      ) : (
        <>
          <ItemPrompt item={item} />
          <AnswerControls item={item} answer={answer} isGraded onChange={() => {}} />
        </>
      )}
      <ItemSolution entry={entry} />
      {teachingContent && <ContentLinkRow reference={teachingContent} />}
    </>
  );
}

/** `entries` must not be empty. */
type Props = { entries: AttemptEntry[]; initialItemId: string | undefined };

export function ReviewPager({ entries, initialItemId }: Props) {
  const goBack = useGoBack();
  const [itemId, setItemId] = useState(initialItemId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const entry = entries.find(({ item }) => item.id === itemId) ?? entries[0];
  const position = entries.indexOf(entry);

  function showEntry({ item }: AttemptEntry) {
    setItemId(item.id);
    setIsSheetOpen(false);
  }
  const showPrevious = position > 0 ? () => showEntry(entries[position - 1]) : undefined;
  const showNext =
    position < entries.length - 1 ? () => showEntry(entries[position + 1]) : undefined;

  return (
    <Screen>
      <Header title={`Review question ${entry.index + 1}`}>
        <Text variant="caption" color="secondaryText">
          {position + 1} of {entries.length}
        </Text>
      </Header>
      <ProgressBar fraction={(position + 1) / entries.length} label="Review progress" />
      <SwipeView onPrevious={showPrevious} onNext={showNext}>
        <ScrollBody key={entry.item.id}>
          <ReviewedItem entry={entry} />
        </ScrollBody>
      </SwipeView>
      <PagerFooter
        onPrevious={showPrevious}
        onOpenSheet={() => setIsSheetOpen(true)}
        mainAction={
          showNext
            ? { label: 'Next', trailingIcon: 'arrow-right', onPress: showNext }
            : { label: 'Done', onPress: goBack }
        }
      />
      {isSheetOpen && (
        <Sheet title="Answer sheet" onDismiss={() => setIsSheetOpen(false)}>
          <AnswerGrid entries={entries} currentIndex={entry.index} onSelect={showEntry} />
        </Sheet>
      )}
    </Screen>
  );
}
