import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { darkColors, fonts, gradients } from '@/theme';

import type { GateKind } from './rules';

export type Point = { x: number; y: number };

/** The circuit is drawn on the slate gradient in both colour schemes. */
export const SIGNAL_COLORS = { on: gradients.amber[1], off: darkColors.codeLineNumber };

export const GATE_HALF_HEIGHT = 20;

/** The standard symbols, centred on the origin, with the output at the top. */
const GATE_PATHS: Record<Exclude<GateKind, 'WIRE'>, string> = {
  AND: 'M-23 18V3a23 23 0 0 1 46 0v15z',
  OR: 'M-23 20C-23 0-18-12 0-21C18-12 23 0 23 20Q0 9-23 20z',
  XOR: 'M-23 16C-23-2-18-13 0-21C18-13 23-2 23 16Q0 7-23 16zM-23 22Q0 13 23 22Q0 13-23 22z',
  NOT: 'M-25 18L0-14 25 18zM0-15a3.5 3.5 0 1 0 0-7a3.5 3.5 0 1 0 0 7z',
};

const LABEL_BASELINES = { AND: 9, OR: 6, XOR: 4, NOT: 15 };

type GateProps = Point & { kind: keyof typeof GATE_PATHS; isOn: boolean };

export function GateDrawing({ kind, x, y, isOn }: GateProps) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d={GATE_PATHS[kind]}
        fill={isOn ? SIGNAL_COLORS.on : gradients.slate[0]}
        stroke={isOn ? SIGNAL_COLORS.on : darkColors.secondaryText}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Text
        y={LABEL_BASELINES[kind]}
        textAnchor="middle"
        fontFamily={fonts.codeBold}
        fontSize={kind === 'NOT' ? 12 : 14}
        fill={isOn ? darkColors.onPrimary : darkColors.text}
      >
        {kind}
      </Text>
    </G>
  );
}

/** A curve upwards from `start` to `end`. */
export function createWirePath(start: Point, end: Point): string {
  const middleY = (start.y + end.y) / 2;
  return `M${start.x} ${start.y}C${start.x} ${middleY} ${end.x} ${middleY} ${end.x} ${end.y}`;
}

/** Thick and solid when on, thin and dotted when off. */
export function WireDrawing({ path, isOn }: { path: string; isOn: boolean }) {
  return (
    <G fill="none" strokeLinecap="round">
      {isOn && <Path d={path} stroke={SIGNAL_COLORS.on} strokeWidth={10} opacity={0.18} />}
      {isOn && <Path d={path} stroke={SIGNAL_COLORS.on} strokeWidth={4} />}
      {!isOn && <Path d={path} stroke={SIGNAL_COLORS.off} strokeWidth={2} strokeDasharray="3 4" />}
    </G>
  );
}

/** A bulb centred on `x`, `y`, with rays when it is lit. */
export function LampDrawing({ x, y, isOn }: Point & { isOn: boolean }) {
  const color = isOn ? SIGNAL_COLORS.on : darkColors.secondaryText;
  return (
    <G transform={`translate(${x} ${y})`} strokeLinecap="round" strokeLinejoin="round">
      {isOn && <Circle cy={-3} r={27} fill={color} opacity={0.16} />}
      {isOn && (
        <Path d="M0-21v-5M13-16l4-4M-13-16l-4-4M18-3h5M-18-3h-5" stroke={color} strokeWidth={2.5} />
      )}
      <Path
        d="M-6 12c0-6-7-7-7-15a13 13 0 0 1 26 0c0 8-7 9-7 15z"
        fill={isOn ? color : gradients.slate[0]}
        stroke={color}
        strokeWidth={2}
      />
      <Rect x={-6} y={14} width={12} height={7} rx={2.5} fill={darkColors.secondaryText} />
    </G>
  );
}
