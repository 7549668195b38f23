import { StyleSheet } from 'react-native';

import { HorizontalScroll } from '@/components/code/HorizontalScroll';
import { Chip, Text } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import type { TraceStep } from '@/interpreter/types';
import { MIN_TARGET_SIZE } from '@/theme';

type Props = {
  step: TraceStep;
  selectedCallId: number | undefined;
  /** Receives undefined for the innermost call, which means following the program again. */
  onSelect: (callId: number | undefined) => void;
};

/** One row, innermost call first, so that a call or return does not shift the variables below. */
export function CallStack({ step: { frames, callDepth }, selectedCallId, onSelect }: Props) {
  const hiddenCount = callDepth - frames.length;
  return (
    <HorizontalScroll style={styles.row}>
      <Text variant="caption" color="secondaryText">
        Call stack{callDepth > 1 && ` (${callDepth})`}
      </Text>
      {[...frames].reverse().map(({ callId, functionName, line }, index) => (
        <Chip
          key={callId}
          label={index === 0 ? `${functionName}()` : `${functionName}(), line ${line}`}
          isSelected={callId === selectedCallId}
          onPress={() => onSelect(index === 0 ? undefined : callId)}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="secondaryText">
          and {formatCount(hiddenCount, 'earlier call')}
        </Text>
      )}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
