import { Card, Chip, Row, Text } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import type { TraceStep } from '@/interpreter/types';

type Props = {
  step: TraceStep;
  selectedCallId: number | undefined;
  /** Receives undefined for the innermost call, which means following the program again. */
  onSelect: (callId: number | undefined) => void;
};

export function CallStack({ step: { frames, callDepth }, selectedCallId, onSelect }: Props) {
  const hiddenCount = callDepth - frames.length;
  return (
    <Card>
      <Text role="heading" variant="caption" color="secondaryText">
        Call stack, newest first
      </Text>
      <Row isWrapping>
        {[...frames].reverse().map(({ callId, functionName, line }, index) => (
          <Chip
            key={callId}
            label={`${functionName}() · line ${line}`}
            isSelected={callId === selectedCallId}
            onPress={() => onSelect(index === 0 ? undefined : callId)}
          />
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" color="secondaryText">
            and {formatCount(hiddenCount, 'earlier call')}
          </Text>
        )}
      </Row>
    </Card>
  );
}
