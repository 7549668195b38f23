import { CodeWindow } from '@/components/code/CodeWindow';
import { SectionTitle } from '@/components/ui';

/** The learner's program. Renders nothing when `code` is empty. */
export function ProgramAnswer({ code }: { code: string }) {
  if (code === '') return null;
  return (
    <>
      <SectionTitle>Your program</SectionTitle>
      <CodeWindow code={code} />
    </>
  );
}
