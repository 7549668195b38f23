import { useRef } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';

import { HorizontalScroll } from '@/components/code/HorizontalScroll';
import { Text } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

const VISIBLE_LINE_COUNT = 3;

/** A few lines tall, and scrolled to the newest output. */
export function OutputPanel({ output, isCut }: { output: string; isCut: boolean }) {
  const styles = useStyles();
  const scrollView = useRef<ScrollViewInstance>(null);
  return (
    <View style={styles.panel}>
      <Text variant="caption" color="secondaryText">
        {isCut ? 'End of the output so far' : 'Output so far'}
      </Text>
      <ScrollView
        ref={scrollView}
        nestedScrollEnabled
        style={styles.lines}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        <HorizontalScroll>
          <Text variant="code" color={output ? 'text' : 'secondaryText'}>
            {output ? output.replace(/\n$/, '') : '(nothing yet)'}
          </Text>
        </HorizontalScroll>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  lines: { maxHeight: VISIBLE_LINE_COUNT * typography.code.lineHeight },
}));
