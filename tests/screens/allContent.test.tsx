import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  getItem,
  getLesson,
  getLessonSummaries,
  getNote,
  getNoteSummaries,
  getPapers,
} from '@/catalog';
import { GradedQuestion } from '@/components/items/GradedQuestion';
import { ProgramStatement } from '@/components/items/ProgramStatement';
import { Markdown } from '@/components/markdown/Markdown';

function ItemView({ item }) {
  if (item.type !== 'program') {
    const graded = { answer: item.answer, isCorrect: true };
    return (
      <GradedQuestion item={item} tag="Quiz" pendingAnswer="" onChange={() => {}} graded={graded} />
    );
  }
  return (
    <>
      <ProgramStatement item={item} />
      <Markdown>{[...item.hints, item.explanation].join('\n\n')}</Markdown>
    </>
  );
}

const lessons = [...getLessonSummaries('basics'), ...getLessonSummaries('algorithms')].map(
  ({ id }) => {
    const { pages, quizItemIds } = getLesson(id);
    const itemIds = [...pages.flatMap(page => page.itemId ?? []), ...quizItemIds];
    return { id, bodies: pages.map(page => page.body), itemIds };
  }
);
const notes = getNoteSummaries().map(note => ({ ...note, bodies: [getNote(note.id).body] }));
const papers = getPapers().map(paper => ({ ...paper, bodies: [] }));

// A missing image throws, and Markdown syntax without a rule logs a warning.
test.each([...lessons, ...notes, ...papers])(
  '$id renders without a problem',
  async ({ bodies, itemIds }) => {
    const problems = [];
    for (const method of ['error', 'warn']) {
      jest.spyOn(console, method).mockImplementation(message => problems.push(message));
    }

    const view = await render(
      <GestureHandlerRootView>
        <Markdown>{bodies.join('\n\n')}</Markdown>
        {itemIds.map(itemId => (
          <ItemView key={itemId} item={getItem(itemId)} />
        ))}
      </GestureHandlerRootView>
    );

    expect(problems).toEqual([]);
    expect(view.queryAllByText(/```|\]\(term:/)).toHaveLength(0);
  }
);
