import { chooseAnswer, getQuizItems, readLesson, takeQuiz } from '../lessonActions';
import type { Scenario } from '../scenario';

const FIRST_LESSON_ID = 'output-first-program';
const ALGORITHM_LESSON_ID = 'enumeration-basics';

function createResumeStatement(lessonId: string, lastPage: number): string {
  return `INSERT INTO lesson_progress (lesson_id, last_page, updated_at)
    VALUES ('${lessonId}', ${lastPage}, 0);`;
}

function findProgramPageIndex(lessonId: string): number {
  const { pages, items } = readLesson(lessonId);
  const program = items.find(item => item.type === 'program');
  return pages.findIndex(page => 'itemId' in page && page.itemId === program?.id);
}

export const scenarios: Scenario[] = [
  {
    name: 'lesson-pages',
    path: `/lessons/${FIRST_LESSON_ID}`,
    isMain: true,
    async run(app) {
      await app.capture('lesson', 'explain');
      await app.page.getByRole('link').first().click();
      await app.capture('lesson', 'key-term');
      await app.tap(/^Close /);
      await app.page.locator('[role=button]:has(img)').first().click();
      await app.capture('image-viewer', 'default');
      await app.tap('Close');
      while (!(await app.page.getByLabel('Try it').isVisible())) await app.tap('Next');
      await app.capture('lesson', 'example');

      await app.launch(`/lessons/${FIRST_LESSON_ID}?start=quiz`);
      await chooseAnswer(app, getQuizItems(FIRST_LESSON_ID)[0], false);
      await app.capture('lesson', 'quiz-selected');
      await app.tap('Check');
      await app.capture('lesson', 'quiz-wrong');
    },
  },
  {
    name: 'lesson-score',
    path: `/lessons/${FIRST_LESSON_ID}?start=quiz`,
    async run(app) {
      await takeQuiz(app, FIRST_LESSON_ID, 1);
      await app.waitForText('Lesson complete!');
      await app.capture('lesson', 'score-passed');
      await app.tap('Next quiz');
      await takeQuiz(app, 'output-new-lines', 4);
      await app.waitForText('Keep going');
      await app.capture('lesson', 'score-failed');
      await app.launch('/lessons/input-words');
      await app.capture('lesson', 'locked');
    },
  },
  {
    name: 'lesson-algorithm',
    path: `/lessons/${ALGORITHM_LESSON_ID}`,
    async run(app) {
      await app.capture('lesson', 'algorithm');
    },
  },
  {
    name: 'lesson-program',
    path: `/lessons/${ALGORITHM_LESSON_ID}`,
    setup: {
      statements: createResumeStatement(
        ALGORITHM_LESSON_ID,
        findProgramPageIndex(ALGORITHM_LESSON_ID)
      ),
    },
    async run(app) {
      await app.capture('lesson', 'program');
      await app.tap('Show hint 1');
      await app.tap('Show hint 2');
      await app.capture('lesson', 'program-hints');
    },
  },
];
