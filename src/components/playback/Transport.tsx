import { StyleSheet, View } from 'react-native';

import { Footer, IconButton, Row, Slider, Text } from '@/components/ui';
import { MIN_TARGET_SIZE, spacing } from '@/theme';

import type { Playback } from './usePlayback';

const SPEED_RANGE = { minimum: 0.5, maximum: 3, step: 0.25 };
const PLAY_BUTTON_SIZE = 56;

type Props = {
  playback: Playback;
  /** The number shown for the first step: 0 when it is the state before anything has run. */
  firstStepNumber: 0 | 1;
  /** Puts the speed slider beside the buttons instead of beneath them. */
  isCompact: boolean;
};

/** The footer of a player: scrubber, round buttons and speed slider. */
export function Transport({ playback, firstStepNumber, isCompact }: Props) {
  const { stepIndex, lastIndex, isPlaying, speed, seek } = playback;
  const stepNumber = stepIndex + firstStepNumber;
  const lastNumber = lastIndex + firstStepNumber;

  const speedSlider = (
    <Slider
      label="Speed"
      valueText={`${speed} times`}
      value={speed}
      onChange={playback.setSpeed}
      {...SPEED_RANGE}
    />
  );

  return (
    <Footer isColumn>
      <View style={styles.controls}>
        <Row>
          <SliderName name="Step" />
          <Slider
            label="Step"
            valueText={`Step ${stepNumber} of ${lastNumber}`}
            value={stepIndex}
            minimum={0}
            maximum={lastIndex}
            onChange={seek}
          />
          <Text variant="caption" color="secondaryText" style={styles.value}>
            {stepNumber}/{lastNumber}
          </Text>
        </Row>
        <Row gap={isCompact ? spacing.xs : spacing.lg} style={styles.buttons}>
          <IconButton
            icon="rotate-ccw"
            label="Restart"
            fill="barControl"
            isDisabled={stepIndex === 0}
            onPress={() => seek(0)}
          />
          <IconButton
            icon="skip-back"
            label="Step back"
            fill="barControl"
            isDisabled={stepIndex === 0}
            onPress={() => seek(stepIndex - 1)}
          />
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            fill="accent"
            color="onFill"
            size={isCompact ? MIN_TARGET_SIZE : PLAY_BUTTON_SIZE}
            isDisabled={lastIndex === 0}
            onPress={isPlaying ? playback.pause : playback.play}
          />
          <IconButton
            icon="skip-forward"
            label="Step forward"
            fill="barControl"
            isDisabled={stepIndex === lastIndex}
            onPress={() => seek(stepIndex + 1)}
          />
          {isCompact ? (
            <View style={styles.inlineSpeed}>
              <Text
                variant="caption"
                color="secondaryText"
                isCentered
                maxFontSizeMultiplier={1}
                aria-hidden
                style={styles.inlineLabel}
              >
                Speed {speed}×
              </Text>
              {speedSlider}
            </View>
          ) : (
            <View style={styles.centringSpacer} />
          )}
        </Row>
        {!isCompact && (
          <Row>
            <SliderName name="Speed" />
            {speedSlider}
            <Text variant="captionStrong" style={styles.value}>
              {speed}×
            </Text>
          </Row>
        )}
      </View>
    </Footer>
  );
}

function SliderName({ name }: { name: string }) {
  return (
    <Text variant="caption" color="secondaryText" aria-hidden style={styles.name}>
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The sliders' touch targets already pad the bar.
  controls: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  buttons: { justifyContent: 'center' },
  centringSpacer: { width: MIN_TARGET_SIZE },
  name: { minWidth: 42 },
  value: { minWidth: 48, textAlign: 'right', fontVariant: ['tabular-nums'] },
  inlineSpeed: { flex: 1, marginLeft: spacing.xs },
  inlineLabel: { position: 'absolute', top: -spacing.sm, left: 0, right: 0, fontSize: 12 },
});
