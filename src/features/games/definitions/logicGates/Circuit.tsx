import { Fragment } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import {
  createWirePath,
  GATE_HALF_HEIGHT,
  GateDrawing,
  LampDrawing,
  WireDrawing,
  type Point,
} from './drawings';
import { getSwitchName, type Level } from './rules';

const LAMP_Y = 30;
const TOP_LAYER_Y = 86;
/** How far a gate's two inputs lie from its centre. */
const INPUT_OFFSET = 11;
const LAYER_PITCH = { min: 72, max: 120 };

function describeCircuit(level: Level, signals: boolean[][]): string {
  const getName = (layerIndex: number, index: number) =>
    layerIndex === 0 ? `switch ${getSwitchName(index)}` : `gate ${layerIndex}.${index + 1}`;
  const gates = level.layers.flatMap((layer, layerIndex) =>
    layer.map(([kind, ...inputs], index) => {
      const inputNames = inputs.map(input => getName(layerIndex, Number(input))).join(' and ');
      const signal = signals[layerIndex + 1][index] ? 'on' : 'off';
      return `${getName(layerIndex + 1, index)}, ${kind} of ${inputNames}, is ${signal}.`;
    })
  );
  return `Circuit: ${gates.join(' ')} The gates of row ${level.layers.length} light the lamps.`;
}

type Props = { level: Level; signals: boolean[][]; width: number; availableHeight: number };

/** Signals flow upwards, from the switches below the drawing to the lamps at its top. */
export function Circuit({ level, signals, width, availableHeight }: Props) {
  const layerCount = level.layers.length;
  const idealPitch = (availableHeight - TOP_LAYER_Y + GATE_HALF_HEIGHT) / layerCount;
  const pitch = Math.min(LAYER_PITCH.max, Math.max(LAYER_PITCH.min, idealPitch));

  /** Layer 0 is the switches. */
  const getCentre = (layerIndex: number, index: number): Point => ({
    x: (width * (index + 0.5)) / signals[layerIndex].length,
    y: TOP_LAYER_Y + (layerCount - layerIndex) * pitch,
  });

  const gates = level.layers.flatMap((layer, inputLayerIndex) =>
    layer.map(([kind, firstInput, secondInput], index) => {
      const centre = getCentre(inputLayerIndex + 1, index);
      const inputs =
        secondInput === undefined
          ? [{ inputIndex: firstInput, offset: 0 }]
          : [
              { inputIndex: firstInput, offset: -INPUT_OFFSET },
              { inputIndex: secondInput, offset: INPUT_OFFSET },
            ];
      const wires = inputs.map(({ inputIndex, offset }) => {
        const source = getCentre(inputLayerIndex, inputIndex);
        const start = { x: source.x, y: source.y - GATE_HALF_HEIGHT };
        const end = { x: centre.x + offset, y: centre.y + GATE_HALF_HEIGHT };
        // The wire continues behind a gate's symbol, or through the whole of a plain wire.
        const endY = kind === 'WIRE' ? centre.y - GATE_HALF_HEIGHT : centre.y + INPUT_OFFSET;
        return {
          path: `${createWirePath(start, end)}V${endY}`,
          isOn: signals[inputLayerIndex][inputIndex],
        };
      });
      return { kind, centre, wires, isOn: signals[inputLayerIndex + 1][index] };
    })
  );

  return (
    <View accessible role="img" aria-label={describeCircuit(level, signals)}>
      <Svg width={width} height={getCentre(0, 0).y - GATE_HALF_HEIGHT}>
        {signals[layerCount].map((isOn, index) => {
          const { x } = getCentre(layerCount, index);
          return (
            <Fragment key={index}>
              <WireDrawing
                path={`M${x} ${TOP_LAYER_Y - GATE_HALF_HEIGHT}V${LAMP_Y + GATE_HALF_HEIGHT}`}
                isOn={isOn}
              />
              <LampDrawing x={x} y={LAMP_Y} isOn={isOn} />
            </Fragment>
          );
        })}
        {gates
          .flatMap(gate => gate.wires)
          .map((wire, index) => (
            <WireDrawing key={index} {...wire} />
          ))}
        {gates.map(({ kind, centre, isOn }, index) =>
          kind === 'WIRE' ? null : <GateDrawing key={index} kind={kind} {...centre} isOn={isOn} />
        )}
      </Svg>
    </View>
  );
}
