import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Gradient, Icon, Row, Text, Touchable } from '@/components/ui';
import { createStyles, fonts, radius, spacing, useTheme, type ColorRole } from '@/theme';

import { useGameSession } from '../gameSession';
import { BOARD_PADDING } from '../hooks/useBoardSize';
import { Pop } from './motion';

type PanelProps = {
  /** Takes the free height of the screen. */
  isFilling?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The playing surface, in the current game's gradient. */
export function BoardPanel({ isFilling, style, children }: PanelProps) {
  const styles = useStyles();
  const { game } = useGameSession();
  const { scheme } = useTheme();
  return (
    <Gradient gradient={game.gradient} style={[styles.panel, isFilling && styles.filling, style]}>
      {scheme === 'dark' && <View style={[StyleSheet.absoluteFill, styles.dimmer]} />}
      {children}
    </Gradient>
  );
}

type GridProps = { columnCount: number; cellSize: number; gap: number; children: ReactNode };

export function CellGrid({ columnCount, cellSize, gap, children }: GridProps) {
  // The extra point keeps pixel rounding from wrapping the last column.
  const width = columnCount * (cellSize + gap) - gap + 1;
  return (
    <Row isWrapping gap={gap} style={{ width }}>
      {children}
    </Row>
  );
}

/** The width of a character of the code font, as a fraction of the font size. */
export const CHARACTER_WIDTH = 0.6;

type BoardTextProps = { size: number; color?: ColorRole; children: ReactNode };

/** Text that is part of a drawing. It scales with the board rather than with system text. */
export function BoardText({ size, color, children }: BoardTextProps) {
  const style = { fontFamily: fonts.codeBold, fontSize: size, lineHeight: Math.round(size * 1.3) };
  return (
    <Text color={color} allowFontScaling={false} isCentered style={style}>
      {children}
    </Text>
  );
}

/** One key of a board's input row. */
export function InputKey({ style, ...props }: ComponentProps<typeof Touchable>) {
  const styles = useStyles();
  return <Touchable style={[styles.key, props.disabled && styles.disabled, style]} {...props} />;
}

/** A tick or a cross on the top right corner of its parent. */
export function ResultMark({ isCorrect }: { isCorrect: boolean }) {
  const styles = useStyles();
  return (
    <Pop style={[styles.mark, isCorrect ? styles.correct : styles.incorrect]}>
      <Icon name={isCorrect ? 'check' : 'x'} size={12} color="onFill" />
    </Pop>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: BOARD_PADDING,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  filling: { flexGrow: 1, justifyContent: 'center' },
  dimmer: { backgroundColor: colors.shadow, opacity: 0.25 },
  key: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.controlSelected,
  },
  disabled: { opacity: 0.4 },
  mark: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
  correct: { backgroundColor: colors.correct },
  incorrect: { backgroundColor: colors.danger },
}));
