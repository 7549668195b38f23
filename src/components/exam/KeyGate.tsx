import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState, Header, PendingScreen, Screen, ScrollBody } from '@/components/ui';
import { useRunningMock } from '@/database/runningMock';

type Props = {
  /** The id of the paper, lesson or note whose keys `children` can show. */
  sourceId: string | undefined;
  children: ReactNode;
};

/** Withholds a screen that shows a paper's keys while a mock of that paper is running. */
export function KeyGate({ sourceId, children }: Props) {
  const router = useRouter();
  const query = useRunningMock();
  const mock = query.data;
  if (mock === undefined) return <PendingScreen title="" queries={[query]} />;
  if (mock === null || mock.paperId !== sourceId) return children;
  return (
    <Screen>
      <Header title={mock.paper.title} dismissal="close" />
      <ScrollBody>
        <EmptyState
          icon="eye-off"
          gradient="slate"
          title="Answers are hidden for now"
          message="You are sitting this paper as a mock exam. Submit it to see the answers again."
        >
          <Button label="Resume the exam" onPress={() => router.replace(`/attempts/${mock.id}`)} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
