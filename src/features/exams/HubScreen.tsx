import { useIsFocused } from 'expo-router';
import { Fragment, useState } from 'react';

import { getLevels } from '@/catalog';
import { TabHeader } from '@/components/TabHeader';
import { QueryView, Screen, ScreenTitle, ScrollBody, SegmentedControl } from '@/components/ui';
import { useExamOverview, useStudyProgress, type ExamOverview } from '@/database/attemptHistory';
import { useHasPremiumAccess } from '@/database/entitlement';
import { useRunningMock } from '@/database/runningMock';

import { buildChecklist, getLevelPapers } from './checklist';
import { AttemptHistory } from './components/AttemptHistory';
import { Checklist } from './components/Checklist';
import { ExamFactsCard } from './components/ExamFactsCard';
import { LevelPicker } from './components/LevelPicker';
import { PaperCard } from './components/PaperCard';
import { RunningMockCard } from './components/RunningMockCard';

type HubView = 'papers' | 'checklist';

const SEGMENTS: { value: HubView; label: string }[] = [
  { value: 'papers', label: 'Papers' },
  { value: 'checklist', label: 'Study checklist' },
];

function Hub({ overview: { records, latestLevel } }: { overview: ExamOverview }) {
  const [level, setLevel] = useState(latestLevel ?? 1);
  const [view, setView] = useState<HubView>('papers');
  const hasPremiumAccess = useHasPremiumAccess() ?? false;
  const { data: runningMock } = useRunningMock();
  const progressQuery = useStudyProgress({ enabled: useIsFocused() });

  const papers = getLevelPapers(level);
  const levelTitle = getLevels().find(candidate => candidate.level === level)?.title ?? '';
  return (
    <ScrollBody>
      <ScreenTitle>GESP</ScreenTitle>
      {runningMock && <RunningMockCard mock={runningMock} />}
      <LevelPicker level={level} onChange={setLevel} />
      <ExamFactsCard caption={`Level ${level}`} title={levelTitle} paper={papers[0]} />
      <SegmentedControl segments={SEGMENTS} value={view} onChange={setView} />
      {view === 'papers' ? (
        <Fragment key={level}>
          {papers.map(paper => (
            <PaperCard
              key={paper.id}
              paper={paper}
              record={records[paper.id]}
              isLocked={paper.premium && !hasPremiumAccess}
            />
          ))}
          <AttemptHistory papers={papers} />
        </Fragment>
      ) : (
        <QueryView query={progressQuery}>
          {progress => (
            <Checklist
              steps={buildChecklist(level, progress, records)}
              hasPremiumAccess={hasPremiumAccess}
            />
          )}
        </QueryView>
      )}
    </ScrollBody>
  );
}

export function HubScreen() {
  const query = useExamOverview({ enabled: useIsFocused() });
  return (
    <Screen>
      <TabHeader />
      <QueryView query={query}>{overview => <Hub overview={overview} />}</QueryView>
    </Screen>
  );
}
