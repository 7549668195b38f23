import { CodeWindow } from '@/components/code/CodeWindow';
import { hasSourceLine, RunErrorNotice } from '@/components/code/RunErrorNotice';
import {
  Button,
  EmptyState,
  Header,
  QueryView,
  Screen,
  ScrollBody,
  useGoBack,
} from '@/components/ui';
import type { RunError } from '@/interpreter/types';

import { TracePlayer } from './components/TracePlayer';
import { useTrace } from './useTrace';

function FailedTrace({ code, error }: { code: string; error: RunError }) {
  const goBack = useGoBack();
  return (
    <ScrollBody>
      <RunErrorNotice error={error} />
      <Button label="Back to the code" onPress={goBack} />
      <CodeWindow code={code} highlightedLine={hasSourceLine(error) ? error.line : undefined} />
    </ScrollBody>
  );
}

function EmptyTrace() {
  const goBack = useGoBack();
  return (
    <ScrollBody>
      <EmptyState
        icon="eye"
        gradient="blue"
        title="Nothing to step through yet"
        message="Write a few lines inside main in the Editor, then choose Step through."
      >
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </ScrollBody>
  );
}

export function StepThroughScreen() {
  const query = useTrace();
  return (
    <Screen>
      <Header title="Step through" dismissal="close" />
      <QueryView query={query}>
        {recording => {
          if (recording?.trace.stepCount) return <TracePlayer {...recording} />;
          if (!recording?.trace.error) return <EmptyTrace />;
          return <FailedTrace code={recording.code} error={recording.trace.error} />;
        }}
      </QueryView>
    </Screen>
  );
}
