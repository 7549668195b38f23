import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, PendingScreen } from '@/components/ui';
import { useRunningMock } from '@/database/runningMock';
import type { Attempt } from '@/domain/attempts';

import { MessageScreen } from './MessageScreen';

/** Withholds a screen that shows a paper's keys while a mock of that paper is running. */
export function KeyGate({ attempt, children }: { attempt: Attempt; children: ReactNode }) {
  const router = useRouter();
  const query = useRunningMock();
  const mock = query.data;
  if (mock === undefined) return <PendingScreen title={attempt.paper.title} queries={[query]} />;
  if (mock?.paperId !== attempt.paperId) return children;
  return (
    <MessageScreen
      attempt={attempt}
      icon="eye-off"
      gradient="slate"
      title="Answers are hidden for now"
      message="You are sitting this paper as a mock exam. Submit it to see the answers again."
    >
      <Button label="Resume the exam" onPress={() => router.replace(`/attempts/${mock.id}`)} />
    </MessageScreen>
  );
}
