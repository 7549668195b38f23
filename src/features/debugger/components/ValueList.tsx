import { memo } from 'react';
import { View } from 'react-native';

import { HorizontalScroll } from '@/components/code/HorizontalScroll';
import { ValueCell } from '@/components/playback/ValueCell';
import { Row, Text } from '@/components/ui';
import { createStyles, fonts, spacing } from '@/theme';

import type { CellView, ValueView } from '../valueViews';

/** Cells take their fields as props, so that a step renders only those that it changed. */
const ElementCell = memo(function ElementCell({ name, label, text, isChanged }: CellView) {
  const styles = useStyles();
  return (
    <View style={styles.element}>
      <ValueCell name={name} text={text} isChanged={isChanged} />
      {label !== '' && (
        <Text color="secondaryText" isCentered aria-hidden style={styles.index}>
          {label}
        </Text>
      )}
    </View>
  );
});

/** Laid out column by column, so that each column is as wide as its widest cell. */
function Grid({ rows }: { rows: CellView[][] }) {
  const styles = useStyles();
  const columnCount = Math.max(0, ...rows.map(row => row.length));
  const renderIndex = (index: number | '') => (
    <Text color="secondaryText" isCentered aria-hidden style={styles.index}>
      {index === '' ? ' ' : index}
    </Text>
  );

  return (
    <HorizontalScroll style={styles.grid}>
      <View style={styles.column}>
        {renderIndex('')}
        {rows.map((_, rowIndex) => (
          <View key={rowIndex} style={styles.gridSlot}>
            {renderIndex(rowIndex)}
          </View>
        ))}
      </View>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {renderIndex(columnIndex)}
          {rows.map((row, rowIndex) => (
            <View key={rowIndex} style={styles.gridSlot}>
              {columnIndex < row.length && <ElementCell {...row[columnIndex]} label="" />}
            </View>
          ))}
        </View>
      ))}
    </HorizontalScroll>
  );
}

function ValueBlock({ view }: { view: Exclude<ValueView, CellView> }) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Text variant="caption" color="secondaryText">
        <Text style={styles.title}>{view.label}</Text>
        {view.note !== undefined && `  (${view.note})`}
      </Text>
      {view.kind === 'sequence' && (
        <View style={styles.sequence}>
          {view.cells.map((cell, index) => (
            <ElementCell key={index} {...cell} />
          ))}
        </View>
      )}
      {view.kind === 'grid' && view.rows.length > 0 && <Grid rows={view.rows} />}
      {view.kind === 'group' && (
        <View style={styles.group}>
          <ValueList views={view.children} />
        </View>
      )}
    </View>
  );
}

/** Single values share the first rows, and each larger value has a block beneath them. */
export function ValueList({ views }: { views: ValueView[] }) {
  const styles = useStyles();
  const cells = views.filter(view => view.kind === 'cell');
  const blocks = views.filter(view => view.kind !== 'cell');
  return (
    <>
      {cells.length > 0 && (
        <Row gap={6} isWrapping>
          {cells.map(({ name, label, text, isChanged }) => (
            <ValueCell key={name} {...{ name, label, text, isChanged }} style={styles.variable} />
          ))}
        </Row>
      )}
      {blocks.map((view, index) => (
        <ValueBlock key={index} view={view} />
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  variable: { minWidth: 58, paddingHorizontal: spacing.sm },
  block: { gap: 6 },
  title: { fontFamily: fonts.code, fontSize: 13, lineHeight: 18 },
  sequence: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  element: { maxWidth: '100%' },
  index: { fontFamily: fonts.code, fontSize: 11, lineHeight: 16 },
  grid: { flexDirection: 'row', gap: spacing.xs },
  column: { gap: spacing.xs },
  gridSlot: { flexGrow: 1, minHeight: 36, justifyContent: 'center' },
  group: {
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
}));
