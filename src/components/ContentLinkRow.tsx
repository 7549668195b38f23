import { useRouter } from 'expo-router';

import { getLessonSummary, getNoteSummaries } from '@/catalog';
import type { ContentReference } from '@/catalog/types';

import { Icon, ListRow } from './ui';

function describeContent({ kind, id }: ContentReference) {
  if (kind === 'lesson') {
    return { title: getLessonSummary(id)?.title, noun: 'Lesson', href: `/lessons/${id}` };
  }
  const title = getNoteSummaries().find(note => note.id === id)?.title;
  return { title, noun: 'Revision note', href: `/notes/${id}` };
}

type Props = {
  reference: ContentReference;
  /** With a `title`, the lesson's or note's own title becomes the subtitle. */
  title?: string;
};

/** A row that opens a lesson or a revision note. */
export function ContentLinkRow({ reference, title }: Props) {
  const router = useRouter();
  const content = describeContent(reference);
  if (content.title === undefined) return null;
  return (
    <ListRow
      variant="filled"
      leading={<Icon name="book-open" color="link" />}
      title={title ?? content.title}
      subtitle={title ? `${content.noun}: ${content.title}` : content.noun}
      onPress={() => router.navigate(content.href)}
    />
  );
}
