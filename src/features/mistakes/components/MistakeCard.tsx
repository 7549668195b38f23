import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { getItem } from '@/catalog';
import type { Item } from '@/catalog/types';
import { CodeWindow } from '@/components/code/CodeWindow';
import { ItemImages } from '@/components/items/ItemImages';
import { describeAnswer } from '@/components/items/options';
import { BacktickText, InlineCode } from '@/components/markdown/InlineCode';
import { Markdown } from '@/components/markdown/Markdown';
import { Badge, Button, Card, IconButton, Row, Text } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { MASTERY_CORRECT_COUNT, type Mistake } from '@/domain/mastery';
import { getMainTopic } from '@/domain/topics';

import { SOURCE_TITLES } from '../mistakeFilter';

/** Longer listings are cut in the list; Retry shows them whole. */
const PREVIEW_LINE_COUNT = 5;

function getCodePreview(code: string): string {
  const lines = code.trimEnd().split('\n');
  if (lines.length <= PREVIEW_LINE_COUNT + 1) return code;
  return [...lines.slice(0, PREVIEW_LINE_COUNT), '…'].join('\n');
}

function LastAnswer({ item, answer }: { item: Item; answer: string }) {
  if (item.type === 'program') {
    const lineCount = answer.trimEnd().split('\n').length;
    return `a program of ${formatCount(lineCount, 'line')}`;
  }
  const { text, isCode } = describeAnswer(item, answer);
  return isCode ? <InlineCode code={text.trim()} /> : <BacktickText text={text.trim()} />;
}

type Props = {
  mistake: Mistake;
  onMarkMastered: (mistake: Mistake) => void;
  onDelete: (mistake: Mistake) => void;
};

export const MistakeCard = memo(function MistakeCard({ mistake, onMarkMastered, onDelete }: Props) {
  const router = useRouter();
  const item = getItem(mistake.itemId);
  if (!item) return null;

  const { wrongCount, consecutiveCorrectCount, state } = mistake;
  const topicTitle = getMainTopic(item.id)?.title;
  return (
    <Card>
      <Row isSpread isWrapping>
        <Text variant="caption" color="secondaryText">
          {SOURCE_TITLES[mistake.source]} · {topicTitle}
        </Text>
        <Badge
          tone="warning"
          label={wrongCount === 1 ? 'Wrong once' : `Wrong ${wrongCount} times`}
        />
      </Row>
      <Markdown variant="readingStrong">
        {item.type === 'program' ? item.title : item.stem}
      </Markdown>
      {item.code !== undefined && <CodeWindow code={getCodePreview(item.code)} action={false} />}
      <ItemImages item={item} />
      <Text variant="caption" color="secondaryText" numberOfLines={4}>
        Your last answer: <LastAnswer item={item} answer={mistake.lastAnswer} />
      </Text>
      {state === 'active' && consecutiveCorrectCount > 0 && (
        <Text variant="captionStrong" color="correctText">
          Right {consecutiveCorrectCount} of {MASTERY_CORRECT_COUNT} times in a row
        </Text>
      )}
      <Row>
        <Button
          label="Retry"
          isCompact
          style={styles.retry}
          onPress={() => router.navigate({ pathname: '/retry', params: { itemIds: item.id } })}
        />
        {state === 'active' && (
          <Button
            label="Mark Mastered"
            variant="secondary"
            isCompact
            isFlexible
            onPress={() => onMarkMastered(mistake)}
          />
        )}
        <IconButton
          icon="trash-2"
          label="Delete"
          fill="control"
          onPress={() => onDelete(mistake)}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ retry: { flexGrow: 1 } });
