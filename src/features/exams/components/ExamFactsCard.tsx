import { View } from 'react-native';

import type { Paper } from '@/catalog/types';
import { GradientCard, Icon, Row, Text, type IconName } from '@/components/ui';
import { formatCount } from '@/domain/formatting';
import { PASS_SCORE } from '@/domain/grading';
import { spacing } from '@/theme';

type Props = { caption: string; title: string; paper: Paper };

/** A title over the duration, the length and the pass mark of `paper`. */
export function ExamFactsCard({ caption, title, paper }: Props) {
  const facts: { icon: IconName; text: string }[] = [
    { icon: 'clock', text: `${paper.durationMin} min` },
    { icon: 'list', text: formatCount(paper.itemIds.length, 'question') },
    { icon: 'flag', text: `Pass at ${PASS_SCORE}` },
  ];
  return (
    <GradientCard gradient="slate">
      <View>
        <Text variant="caption" color="onFill">
          {caption}
        </Text>
        <Text role="heading" variant="heading" color="onFill">
          {title}
        </Text>
      </View>
      <Row isWrapping gap={spacing.md}>
        {facts.map(({ icon, text }) => (
          <Row key={icon} gap={6}>
            <Icon name={icon} size={15} color="onFill" />
            <Text variant="caption" color="onFill">
              {text}
            </Text>
          </Row>
        ))}
      </Row>
    </GradientCard>
  );
}
