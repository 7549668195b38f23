import { getUnit } from '@/catalog';
import { SubscriptionWarning } from '@/components/subscription/SubscriptionWarning';
import { TabHeader } from '@/components/TabHeader';
import { QueryView, Screen, ScreenTitle, ScrollBody } from '@/components/ui';
import { useTrackStatuses, type TrackStatuses } from '@/database/lessonProgress';
import { findLessonToContinue, type LessonStatus } from '@/domain/unlocking';

import { ContinueCard } from './components/ContinueCard';
import { TileGrid } from './components/TileGrid';
import { WeekCard } from './components/WeekCard';

function getGreeting(tracks: TrackStatuses, current: LessonStatus | undefined): string {
  if (!current) return 'What a journey!';
  const hasStarted = Object.values(tracks).some(track => track.some(status => status.progress));
  const unit = getUnit(current.lesson.topic);
  return hasStarted && unit ? `Ready for ${unit.title.toLowerCase()}?` : 'Let’s learn C++';
}

function HomeContent({ tracks }: { tracks: TrackStatuses }) {
  const current = findLessonToContinue([tracks.basics, tracks.algorithms]);
  return (
    <ScrollBody>
      <ScreenTitle>{getGreeting(tracks, current)}</ScreenTitle>
      <SubscriptionWarning />
      <ContinueCard status={current} />
      <WeekCard />
      <TileGrid tracks={tracks} />
    </ScrollBody>
  );
}

export function HomeScreen() {
  return (
    <Screen>
      <TabHeader />
      <QueryView query={useTrackStatuses()}>{tracks => <HomeContent tracks={tracks} />}</QueryView>
    </Screen>
  );
}
