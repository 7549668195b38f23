import type { StarRule } from '../../stars';

const OPERATIONS = {
  AND: (first: boolean, second: boolean) => first && second,
  OR: (first: boolean, second: boolean) => first || second,
  XOR: (first: boolean, second: boolean) => first !== second,
  NOT: (first: boolean) => !first,
  WIRE: (first: boolean) => first,
};

export type GateKind = keyof typeof OPERATIONS;

/** The kind, and the indexes of its inputs in the layer before. */
type Gate = [kind: GateKind, firstInput: number, secondInput?: number];

export type Level = {
  /** From the switches, which all start off, to the lamps: one for each gate of the last layer. */
  layers: Gate[][];
  /** The setting with the fewest switches on that lights every lamp, as `0`s and `1`s. */
  solution: string;
};

export type State = { switches: boolean[]; flipCount: number };

export function createState(level: Level): State {
  return { switches: [...level.solution].map(() => false), flipCount: 0 };
}

/** The signals of the switches, followed by the outputs of each layer. */
export function computeSignals(level: Level, switches: boolean[]): boolean[][] {
  const signals = [switches];
  for (const layer of level.layers) {
    const inputs = signals[signals.length - 1];
    signals.push(
      layer.map(([kind, first, second = first]) => OPERATIONS[kind](inputs[first], inputs[second]))
    );
  }
  return signals;
}

export function isWon(level: Level, { switches }: State): boolean {
  return computeSignals(level, switches)[level.layers.length].every(Boolean);
}

export function flipSwitch(state: State, switchIndex: number): State {
  return {
    switches: state.switches.map((isOn, index) => (index === switchIndex ? !isOn : isOn)),
    flipCount: state.flipCount + 1,
  };
}

/** The index of a switch that differs from the solution. */
export function findHintSwitch(level: Level, { switches }: State): number {
  return switches.findIndex((isOn, index) => isOn !== (level.solution[index] === '1'));
}

export function getSwitchName(switchIndex: number): string {
  return 'ABCDEF'[switchIndex];
}

export function getStarRule(level: Level): StarRule {
  const flipCount = [...level.solution].filter(digit => digit === '1').length;
  return {
    costName: { singular: 'flip', plural: 'flips' },
    threeStarLimit: flipCount,
    twoStarLimit: flipCount + 4,
  };
}
