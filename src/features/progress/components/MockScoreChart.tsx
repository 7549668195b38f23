import { format } from 'date-fns/format';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { Card, Text } from '@/components/ui';
import type { MockScore } from '@/database/progressReport';
import { PASS_SCORE } from '@/domain/grading';
import { fonts, useTheme } from '@/theme';

const WIDTH = 320;
const HEIGHT = 180;
const PLOT = { left: 32, top: 20, bottom: 142 };

/** More points than this would make their labels overlap. */
const MAX_POINT_COUNT = 7;

function getY(score: number): number {
  return PLOT.bottom - (score / 100) * (PLOT.bottom - PLOT.top);
}

export function MockScoreChart({ scores }: { scores: MockScore[] }) {
  const { colors } = useTheme();
  const shownScores = scores.slice(-MAX_POINT_COUNT);
  const columnWidth = (WIDTH - PLOT.left) / shownScores.length;
  const points = shownScores.map((mock, index) => ({
    ...mock,
    x: PLOT.left + (index + 0.5) * columnWidth,
    y: getY(mock.score),
  }));
  const labelProps = { fontFamily: fonts.regular, fontSize: 11, fill: colors.secondaryText };
  const description = shownScores
    .map(({ paper, score }) => `Level ${paper.level}: ${score}`)
    .join(', ');

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={`Mock scores, oldest first. ${description}`}
        style={styles.chart}
      >
        <View style={styles.plot}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            {[0, PASS_SCORE, 100].map(score => (
              <Fragment key={score}>
                <Line
                  x1={PLOT.left}
                  x2={WIDTH}
                  y1={getY(score)}
                  y2={getY(score)}
                  stroke={score === PASS_SCORE ? colors.progress : colors.border}
                  strokeDasharray={score === PASS_SCORE ? '4 4' : undefined}
                />
                <SvgText {...labelProps} x={PLOT.left - 8} y={getY(score) + 4} textAnchor="end">
                  {score}
                </SvgText>
              </Fragment>
            ))}
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
            />
            {points.map(({ paper, score, submittedAt, x, y }) => (
              <Fragment key={paper.id}>
                <Circle cx={x} cy={y} r={5} fill={colors.accent} />
                <SvgText
                  {...labelProps}
                  fontFamily={fonts.bold}
                  fill={colors.text}
                  x={x}
                  y={y - 10}
                  textAnchor="middle"
                >
                  {score}
                </SvgText>
                <SvgText
                  {...labelProps}
                  fill={colors.text}
                  x={x}
                  y={PLOT.bottom + 18}
                  textAnchor="middle"
                >
                  {`L${paper.level}`}
                </SvgText>
                <SvgText {...labelProps} x={x} y={PLOT.bottom + 32} textAnchor="middle">
                  {format(submittedAt, 'd MMM')}
                </SvgText>
              </Fragment>
            ))}
          </Svg>
        </View>
      </View>
      <Text variant="caption" color="secondaryText">
        The first mock exam on each paper
        {scores.length > MAX_POINT_COUNT ? `, the latest ${MAX_POINT_COUNT}` : ''}. The dashed line
        is the pass mark.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  plot: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
