import { useMemo } from 'react';

import { ValueCell } from '@/components/playback/ValueCell';
import { Row } from '@/components/ui';

import type { Frame } from '../defineAnimation';

const OUT_OF_SCOPE_TEXT = '–';
/** A cell's padding and border, in characters. */
const CELL_PADDING_LENGTH = 2;

/** For each variable of the run, the most characters that its name or value takes. */
function measureVariables(frames: readonly Frame[]): [name: string, length: number][] {
  const lengthByName = new Map<string, number>();
  for (const [name, value = ''] of frames.flatMap(frame => Object.entries(frame.variables ?? {}))) {
    lengthByName.set(name, Math.max(lengthByName.get(name) ?? name.length, String(value).length));
  }
  return [...lengthByName];
}

/** Every variable of the run keeps its position and width, so that the panel never shifts. */
export function VariablePanel({ frames, index }: { frames: readonly Frame[]; index: number }) {
  const variables = useMemo(() => measureVariables(frames), [frames]);
  return (
    <Row gap={6}>
      {variables.map(([name, length]) => {
        const value = frames[index].variables?.[name];
        const previousValue = frames[Math.max(0, index - 1)].variables?.[name];
        return (
          <ValueCell
            key={name}
            name={name}
            label={name}
            text={String(value ?? OUT_OF_SCOPE_TEXT)}
            isChanged={value !== undefined && value !== previousValue}
            style={{ flex: length + CELL_PADDING_LENGTH }}
          />
        );
      })}
    </Row>
  );
}
