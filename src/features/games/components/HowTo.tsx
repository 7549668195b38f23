import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, Card, GradientIcon, Icon, Row, Sheet, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { formatLimit, type StarRule } from '../stars';
import type { GameDefinition } from '../types';
import { GameArtwork } from './GameArtwork';
import { Stars } from './Stars';

/** On a shorter screen the steps alone fill the sheet. */
const MIN_HEIGHT_FOR_ARTWORK = 740;

export function HowToSteps({ game }: { game: GameDefinition }) {
  return game.howToSteps.map(step => (
    <Row key={step.text} gap={spacing.md}>
      <GradientIcon icon={step.icon} gradient={game.gradient} size={36} />
      <Text style={styles.text}>{step.text}</Text>
    </Row>
  ));
}

export function HowToSheet({ game, onDismiss }: { game: GameDefinition; onDismiss: () => void }) {
  const { height } = useWindowDimensions();
  return (
    <Sheet title="How to play" onDismiss={onDismiss}>
      {height >= MIN_HEIGHT_FOR_ARTWORK && <GameArtwork game={game} height={120} />}
      <HowToSteps game={game} />
      <Button label="Got it" onPress={onDismiss} />
    </Sheet>
  );
}

export function StarRuleCard({ rule }: { rule: StarRule }) {
  const rows = [
    { starCount: 3, text: formatLimit(rule, rule.threeStarLimit) },
    { starCount: 2, text: formatLimit(rule, rule.twoStarLimit) },
    { starCount: 1, text: 'Finish the level' },
  ];
  return (
    <Card>
      {rows.map(({ starCount, text }) => (
        <Row key={starCount} gap={spacing.md}>
          <Stars count={starCount} size={20} />
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
        </Row>
      ))}
      <Row gap={6}>
        <Icon name="zap" size={14} color="secondaryText" />
        <Text variant="caption" color="secondaryText" style={styles.text}>
          With a hint, you can earn two stars at most.
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
