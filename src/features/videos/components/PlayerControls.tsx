import { StyleSheet } from 'react-native';

import { Footer, IconButton, Row, Slider, Text, Touchable } from '@/components/ui';
import { formatClockTime } from '@/domain/formatting';
import { MIN_TARGET_SIZE, spacing } from '@/theme';

import type { Playback } from '../hooks/usePlayback';

const SKIP_SEC = 10;
const RATES = [1, 0.75, 0.5, 1.5];

type Props = { playback: Playback; durationSec: number; onEnterFullscreen: () => void };

export function PlayerControls({ playback, durationSec, onEnterFullscreen }: Props) {
  const { positionSec, rate, isPlaying, seekTo } = playback;
  const isDisabled = playback.state === 'loading' || playback.state === 'failed';
  const position = formatClockTime(positionSec);
  const duration = formatClockTime(durationSec);
  const playLabel = playback.hasEnded ? 'Watch again' : 'Play';

  return (
    <Footer isColumn>
      <Row style={styles.timeline}>
        <Text variant="caption" color="secondaryText" style={styles.time}>
          {position}
        </Text>
        <Slider
          label="Position"
          valueText={`${position} of ${duration}`}
          value={Math.round(positionSec)}
          minimum={0}
          maximum={durationSec}
          onChange={seekTo}
        />
        <Text variant="caption" color="secondaryText" style={styles.time}>
          {duration}
        </Text>
      </Row>
      <Row isSpread>
        <Touchable
          label={`Speed, ${rate} times`}
          onPress={() => playback.changeRate(RATES[(RATES.indexOf(rate) + 1) % RATES.length])}
          style={styles.rate}
        >
          <Text variant="label" maxFontSizeMultiplier={1}>
            {rate}×
          </Text>
        </Touchable>
        <Row gap={spacing.md}>
          <IconButton
            icon="rewind"
            fill="barControl"
            label={`Back ${SKIP_SEC} seconds`}
            isDisabled={isDisabled}
            onPress={() => seekTo(positionSec - SKIP_SEC)}
          />
          <IconButton
            icon={isPlaying ? 'pause' : playback.hasEnded ? 'rotate-ccw' : 'play'}
            fill="accent"
            color="onFill"
            size={56}
            label={isPlaying ? 'Pause' : playLabel}
            isDisabled={isDisabled}
            onPress={playback.togglePlaying}
          />
          <IconButton
            icon="fast-forward"
            fill="barControl"
            label={`Forward ${SKIP_SEC} seconds`}
            isDisabled={isDisabled}
            onPress={() => seekTo(positionSec + SKIP_SEC)}
          />
        </Row>
        <IconButton
          icon="maximize"
          label="Full screen"
          isDisabled={isDisabled}
          onPress={onEnterFullscreen}
        />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  timeline: { marginVertical: -spacing.sm },
  time: { minWidth: 32, fontVariant: ['tabular-nums'] },
  rate: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
