import type { ProgramItem } from '@/catalog/types';
import { ProgramHints } from '@/components/items/ProgramHints';
import { ProgramStatement } from '@/components/items/ProgramStatement';
import { Badge, Row } from '@/components/ui';

export function ProgramStep({ item, isSolved }: { item: ProgramItem; isSolved: boolean }) {
  return (
    <>
      <Row isWrapping>
        <Badge label="Write it yourself" />
        {isSolved && <Badge label="Solved" tone="correct" icon="check" />}
      </Row>
      <ProgramStatement item={item} />
      <ProgramHints item={item} isSolved={isSolved} />
    </>
  );
}
