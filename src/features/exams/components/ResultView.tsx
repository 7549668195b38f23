import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ContentLinkRow } from '@/components/ContentLinkRow';
import { ITEM_TYPE_TITLES } from '@/components/items/options';
import {
  Badge,
  Button,
  Footer,
  Header,
  ListRow,
  Notice,
  Row,
  ScoreSummary,
  Screen,
  ScrollBody,
  SectionTitle,
  Staged,
  Text,
} from '@/components/ui';
import { estimatePartialCreditScore, getMissedEntries, getOutcome } from '@/domain/attemptScoring';
import { getAttemptEntries, type Attempt, type AttemptEntry } from '@/domain/attempts';
import { getRemainingSeconds } from '@/domain/examTiming';
import { PASS_SCORE } from '@/domain/grading';
import { countTopics, getMainTopic } from '@/domain/topics';
import { spacing } from '@/theme';

import { formatDuration, formatPaperName, formatPassedTests, OUTCOME_TITLES } from '../examText';
import { OutcomeNumber } from './OutcomeNumber';
import { SectionScores } from './SectionScores';

const REVISION_TOPIC_COUNT = 3;

function getVerdictTitle(score: number): string {
  if (score === 100) return 'Full marks!';
  return score >= PASS_SCORE ? 'You passed!' : 'Not a pass yet';
}

function MissedRow({ entry, onPress }: { entry: AttemptEntry; onPress: () => void }) {
  const { item, index, verdicts } = entry;
  const outcome = getOutcome(entry);
  const typeTitle = ITEM_TYPE_TITLES[item.type];
  const title = item.type === 'program' ? item.title : (getMainTopic(item.id)?.title ?? typeTitle);
  const subtitle = `${typeTitle} · ${verdicts ? formatPassedTests(verdicts) : OUTCOME_TITLES[outcome]}`;
  return (
    <ListRow
      variant="filled"
      leading={<OutcomeNumber outcome={outcome} number={index + 1} />}
      title={title}
      subtitle={subtitle}
      label={`Review question ${index + 1}: ${title}, ${subtitle}`}
      onPress={onPress}
    />
  );
}

function RevisionTopics({ missed }: { missed: AttemptEntry[] }) {
  const topics = countTopics(missed.map(entry => entry.item.id))
    .flatMap(({ topic }) => (topic.taughtIn ? { ...topic, taughtIn: topic.taughtIn } : []))
    .slice(0, REVISION_TOPIC_COUNT);
  if (topics.length === 0) return null;
  return (
    <>
      <SectionTitle>Topics to revise</SectionTitle>
      {topics.map(topic => (
        <ContentLinkRow key={topic.id} title={topic.title} reference={topic.taughtIn} />
      ))}
    </>
  );
}

type Props = { attempt: Attempt; score: number; submittedAt: number };

export function ResultView({ attempt, score, submittedAt }: Props) {
  const router = useRouter();
  const entries = getAttemptEntries(attempt);
  const missed = getMissedEntries(entries);
  const estimatedScore = estimatePartialCreditScore(entries);
  const isMock = attempt.mode === 'mock';
  const hasTimedOut = isMock && getRemainingSeconds(attempt, submittedAt) === 0;

  const reviewHref = `/attempts/${attempt.id}/review`;
  const reviewMissedItem = ({ item }: AttemptEntry) =>
    router.navigate(`${reviewHref}?scope=missed&itemId=${item.id}`);

  return (
    <Screen>
      <Header title="Result" dismissal="close">
        <Badge label={isMock ? 'Mock Exam' : 'Practice'} tone="info" />
      </Header>
      <ScrollBody>
        <ScoreSummary
          score={score}
          scoreText={String(score)}
          title={getVerdictTitle(score)}
          subtitle={formatPaperName(attempt.paper)}
        />
        <Staged stage={2} style={styles.details}>
          <Row isWrapping style={styles.facts}>
            <Badge icon="flag" tone="neutral" label={`Pass mark ${PASS_SCORE}`} />
            <Badge
              icon="clock"
              tone="neutral"
              label={formatDuration(submittedAt - attempt.startedAt)}
            />
          </Row>
          {hasTimedOut && (
            <Text variant="caption" color="secondaryText" isCentered>
              Time ran out, so your paper was submitted for you.
            </Text>
          )}
          <SectionScores entries={entries} />
          {estimatedScore !== undefined && (
            <Notice tone="info" icon="pie-chart" title={`About ${estimatedScore} in the real exam`}>
              <Text>
                Here a program needs every test to earn its points. The real exam gives points for
                each test that passes.
              </Text>
            </Notice>
          )}
          <RevisionTopics missed={missed} />
          {missed.length > 0 && <SectionTitle>{`${missed.length} to review`}</SectionTitle>}
          {missed.map(entry => (
            <MissedRow key={entry.index} entry={entry} onPress={() => reviewMissedItem(entry)} />
          ))}
        </Staged>
      </ScrollBody>
      <Footer>
        <Button
          label={missed.length > 0 ? `All ${entries.length}` : 'Review all questions'}
          accessibilityLabel="Review all questions"
          icon="list"
          variant={missed.length > 0 ? 'bar' : 'primary'}
          isFlexible={missed.length === 0}
          onPress={() => router.navigate(reviewHref)}
        />
        {missed.length > 0 && (
          <Button label="Review mistakes" isFlexible onPress={() => reviewMissedItem(missed[0])} />
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  facts: { justifyContent: 'center' },
});
