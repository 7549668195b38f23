import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HorizontalScroll } from '@/components/code/HorizontalScroll';
import { createStyles, radius, spacing, useTheme } from '@/theme';

/** Average glyph width as a share of the font size; the code font is the wider of the two. */
const GLYPH_WIDTH_RATIO = 0.66;
const MAX_UNWRAPPED_LENGTH = 14;

export type TableCell = { content: ReactNode; textLength: number };

/** The first row is the heading. Each column is as wide as its text, and long text wraps. */
export function MarkdownTable({ rows }: { rows: TableCell[][] }) {
  const styles = useStyles();
  const { fontSize } = useTheme();
  const columnWidths = rows[0].map((_, columnIndex) => {
    const length = Math.max(...rows.map(row => row[columnIndex].textLength));
    return Math.min(length, MAX_UNWRAPPED_LENGTH) * fontSize * GLYPH_WIDTH_RATIO + spacing.xl;
  });

  return (
    <View style={styles.table}>
      <HorizontalScroll>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.head : styles.body]}>
            {row.map((cell, columnIndex) => (
              <View key={columnIndex} style={[styles.cell, { width: columnWidths[columnIndex] }]}>
                {cell.content}
              </View>
            ))}
          </View>
        ))}
      </HorizontalScroll>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row' },
  head: { backgroundColor: colors.control },
  body: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: 6 },
}));
