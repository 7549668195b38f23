import { Header, Screen, ScrollBody, Text } from '@/components/ui';

import { TrackMap } from './components/TrackMap';

export function AlgorithmPathScreen() {
  return (
    <Screen>
      <Header title="Algorithm Path" />
      <ScrollBody>
        <Text color="secondaryText">
          An algorithm is a plan for solving a problem. Learn the classic ones, a topic at a time.
        </Text>
        <TrackMap trackId="algorithms" />
      </ScrollBody>
    </Screen>
  );
}
