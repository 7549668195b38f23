import { useRouter } from 'expo-router';

import { TabHeader } from '@/components/TabHeader';
import { GradientIcon, ListRow, RowGroup, Screen, ScreenTitle, ScrollBody } from '@/components/ui';

import { TrackMap } from './components/TrackMap';

export function CourseScreen() {
  const router = useRouter();
  return (
    <Screen>
      <TabHeader />
      <ScrollBody>
        <ScreenTitle>C++ Course</ScreenTitle>
        <TrackMap trackId="basics" />
        <RowGroup>
          <ListRow
            leading={<GradientIcon icon="git-branch" gradient="purple" />}
            title="Algorithm Path"
            subtitle="What comes after the course"
            onPress={() => router.navigate('/algorithms')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
