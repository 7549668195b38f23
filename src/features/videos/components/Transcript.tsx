import { View } from 'react-native';

import type { TranscriptLine } from '@/catalog';
import { Text, Touchable } from '@/components/ui';
import { formatClockTime } from '@/domain/formatting';
import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '@/theme';

type Props = { lines: TranscriptLine[]; positionSec: number; onSeek: (startSec: number) => void };

export function Transcript({ lines, positionSec, onSeek }: Props) {
  const styles = useStyles();
  const currentIndex = lines.findLastIndex(line => line.startSec <= positionSec);
  return (
    <View>
      {lines.map(({ startSec, text }, index) => {
        const isCurrent = index === currentIndex;
        const time = formatClockTime(startSec);
        return (
          <Touchable
            key={startSec}
            label={`${time}, ${text}`}
            aria-selected={isCurrent}
            onPress={() => onSeek(startSec)}
            style={[styles.line, isCurrent && styles.currentLine]}
          >
            <Text variant="captionStrong" color="link" style={styles.time}>
              {time}
            </Text>
            <Text variant="reading" style={styles.text}>
              {text}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.background,
  },
  currentLine: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  time: { minWidth: 32 },
  text: { flex: 1 },
}));
