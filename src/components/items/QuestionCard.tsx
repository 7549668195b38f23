import { Badge, Card, Row, Text } from '@/components/ui';

import { AnswerControls, type AnswerControlsProps } from './AnswerControls';
import { ItemPrompt } from './ItemPrompt';

type Props = AnswerControlsProps & { tag: string; caption?: string };

export function QuestionCard({ tag, caption, ...controlsProps }: Props) {
  return (
    <Card>
      <Row isSpread isWrapping>
        <Badge label={tag} />
        {caption !== undefined && (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        )}
      </Row>
      <ItemPrompt item={controlsProps.item} />
      <AnswerControls {...controlsProps} />
    </Card>
  );
}
