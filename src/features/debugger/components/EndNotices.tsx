import { RunErrorNotice } from '@/components/code/RunErrorNotice';
import { Notice, Text } from '@/components/ui';
import type { Trace } from '@/services/codeRunner';

/** How the run ended, shown at the last recorded step. */
export function EndNotices({ trace }: { trace: Trace }) {
  const { error, stepCount, isTraceCapped, isInputExhausted, isTruncated } = trace;
  return (
    <>
      {isTraceCapped && (
        <Notice tone="info" icon="scissors" title="The recording stops here">
          <Text>
            These were the first {stepCount.toLocaleString('en-GB')} steps. Try a smaller input to
            see the whole run.
          </Text>
        </Notice>
      )}
      {error && <RunErrorNotice error={error} />}
      {!error && !isTraceCapped && (
        <Notice tone="correct" icon="check-circle" title="The program finished" />
      )}
      {isInputExhausted && (
        <Notice tone="warning" icon="alert-circle" title="The input ran out">
          <Text>The program tried to read more than its input held.</Text>
        </Notice>
      )}
      {isTruncated && <Notice tone="warning" icon="scissors" title="output truncated" />}
    </>
  );
}
