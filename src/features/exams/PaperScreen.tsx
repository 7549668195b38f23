import { useLocalSearchParams } from 'expo-router';

import { getItem, getPaper } from '@/catalog';
import type { Paper } from '@/catalog/types';
import { ITEM_TYPE_TITLES } from '@/components/items/options';
import { PremiumGate } from '@/components/PremiumGate';
import {
  Footer,
  GradientIcon,
  Header,
  ListRow,
  NotFoundScreen,
  PendingScreen,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useExamOverview } from '@/database/attemptHistory';
import { groupIntoSections } from '@/domain/attemptScoring';
import { formatCount } from '@/domain/formatting';

import { AttemptHistory } from './components/AttemptHistory';
import { ExamFactsCard } from './components/ExamFactsCard';
import { PaperActions } from './components/PaperActions';
import { formatPaperStatus } from './examText';

function PaperSections({ paper }: { paper: Paper }) {
  const items = paper.itemIds.flatMap(itemId => getItem(itemId) ?? []);
  return (
    <RowGroup>
      {groupIntoSections(items.map(item => ({ item }))).map(({ type, entries }) => (
        <ListRow
          key={type}
          title={ITEM_TYPE_TITLES[type]}
          subtitle={formatCount(entries.length, 'question')}
          trailing={
            <Text variant="label" color="secondaryText">
              {entries.reduce((total, { item }) => total + item.points, 0)} points
            </Text>
          }
        />
      ))}
    </RowGroup>
  );
}

function PaperDetails({ paper }: { paper: Paper }) {
  const title = `GESP Level ${paper.level}`;
  const query = useExamOverview();
  if (!query.data) return <PendingScreen title={title} queries={[query]} />;

  const record = query.data.records[paper.id];
  return (
    <Screen>
      <Header title={title} />
      <ScrollBody>
        <ExamFactsCard
          caption={formatPaperStatus(paper, record)}
          title={paper.title}
          paper={paper}
        />
        <PaperSections paper={paper} />
        <SectionTitle>Two ways to sit it</SectionTitle>
        <RowGroup>
          <ListRow
            leading={<GradientIcon icon="book-open" gradient="green" size={36} />}
            title="Practice"
            subtitle="No clock. Check each answer and read why."
          />
          <ListRow
            leading={<GradientIcon icon="clock" gradient="purple" size={36} />}
            title="Mock Exam"
            subtitle="Against the clock, with answers hidden until you submit."
          />
        </RowGroup>
        <AttemptHistory papers={[paper]} />
      </ScrollBody>
      <Footer isColumn>
        <PaperActions
          paper={paper}
          hasOpenPractice={Boolean(record?.practiceId)}
          practiceVariant="bar"
        />
      </Footer>
    </Screen>
  );
}

export function PaperScreen() {
  const paper = getPaper(useLocalSearchParams<{ paperId: string }>().paperId);
  if (!paper) return <NotFoundScreen />;
  return (
    <PremiumGate isPremium={paper.premium} href={`/papers/${paper.id}`}>
      <PaperDetails paper={paper} />
    </PremiumGate>
  );
}
