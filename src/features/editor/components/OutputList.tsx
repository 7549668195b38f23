import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing, useTheme } from '@/theme';

import { getCharacterWidth } from '../codeMetrics';
import { countColumns } from '../editing/highlighting';
import { splitOutputRows } from '../outputRows';

type Props = { stdout: string; header: ReactNode; footer: ReactNode };

/** Virtualised output that scrolls sideways. `header` and `footer` keep the viewport's width. */
export function OutputList({ stdout, header, footer }: Props) {
  const characterWidth = getCharacterWidth(useTheme());
  const [viewportWidth, setViewportWidth] = useState<number>();
  const { rows, columnCount } = useMemo(() => {
    const rows = splitOutputRows(stdout);
    return {
      rows,
      columnCount: rows.reduce((count, row) => Math.max(count, countColumns(row)), 0),
    };
  }, [stdout]);
  const textWidth = (columnCount + 1) * characterWidth + 2 * spacing.lg;

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.viewport}
    >
      <View aria-label="Program output" style={{ width: Math.max(viewportWidth ?? 0, textWidth) }}>
        <FlashList
          data={rows}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <Text variant="code" allowFontScaling={false} style={styles.row}>
              {item || ' '}
            </Text>
          )}
          ListHeaderComponent={<View style={{ width: viewportWidth }}>{header}</View>}
          ListFooterComponent={<View style={{ width: viewportWidth }}>{footer}</View>}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  row: { paddingHorizontal: spacing.lg },
});
