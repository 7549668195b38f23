import type { ProgramItem } from '@/catalog/types';
import { CodeWindow } from '@/components/code/CodeWindow';
import { ListingActions } from '@/components/code/ListingActions';
import { SectionTitle } from '@/components/ui';

export function ReferenceProgram({ item }: { item: ProgramItem }) {
  const listing = {
    key: `reference:${item.id}`,
    title: item.title,
    code: item.referenceCode,
    stdin: item.tests[0].input,
  };
  return (
    <>
      <SectionTitle>Reference program</SectionTitle>
      <CodeWindow code={item.referenceCode} />
      <ListingActions listing={listing} />
    </>
  );
}
