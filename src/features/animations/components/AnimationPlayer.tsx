import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { CodeWindowAction } from '@/components/code/CodeWindow';
import { HorizontalScroll } from '@/components/code/HorizontalScroll';
import { useOpenInEditor } from '@/components/code/useOpenCode';
import { CurrentLineWindow } from '@/components/playback/CurrentLineWindow';
import { Transport } from '@/components/playback/Transport';
import { useIsShortWindow } from '@/components/playback/useIsShortWindow';
import { usePlayback } from '@/components/playback/usePlayback';
import {
  Card,
  Header,
  IconButton,
  Screen,
  screenStyles,
  Text,
  useAnnouncement,
} from '@/components/ui';
import { createStyles, fonts, spacing } from '@/theme';

import type { Animation } from '../defineAnimation';
import { InputSheet } from './InputSheet';
import { SceneCanvas } from './SceneCanvas';
import { VariablePanel } from './VariablePanel';

/** The player does not scroll, so its caption grows less than other text. */
const MAX_CAPTION_SCALE = 1.3;

/** Makes the spaces around operators non-breaking, so that a sum stays on one line. */
function keepArithmeticUnbroken(caption: string): string {
  return caption.replace(/ ([+×÷=%/]) /g, '\u00A0$1\u00A0');
}

export function AnimationPlayer({ animation }: { animation: Animation }) {
  const styles = useStyles();
  const isCompact = useIsShortWindow();
  const openInEditor = useOpenInEditor();
  const [texts, setTexts] = useState(animation.defaultTexts);
  const [editedTexts, setEditedTexts] = useState(texts);
  const [isEditing, setIsEditing] = useState(false);
  const frames = useMemo(() => animation.createFrames(texts), [animation, texts]);
  const playback = usePlayback(frames.length);
  const { line, caption, shapes, output } = frames[playback.stepIndex];
  const { id, title, code } = animation;

  // During playback the captions change faster than speech.
  useAnnouncement(playback.isPlaying ? undefined : caption);

  function startEditing() {
    playback.pause();
    setIsEditing(true);
  }

  function applyEditedTexts() {
    playback.seek(0);
    setTexts(editedTexts);
    setIsEditing(false);
  }

  function openListing() {
    openInEditor({ key: `animation:${id}`, title, code, stdin: animation.formatStdin(texts) });
  }

  return (
    <Screen>
      <Header title={title}>
        <IconButton icon="edit-2" label="Edit input" fill="barControl" onPress={startEditing} />
      </Header>
      <View style={[screenStyles.content, styles.body, isCompact && styles.compactBody]}>
        <Card style={[styles.stage, isCompact && styles.compactStage]}>
          <SceneCanvas shapes={shapes} speed={playback.speed} />
          <View style={[styles.caption, isCompact && styles.compactCaption]}>
            <Text
              variant="captionStrong"
              isCentered
              maxFontSizeMultiplier={MAX_CAPTION_SCALE}
              style={!isCompact && styles.captionText}
            >
              {keepArithmeticUnbroken(caption)}
            </Text>
          </View>
        </Card>
        <VariablePanel frames={frames} index={playback.stepIndex} />
        <View style={styles.listing}>
          <CurrentLineWindow
            code={code}
            line={line}
            action={<CodeWindowAction icon="edit-3" label="Open in Editor" onPress={openListing} />}
          >
            {output !== undefined && (
              <View style={styles.output}>
                <HorizontalScroll style={styles.outputContent}>
                  <Text variant="caption" color="correctText" style={styles.outputText}>
                    Output: {output}
                  </Text>
                </HorizontalScroll>
              </View>
            )}
          </CurrentLineWindow>
        </View>
      </View>
      <Transport playback={playback} firstStepNumber={0} isCompact={isCompact} />
      {isEditing && (
        <InputSheet
          animation={animation}
          texts={editedTexts}
          onChangeTexts={setEditedTexts}
          onSubmit={applyEditedTexts}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: { flex: 1, gap: spacing.sm, paddingVertical: spacing.md },
  compactBody: { gap: 6, paddingVertical: 6 },
  stage: { flex: 8, gap: spacing.xs, padding: spacing.md, paddingBottom: spacing.sm },
  compactStage: { gap: 0, padding: spacing.sm, paddingBottom: 2 },
  caption: { minHeight: 42, justifyContent: 'center' },
  compactCaption: { minHeight: 54 },
  captionText: { fontSize: 14, lineHeight: 19 },
  listing: { flex: 5, minHeight: 104 },
  output: { backgroundColor: colors.correctTint },
  outputContent: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  outputText: { fontFamily: fonts.codeBold },
}));
