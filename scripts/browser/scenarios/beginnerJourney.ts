import type { Item, ProgramItem } from '@/catalog/types';

import { chooseAnswer, getQuizItems, readLesson, takeQuiz } from '../lessonActions';
import type { AppDriver, Scenario } from '../scenario';

/** The first two units. The learner reads the first lesson of each, and knows the others. */
const UNITS = [
  ['output-first-program', 'output-new-lines', 'output-numbers', 'output-comments-errors'],
  ['input-read-number', 'input-several-values', 'input-words', 'input-decimals'],
];

async function editExample(app: AppDriver, code: string): Promise<void> {
  await app.tap('Try it');
  await app.fill('Code', code.replace('Hello', 'Hello, Loopling'));
  await app.tap('Run');
  await app.waitForText('Finished');
  await app.waitForText(/^Hello, Loopling$/);
  await app.capture('try', 'output');
  await app.tap('Back');
}

async function solveProgram(app: AppDriver, item: ProgramItem): Promise<void> {
  await app.tap('Write it');
  await app.fill('Code', item.referenceCode);
  await app.tap('Hide keyboard');
  await app.tap('Submit');
  await app.tap('Done');
  await app.waitForText('Solved');

  await app.tap('Show the reference program');
  await app.tap('Step through');
  await app.tap('Step forward');
  await app.waitForText(/^2\/\d+$/);
  await app.tap('Close');
}

async function readPages(app: AppDriver, lessonId: string): Promise<void> {
  const { pages, items } = readLesson(lessonId);
  for (const page of pages) {
    const item = items.find(candidate => 'itemId' in page && page.itemId === candidate.id);
    if (page === pages[1] && page.kind === 'example' && lessonId === UNITS[0][0]) {
      await editExample(app, page.code);
    } else if (item?.type === 'program') {
      await solveProgram(app, item);
    } else if (item) {
      await chooseAnswer(app, item, true);
      await app.tap('Check');
    }
    await app.tap(/^(Next|Continue|Start the quiz)$/);
  }
}

/** A retry shuffles the options, so the key is found by its text. */
async function retryCorrectly(app: AppDriver, item: Item): Promise<void> {
  if (item.type === 'choice') {
    const keyText = item.options['ABCD'.indexOf(item.answer)].replace(/`|\*\*/g, '').trim();
    const pattern = keyText.replace(/[^\w\s]/g, '\\$&').replace(/\s+/g, '\\s+');
    await app.tap(new RegExp(`^[A-D]: ${pattern}$`));
  } else {
    await chooseAnswer(app, item, true);
  }
  await app.tap('Check');
  await app.waitForText('That’s right');
  await app.tap(/^(Next|Done)$/);
}

export const scenarios: Scenario[] = [
  {
    name: 'journey-beginner',
    path: '/',
    async run(app) {
      for (const [readLessonId, ...knownLessonIds] of UNITS) {
        await app.tap('Start lesson');
        await readPages(app, readLessonId);
        await takeQuiz(app, readLessonId, 1);
        await app.tap('Next lesson');
        await app.tap(/^I know this/);
        for (const lessonId of knownLessonIds) {
          if (lessonId !== knownLessonIds[0]) await app.tap('Next quiz');
          await takeQuiz(app, lessonId, 0);
        }
        await app.waitForText('Perfect score!');
        await app.tap('Close');
      }

      await app.launch('/');
      await app.waitForLabel('8 lessons completed');
      await app.tap('Mistake Book, 2 to review');
      for (let roundIndex = 0; roundIndex < 2; roundIndex++) {
        await app.tap('Review 2');
        for (const [lessonId] of UNITS) await retryCorrectly(app, getQuizItems(lessonId)[0]);
      }
      await app.waitForText('All clear!');
      await app.capture('mistakes', 'all-clear');
      await app.tap('Home');
      await app.waitForLabel('Mistake Book, All clear');
      await app.waitForLabel(/^Streak: [12] day/);
    },
  },
];
