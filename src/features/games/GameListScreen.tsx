import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import {
  Header,
  PendingScreen,
  Row,
  Screen,
  ScrollBody,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useGameProgress } from '@/database/gameProgress';
import { formatCount } from '@/domain/formatting';
import { spacing } from '@/theme';

import { GameCard } from './components/GameCard';
import { Star } from './components/Stars';
import { GAMES } from './definitions';
import { countStars, getLevelStatuses } from './progress';
import { CATEGORIES } from './types';

export function GameListScreen() {
  const query = useGameProgress();
  const progress = query.data;
  if (!progress) return <PendingScreen title="Games" queries={[query]} />;

  const entries = GAMES.map(game => ({ game, statuses: getLevelStatuses(progress, game.id) }));
  const starCount = countStars(entries.flatMap(entry => entry.statuses));
  return (
    <Screen>
      <Header title="Games">
        <Row accessible aria-label={`${formatCount(starCount, 'star')} earned`} gap={6}>
          <Star size={18} />
          <Text variant="label">{starCount}</Text>
        </Row>
      </Header>
      <ScrollBody>
        {CATEGORIES.map(category => (
          <Fragment key={category}>
            <SectionTitle>{category}</SectionTitle>
            <Row gap={spacing.md} style={styles.cards}>
              {entries
                .filter(entry => entry.game.category === category)
                .map(entry => (
                  <GameCard key={entry.game.id} {...entry} />
                ))}
            </Row>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { alignItems: 'stretch' } });
