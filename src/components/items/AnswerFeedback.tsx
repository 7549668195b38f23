import { StyleSheet } from 'react-native';

import type { Item } from '@/catalog/types';
import { InlineCode } from '@/components/markdown/InlineCode';
import { Markdown } from '@/components/markdown/Markdown';
import { Icon, Notice, Row, Staged, Text } from '@/components/ui';

export const FEEDBACK_HEADINGS = {
  correct: { tone: 'correct', icon: 'check-circle', title: 'That’s right' },
  wrong: { tone: 'warning', icon: 'info', title: 'Not quite' },
  /** The key is shown without an answer having been graded. */
  revealed: { tone: 'info', icon: 'eye', title: 'Explanation' },
} as const;

export const ADDED_TO_MISTAKE_BOOK = 'Added to your Mistake Book';

type Props = {
  item: Item;
  outcome: keyof typeof FEEDBACK_HEADINGS;
  /** What the answer did to the Mistake Book. */
  footnote?: string;
};

export function AnswerFeedback({ item, outcome, footnote }: Props) {
  return (
    <Staged>
      <Notice {...FEEDBACK_HEADINGS[outcome]}>
        {item.type === 'blank' && outcome !== 'correct' && (
          <Text variant="reading">
            The answer is <InlineCode code={item.answer} />
          </Text>
        )}
        <Markdown>{item.explanation}</Markdown>
        {footnote !== undefined && (
          <Row gap={6}>
            <Icon name="bookmark" size={14} color="secondaryText" />
            <Text variant="caption" color="secondaryText" style={styles.footnote}>
              {footnote}
            </Text>
          </Row>
        )}
      </Notice>
    </Staged>
  );
}

const styles = StyleSheet.create({ footnote: { flex: 1 } });
