import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ValueCell } from '@/components/playback/ValueCell';
import { Row } from '@/components/ui';

import type { Frame } from '../defineAnimation';

const OUT_OF_SCOPE_TEXT = '–';

/** Every variable of the run keeps its position, so that the panel never shifts. */
export function VariablePanel({ frames, index }: { frames: readonly Frame[]; index: number }) {
  const names = useMemo(
    () => [...new Set(frames.flatMap(frame => Object.keys(frame.variables ?? {})))],
    [frames]
  );
  return (
    <Row gap={6}>
      {names.map(name => {
        const value = frames[index].variables?.[name];
        const previousValue = frames[Math.max(0, index - 1)].variables?.[name];
        return (
          <ValueCell
            key={name}
            name={name}
            text={String(value ?? OUT_OF_SCOPE_TEXT)}
            isChanged={value !== undefined && value !== previousValue}
            isNameShown
            style={styles.cell}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
