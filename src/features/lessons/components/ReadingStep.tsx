import { WorkedExample } from '@/components/code/WorkedExample';
import { Markdown } from '@/components/markdown/Markdown';
import { Badge, Row, ScreenTitle } from '@/components/ui';

import type { ReadingPage } from '../lessonSteps';

const TAGS = { explain: 'Learn', example: 'Example', summary: 'Summary' };

export function ReadingStep({ lessonId, page }: { lessonId: string; page: ReadingPage }) {
  return (
    <>
      <Row>
        <Badge label={TAGS[page.kind]} />
      </Row>
      <ScreenTitle>{page.title}</ScreenTitle>
      <Markdown>{page.body}</Markdown>
      {page.kind === 'example' && (
        <WorkedExample id={`${lessonId}:${page.id}`} title={page.title} example={page} />
      )}
    </>
  );
}
