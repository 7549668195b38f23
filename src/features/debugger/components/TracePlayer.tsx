import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { ConsoleText } from '@/components/code/ConsoleText';
import { BacktickText } from '@/components/markdown/InlineCode';
import { CurrentLineWindow } from '@/components/playback/CurrentLineWindow';
import { Transport } from '@/components/playback/Transport';
import { usePlayback } from '@/components/playback/usePlayback';
import { Button, Card, Notice, screenStyles, Text } from '@/components/ui';
import type { TraceResult } from '@/interpreter/types';
import { spacing } from '@/theme';

import { createStepView } from '../stepView';
import type { ValueView } from '../valueViews';
import { CallStack } from './CallStack';
import { EndNotices } from './EndNotices';
import { ValueList } from './ValueList';

function VariableCard({ title, views }: { title: string; views: ValueView[] }) {
  return (
    <Card>
      <Text role="heading" variant="caption" color="secondaryText">
        {title}
      </Text>
      {views.length > 0 ? <ValueList views={views} /> : <Text color="secondaryText">None yet</Text>}
    </Card>
  );
}

/** `trace` must have at least one step. */
export function TracePlayer({ code, trace }: { code: string; trace: TraceResult }) {
  const playback = usePlayback(trace.steps.length);
  const { stepIndex, lastIndex } = playback;
  const [selectedCallId, setSelectedCallId] = useState<number>();
  const details = useRef<ScrollViewInstance>(null);
  const overflowIndex = useMemo(() => trace.steps.findIndex(step => step.overflowNote), [trace]);
  const step = trace.steps[stepIndex];
  const { frame, locals, globals, output, isOutputCut } = createStepView(
    trace,
    stepIndex,
    selectedCallId
  );
  const functionLabel = frame ? `${frame.functionName}()` : 'before main()';
  const isLastStep = stepIndex === lastIndex;
  const hasFailed = isLastStep && trace.error !== undefined && !trace.isTraceCapped;
  const hasNotice = isLastStep || step.overflowNote !== undefined;

  useEffect(() => {
    if (hasNotice) details.current?.scrollTo({ y: 0 });
  }, [hasNotice]);

  return (
    <>
      <View style={styles.body}>
        <View style={[screenStyles.content, styles.listing]}>
          <CurrentLineWindow
            code={code}
            line={step.line}
            action={
              <Text variant="caption" color="secondaryText">
                {hasFailed ? `Stopped on line ${step.line}` : `Line ${step.line} just ran`}
              </Text>
            }
          />
        </View>
        <ScrollView ref={details} contentContainerStyle={[screenStyles.content, styles.details]}>
          {step.overflowNote !== undefined && (
            <Notice tone="warning" icon="alert-circle" title={`Line ${step.line}: overflow`}>
              <Text>
                <BacktickText text={step.overflowNote} />
              </Text>
            </Notice>
          )}
          {isLastStep && <EndNotices trace={trace} />}
          {overflowIndex >= 0 && step.overflowNote === undefined && (
            <Button
              label={`Go to the overflow at step ${overflowIndex + 1}`}
              icon="alert-circle"
              variant="secondary"
              isCompact
              onPress={() => playback.seek(overflowIndex)}
            />
          )}
          {(locals.length > 0 || globals.length === 0) && (
            <VariableCard title={`Variables in ${functionLabel}`} views={locals} />
          )}
          {step.callDepth > 1 && (
            <CallStack step={step} selectedCallId={frame?.callId} onSelect={setSelectedCallId} />
          )}
          {globals.length > 0 && <VariableCard title="Global variables" views={globals} />}
          <ConsoleText
            label={isOutputCut ? 'End of the output so far' : 'Output so far'}
            text={output}
          />
        </ScrollView>
      </View>
      <Transport playback={playback} firstStepNumber={1} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  listing: { maxHeight: '44%', paddingTop: spacing.md, paddingBottom: spacing.sm },
  details: { gap: spacing.sm, paddingTop: 0 },
});
