import type { ComponentProps } from 'react';

import { EmptyState, Header, Screen, ScrollBody } from '@/components/ui';
import type { Attempt } from '@/domain/attempts';

import { formatPaperName } from '../examText';

type Props = ComponentProps<typeof EmptyState> & { attempt: Attempt };

/** A whole screen that says why `attempt` shows neither its questions nor a result. */
export function MessageScreen({ attempt, ...message }: Props) {
  return (
    <Screen>
      <Header title={formatPaperName(attempt.paper)} dismissal="close" />
      <ScrollBody>
        <EmptyState {...message} />
      </ScrollBody>
    </Screen>
  );
}
