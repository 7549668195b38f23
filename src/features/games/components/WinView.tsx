import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Footer,
  Header,
  Notice,
  Row,
  Screen,
  ScrollBody,
  Staged,
  Text,
} from '@/components/ui';
import { formatClockTime } from '@/domain/formatting';
import { spacing } from '@/theme';

import type { Win } from '../gameSession';
import { LEVEL_COUNT } from '../progress';
import { formatLimit, MAX_STARS } from '../stars';
import type { GameDefinition } from '../types';
import { StarBurst } from './StarBurst';

export type LevelResult = Win & { stars: number; timeSec: number; previousBestTimeSec?: number };

const TITLES: Record<number, string> = { 1: 'You did it!', 2: 'Great work!', 3: 'Brilliant!' };

function Statistic({ value, label }: { value: string; label: string }) {
  return (
    <Card accessible style={styles.statistic}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="secondaryText" isCentered>
        {label}
      </Text>
    </Card>
  );
}

function describeTime({ timeSec, previousBestTimeSec }: LevelResult): string {
  if (previousBestTimeSec === undefined) return 'your time';
  if (timeSec < previousBestTimeSec) return 'new best time!';
  return `best ${formatClockTime(previousBestTimeSec)}`;
}

type Props = {
  game: GameDefinition;
  levelNumber: number;
  result: LevelResult;
  saveStatus: 'idle' | 'pending' | 'error' | 'success';
  onSaveAgain: () => void;
  onPlayAgain: () => void;
};

export function WinView({ game, levelNumber, result, saveStatus, ...props }: Props) {
  const router = useRouter();
  const rule = game.getStarRule(levelNumber);
  const isLastLevel = levelNumber === LEVEL_COUNT;
  const threeStarTarget =
    result.cost > rule.threeStarLimit ? formatLimit(rule, rule.threeStarLimit) : 'No hints';

  function openNextScreen() {
    if (isLastLevel) router.dismissTo(`/games/${game.id}`);
    else router.replace(`/games/${game.id}/${levelNumber + 1}`);
  }

  return (
    <Screen>
      <Header title={game.title} dismissal="close" />
      <ScrollBody>
        <View style={styles.content}>
          <StarBurst count={result.stars} />
          <Staged stage={1} style={styles.verdict}>
            <Text role="heading" variant="title" isCentered>
              {TITLES[result.stars]}
            </Text>
            <Text color="secondaryText" isCentered>
              {isLastLevel
                ? `You finished all ${LEVEL_COUNT} levels`
                : `Level ${levelNumber} complete`}
            </Text>
          </Staged>
          <Staged stage={2}>
            <Row gap={spacing.md} style={styles.statistics}>
              <Statistic value={formatClockTime(result.timeSec)} label={describeTime(result)} />
              <Statistic
                value={String(result.cost)}
                label={result.cost === 1 ? rule.costName.singular : rule.costName.plural}
              />
            </Row>
          </Staged>
          <Staged stage={3} style={styles.notices}>
            {saveStatus === 'error' && (
              <Notice tone="error" icon="alert-triangle" title="Your stars aren’t saved yet" />
            )}
            {result.explanation !== undefined && (
              <Notice tone="correct" icon="check-circle" title="What you found">
                <Text>{result.explanation}</Text>
              </Notice>
            )}
            {result.stars < MAX_STARS && (
              <Notice tone="info" icon="star" title="For three stars">
                <Text>{threeStarTarget}. Want another go?</Text>
              </Notice>
            )}
          </Staged>
        </View>
      </ScrollBody>
      <Footer>
        {saveStatus === 'error' ? (
          <Button label="Save again" icon="refresh-cw" isFlexible onPress={props.onSaveAgain} />
        ) : (
          <>
            <Button label="Play again" variant="bar" onPress={props.onPlayAgain} />
            <Button
              label={isLastLevel ? 'All levels' : 'Next level'}
              trailingIcon="arrow-right"
              variant="success"
              isFlexible
              isBusy={saveStatus === 'pending'}
              onPress={openNextScreen}
            />
          </>
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  verdict: { gap: spacing.xs, marginBottom: spacing.sm },
  statistics: { alignItems: 'stretch' },
  statistic: { flex: 1, alignItems: 'center', gap: 0 },
  notices: { gap: spacing.md },
});
