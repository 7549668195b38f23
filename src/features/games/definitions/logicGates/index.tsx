import { Circle, G } from 'react-native-svg';

import type { GameDefinition } from '../../types';
import { Board } from './Board';
import { GateDrawing, LampDrawing, SIGNAL_COLORS, WireDrawing } from './drawings';
import { LEVELS } from './levels';
import { getStarRule } from './rules';

function Artwork() {
  return (
    <G>
      <WireDrawing path="M20 86H36Q45 86 45 76V66M92 86H76Q67 86 67 76V66" isOn />
      <WireDrawing path="M56 36Q56 18 74 18T94 40V56Q94 72 108 72T122 58" isOn />
      <Circle cx={20} cy={86} r={6} fill={SIGNAL_COLORS.on} />
      <Circle cx={92} cy={86} r={6} fill={SIGNAL_COLORS.on} />
      <GateDrawing kind="AND" x={56} y={52} isOn={false} />
      <LampDrawing x={122} y={39} isOn />
    </G>
  );
}

export const logicGates: GameDefinition = {
  id: 'logic-gates',
  title: 'Logic Gates',
  category: 'Logic',
  tagline: 'Flip switches to light the lamps',
  gradient: 'slate',
  howToSteps: [
    {
      icon: 'toggle-right',
      text: 'Tap a switch to flip it. A solid wire is on, and a dotted wire is off.',
    },
    {
      icon: 'git-merge',
      text: 'AND needs both wires on. OR needs one or both. XOR needs just one. NOT gives the opposite.',
    },
    { icon: 'sun', text: 'Light every lamp. Plan from the lamps down, because every flip counts.' },
    { icon: 'zap', text: 'A hint names a switch to flip.' },
  ],
  getGoal: levelNumber =>
    `Light ${LEVELS[levelNumber - 1].layers.at(-1)?.length === 1 ? 'the lamp' : 'every lamp'}. Think first, because every flip counts.`,
  getStarRule: levelNumber => getStarRule(LEVELS[levelNumber - 1]),
  Artwork,
  Board,
};
