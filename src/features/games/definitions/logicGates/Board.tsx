import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, playSelectionHaptic, Row } from '@/components/ui';

import { BoardLayout } from '../../components/BoardLayout';
import { BoardPanel } from '../../components/boardParts';
import { useBoardSize } from '../../hooks/useBoardSize';
import type { BoardProps } from '../../types';
import { Circuit } from './Circuit';
import { LEVELS } from './levels';
import {
  computeSignals,
  createState,
  findHintSwitch,
  flipSwitch,
  getSwitchName,
  isWon,
} from './rules';
import { Switch, SWITCH_HEIGHT } from './Switch';

const LEGEND = [
  { kind: 'AND', meaning: 'both on' },
  { kind: 'OR', meaning: 'one or both on' },
  { kind: 'XOR', meaning: 'just one on' },
  { kind: 'NOT', meaning: 'the opposite' },
];

const LEGEND_HEIGHT = 72;

export function Board({ levelNumber }: BoardProps) {
  const level = LEVELS[levelNumber - 1];
  const [state, setState] = useState(() => createState(level));
  const [hintIndex, setHintIndex] = useState<number>();
  const { width, height } = useBoardSize(SWITCH_HEIGHT + LEGEND_HEIGHT);
  const isSolved = isWon(level, state);
  const legend = LEGEND.filter(({ kind }) => level.layers.flat().some(gate => gate[0] === kind));

  function pressSwitch(switchIndex: number) {
    playSelectionHaptic();
    setHintIndex(undefined);
    setState(flipSwitch(state, switchIndex));
  }

  function getMessage() {
    if (isSolved) return 'Lights on!';
    if (hintIndex === undefined) return undefined;
    return `Hint: turn switch ${getSwitchName(hintIndex)} ${state.switches[hintIndex] ? 'off' : 'on'}.`;
  }

  return (
    <BoardLayout
      cost={state.flipCount}
      isWon={isSolved}
      message={getMessage()}
      canHint={hintIndex === undefined}
      onHint={() => setHintIndex(findHintSwitch(level, state))}
    >
      <BoardPanel isFilling style={styles.panel}>
        <Circuit
          level={level}
          signals={computeSignals(level, state.switches)}
          width={width}
          availableHeight={height}
        />
        <Row gap={0} style={{ width }}>
          {state.switches.map((isOn, index) => (
            <Switch
              key={index}
              name={getSwitchName(index)}
              isOn={isOn}
              isHinted={index === hintIndex}
              isDisabled={isSolved}
              onPress={() => pressSwitch(index)}
            />
          ))}
        </Row>
      </BoardPanel>
      <Row isWrapping gap={6} style={styles.legend}>
        {legend.map(({ kind, meaning }) => (
          <Badge key={kind} tone="neutral" label={`${kind}: ${meaning}`} />
        ))}
      </Row>
    </BoardLayout>
  );
}

const styles = StyleSheet.create({ panel: { gap: 0 }, legend: { justifyContent: 'center' } });
