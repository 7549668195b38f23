import { useEffect, useMemo, useRef, type ComponentRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { CODE_KEYBOARD_PROPS } from '@/components/ui';
import { createStyles, spacing, useTheme } from '@/theme';

import { getCharacterWidth, getCodeTextStyle, getLineHeight } from '../codeMetrics';
import { findPosition } from '../editing/highlighting';
import type { EditorStore } from '../editorStore';
import { useCaretScroll } from '../hooks/useCaretScroll';
import { useEditingEnd } from '../hooks/useEditingEnd';
import { CodeLines, Gutter } from './CodeLines';

/** Free columns after the longest line, so that typed text cannot wrap before the next render. */
const SPARE_COLUMN_COUNT = 8;
const CARET_MARGIN_COLUMN_COUNT = 4;
const PADDING = spacing.sm;

/** The native input draws only the caret and the selection; `CodeLines` draws the text. */
function TransparentInput({ store }: { store: EditorStore }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { code, pendingSelection, isEditing } = useStore(store);
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const reportedCaret = useRef<number>(undefined);
  const handleBlur = useEditingEnd(store);

  useEffect(() => {
    if (isEditing) input.current?.focus();
    else input.current?.blur();
    if (pendingSelection) store.setState({ pendingSelection: undefined });
  }, [store, isEditing, pendingSelection]);

  return (
    <TextInput
      ref={input}
      aria-label="Code"
      {...CODE_KEYBOARD_PROPS}
      multiline
      scrollEnabled={false}
      allowFontScaling={false}
      disableFullscreenUI
      importantForAutofill="no"
      textBreakStrategy="simple"
      keyboardAppearance={scheme}
      cursorColor={colors.link}
      value={code}
      selection={pendingSelection}
      onChange={({ nativeEvent }) => {
        reportedCaret.current = nativeEvent.selection?.end;
      }}
      onChangeText={text => store.handleInputChange(text, reportedCaret.current)}
      onSelectionChange={({ nativeEvent }) => store.handleSelectionChange(nativeEvent.selection)}
      onFocus={() => store.setState({ isEditing: true })}
      onBlur={handleBlur}
      style={styles.input}
    />
  );
}

/** Numbered, coloured, editable code that scrolls both ways and keeps the caret in view. */
export function CodeInput({ store }: { store: EditorStore }) {
  const styles = useStyles();
  const theme = useTheme();
  const { lines, selection, markedError, isEditing } = useStore(store);
  const lineHeight = getLineHeight(theme);
  const characterWidth = getCharacterWidth(theme);
  const columnCount = useMemo(
    () => lines.reduce((count, line) => Math.max(count, line.columnCount), 0),
    [lines]
  );

  const caret = findPosition(lines, selection.end);
  const hasCaret = isEditing && selection.start === selection.end;
  const markedLine = markedError && Math.min(markedError.line, lines.length);
  const visibleLine = hasCaret ? caret.lineIndex + 1 : isEditing ? undefined : markedLine;
  const getLineTop = (line: number) => PADDING + (line - 1) * lineHeight;

  const verticalScroll = useCaretScroll(
    'y',
    visibleLine === undefined
      ? undefined
      : { start: getLineTop(visibleLine) - PADDING, end: getLineTop(visibleLine + 2) }
  );
  const visibleColumn = isEditing ? caret.column : 0;
  const horizontalScroll = useCaretScroll(
    'x',
    isEditing && !hasCaret
      ? undefined
      : {
          start: (visibleColumn - CARET_MARGIN_COLUMN_COUNT) * characterWidth,
          end: (visibleColumn + CARET_MARGIN_COLUMN_COUNT) * characterWidth,
        }
  );

  return (
    <ScrollView
      {...verticalScroll}
      keyboardShouldPersistTaps="always"
      style={styles.viewport}
      contentContainerStyle={styles.page}
    >
      {hasCaret && <View style={[styles.band, { top: getLineTop(caret.lineIndex + 1) }]} />}
      {markedLine !== undefined && (
        <View style={[styles.band, styles.errorBand, { top: getLineTop(markedLine) }]} />
      )}
      <Gutter lineCount={lines.length} markedLine={markedLine} />
      <ScrollView
        {...horizontalScroll}
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.fill}
      >
        <View
          style={[styles.text, { minWidth: (columnCount + SPARE_COLUMN_COUNT) * characterWidth }]}
        >
          <CodeLines lines={lines} />
          <TransparentInput store={store} />
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const useStyles = createStyles(theme => ({
  viewport: { flex: 1, backgroundColor: theme.colors.codeBackground },
  page: { flexGrow: 1, flexDirection: 'row', paddingTop: PADDING },
  fill: { flexGrow: 1 },
  text: { flexGrow: 1, paddingBottom: 2 * getLineHeight(theme) },
  input: {
    ...getCodeTextStyle(theme),
    position: 'absolute',
    inset: 0,
    padding: 0,
    paddingTop: 0,
    textAlignVertical: 'top',
    // The lowest alpha above zero: Android takes the value of `transparent` for an unset colour.
    color: `${theme.colors.codeBackground}01`,
  },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: getLineHeight(theme),
    backgroundColor: theme.colors.inlineCode,
    opacity: 0.6,
  },
  errorBand: {
    opacity: 1,
    borderLeftWidth: 3,
    borderLeftColor: theme.colors.errorText,
    backgroundColor: theme.colors.errorTint,
  },
}));
