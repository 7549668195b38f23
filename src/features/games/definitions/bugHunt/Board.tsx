import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { CodeFrame } from '@/components/code/CodeWindow';
import { Icon, playResultHaptic, Row, Text } from '@/components/ui';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import { BoardLayout } from '../../components/BoardLayout';
import { BoardPanel } from '../../components/boardParts';
import { Shake, useAnimatedNumber } from '../../components/motion';
import type { BoardProps } from '../../types';
import { BugDrawing } from './BugDrawing';
import { LEVELS } from './levels';
import { tokenizeLevel, type Token } from './rules';
import { TokenListing } from './TokenListing';

const ESCAPE_MS = 900;
const ESCAPE_DISTANCE = 180;

/** Wriggles at each wrong tap, and runs off once it is found. */
function TitleBarBug({ wrongTapCount, isFound }: { wrongTapCount: number; isFound: boolean }) {
  const { colors } = useTheme();
  const progress = useAnimatedNumber(isFound ? 1 : 0, ESCAPE_MS);
  const escapeStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [{ translateX: -ESCAPE_DISTANCE * progress.get() }, { rotate: '-90deg' }],
  }));
  return (
    <Shake trigger={wrongTapCount}>
      <Animated.View style={escapeStyle}>
        <Svg width={28} height={28} viewBox="0 0 40 40">
          <BugDrawing limbColor={colors.secondaryText} />
        </Svg>
      </Animated.View>
    </Shake>
  );
}

function OutputCard({
  label,
  text,
  isCorrect,
}: {
  label: string;
  text: string;
  isCorrect: boolean;
}) {
  const styles = useStyles();
  const color = isCorrect ? 'correctText' : 'errorText';
  return (
    <View accessible style={styles.output}>
      <Row gap={spacing.xs}>
        <Icon name={isCorrect ? 'check' : 'x'} size={15} color={color} />
        <Text variant="captionStrong" color={color} style={styles.outputLabel}>
          {label}
        </Text>
      </Row>
      <Text variant="code">{text}</Text>
    </View>
  );
}

export function Board({ levelNumber }: BoardProps) {
  const styles = useStyles();
  const level = LEVELS[levelNumber - 1];
  const lines = useMemo(() => tokenizeLevel(level), [level]);
  const [ruledOutIds, setRuledOutIds] = useState<string[]>([]);
  const [isFound, setIsFound] = useState(false);
  const [isHintShown, setIsHintShown] = useState(false);
  const bugLineNumber = lines.findIndex(tokens => tokens.some(token => token.isBug)) + 1;

  function pressToken(token: Token) {
    if (token.isBug) {
      setIsFound(true);
    } else {
      playResultHaptic(false);
      setRuledOutIds([...ruledOutIds, token.id]);
    }
  }

  function getMessage() {
    if (isFound) return 'Got it! The program works now.';
    if (isHintShown) return `Hint: the bug is on line ${bugLineNumber}.`;
    return ruledOutIds.length > 0
      ? 'That piece is fine. Follow the program line by line.'
      : undefined;
  }

  return (
    <BoardLayout
      cost={ruledOutIds.length}
      isWon={isFound}
      message={getMessage()}
      explanation={level.explanation}
      canHint={!isHintShown}
      onHint={() => setIsHintShown(true)}
    >
      <BoardPanel style={styles.panel}>
        <Row style={styles.outputs}>
          <OutputCard label="Should print" text={level.expectedOutput} isCorrect />
          <OutputCard
            label="It prints"
            text={isFound ? level.expectedOutput : level.actualOutput}
            isCorrect={isFound}
          />
        </Row>
        <CodeFrame action={<TitleBarBug wrongTapCount={ruledOutIds.length} isFound={isFound} />}>
          <TokenListing
            lines={lines}
            ruledOutIds={ruledOutIds}
            isBugLineMarked={isHintShown}
            fix={isFound ? level.fix : undefined}
            onPressToken={pressToken}
          />
        </CodeFrame>
      </BoardPanel>
    </BoardLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { alignItems: 'stretch', padding: spacing.sm },
  outputs: { alignItems: 'stretch' },
  output: {
    flex: 1,
    gap: 2,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  outputLabel: { flexShrink: 1 },
}));
