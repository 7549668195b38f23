import { useIsFocused, useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ContentLinkRow } from '@/components/ContentLinkRow';
import {
  GradientIcon,
  Hero,
  ListRow,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useProgressReport, type ProgressReport } from '@/database/progressReport';
import { useStreakDays } from '@/database/studyDays';
import { formatCount } from '@/domain/formatting';
import { countCompletedLessons } from '@/domain/unlocking';

import { MockScoreChart } from './components/MockScoreChart';
import { StudyCalendar } from './components/StudyCalendar';
import { TrackProgress } from './components/TrackProgress';

function Statistic({ value, caption }: { value: number | undefined; caption: string }) {
  return (
    <View accessible style={styles.statistic}>
      <Text variant="title" color="onFill">
        {value ?? '–'}
      </Text>
      <Text variant="caption" color="onFill" isCentered>
        {caption}
      </Text>
    </View>
  );
}

function ReportSections({ report }: { report: ProgressReport }) {
  const router = useRouter();
  return (
    <ScrollBody>
      <StudyCalendar />

      <SectionTitle>Topics to work on</SectionTitle>
      {report.weakTopics.map(
        ({ topic, itemCount }) =>
          topic.taughtIn && (
            <ContentLinkRow
              key={topic.id}
              reference={topic.taughtIn}
              title={`${topic.title} · ${formatCount(itemCount, 'mistake')}`}
            />
          )
      )}
      {report.weakTopics.length === 0 && (
        <Text color="secondaryText">
          None right now. Topics with mistakes to review appear here.
        </Text>
      )}

      <SectionTitle>Mock exam scores</SectionTitle>
      {report.firstMockScores.length > 0 ? (
        <MockScoreChart scores={report.firstMockScores} />
      ) : (
        <RowGroup>
          <ListRow
            leading={<GradientIcon icon="award" gradient="amber" size={36} />}
            title="No mock exam yet"
            subtitle="Sit one to start the chart"
            onPress={() => router.dismissTo('/gesp')}
          />
        </RowGroup>
      )}

      <SectionTitle>Programming tasks</SectionTitle>
      <RowGroup>
        <ListRow
          leading={<GradientIcon icon="check" gradient="green" size={36} />}
          title={`${report.solvedProgramCount} solved`}
          subtitle="Passed every test"
        />
        <ListRow
          leading={<GradientIcon icon="skip-forward" gradient="slate" size={36} />}
          title={`${report.skippedProgramCount} skipped`}
          subtitle="Still waiting in their lessons"
        />
      </RowGroup>

      <SectionTitle>C++ Course</SectionTitle>
      <TrackProgress trackId="basics" statuses={report.tracks.basics} />
      <SectionTitle>Algorithm Path</SectionTitle>
      <TrackProgress trackId="algorithms" statuses={report.tracks.algorithms} />
    </ScrollBody>
  );
}

export function ProgressScreen() {
  const query = useProgressReport({ enabled: useIsFocused() });
  const streakDays = useStreakDays();
  const report = query.data;
  return (
    <Screen>
      <Hero title="Progress">
        <Row style={styles.statistics}>
          <Statistic value={streakDays} caption="Day streak" />
          <Statistic
            value={report && countCompletedLessons(Object.values(report.tracks).flat())}
            caption="Lessons done"
          />
          <Statistic value={report?.solvedProgramCount} caption="Programs solved" />
        </Row>
      </Hero>
      <QueryView query={query}>{data => <ReportSections report={data} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statistics: { alignItems: 'flex-start' },
  statistic: { flex: 1, alignItems: 'center' },
});
