import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { BacktickText } from '@/components/markdown/InlineCode';
import { CurrentLineWindow } from '@/components/playback/CurrentLineWindow';
import { Transport } from '@/components/playback/Transport';
import { useIsShortWindow } from '@/components/playback/useIsShortWindow';
import { usePlayback } from '@/components/playback/usePlayback';
import { Button, Card, Notice, screenStyles, Text } from '@/components/ui';
import type { Trace } from '@/services/codeRunner';
import { spacing } from '@/theme';

import { createStepView } from '../stepView';
import type { ValueView } from '../valueViews';
import { CallStack } from './CallStack';
import { EndNotices } from './EndNotices';
import { OutputPanel } from './OutputPanel';
import { ValueList } from './ValueList';

function VariableSection({ title, views }: { title: string; views: ValueView[] }) {
  return (
    <>
      <Text role="heading" variant="caption" color="secondaryText">
        {title}
      </Text>
      {views.length > 0 ? <ValueList views={views} /> : <Text color="secondaryText">None yet</Text>}
    </>
  );
}

/** `trace` must have at least one step. */
export function TracePlayer({ code, trace }: { code: string; trace: Trace }) {
  const playback = usePlayback(trace.stepCount);
  const { stepIndex, lastIndex } = playback;
  const isShortWindow = useIsShortWindow();
  const [selectedCallId, setSelectedCallId] = useState<number>();
  const details = useRef<ScrollViewInstance>(null);
  const { firstOverflowIndex } = trace;
  const step = trace.getStep(stepIndex);
  const { frame, locals, globals, output, isOutputCut } = createStepView(
    trace,
    stepIndex,
    selectedCallId
  );
  const outputPanel = <OutputPanel output={output} isCut={isOutputCut} />;
  const isLastStep = stepIndex === lastIndex;
  const hasFailed = isLastStep && trace.error !== undefined && !trace.isTraceCapped;
  const hasNotice = isLastStep || step.overflowNote !== undefined;

  useEffect(() => {
    if (hasNotice) details.current?.scrollTo({ y: 0 });
  }, [hasNotice, stepIndex]);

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
          {firstOverflowIndex >= 0 && step.overflowNote === undefined && (
            <Button
              label={`Go to the overflow at step ${firstOverflowIndex + 1}`}
              icon="alert-circle"
              variant="secondary"
              isCompact
              onPress={() => playback.seek(firstOverflowIndex)}
            />
          )}
          {frame && (
            <CallStack step={step} selectedCallId={frame.callId} onSelect={setSelectedCallId} />
          )}
          <Card style={styles.variables}>
            {frame && (
              <VariableSection title={`Variables in ${frame.functionName}()`} views={locals} />
            )}
            {globals.length > 0 && <VariableSection title="Global variables" views={globals} />}
          </Card>
          {isShortWindow && outputPanel}
        </ScrollView>
        {!isShortWindow && <View style={[screenStyles.content, styles.output]}>{outputPanel}</View>}
      </View>
      <Transport playback={playback} firstStepNumber={1} isCompact />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  listing: { maxHeight: '40%', paddingTop: spacing.md, paddingBottom: spacing.xs },
  details: { gap: spacing.xs, paddingVertical: spacing.xs },
  variables: { gap: spacing.sm, padding: spacing.md },
  output: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
