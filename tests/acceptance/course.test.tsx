import { getLessonSummaries, getUnits } from '@/catalog';
import { getMistake } from '@/database/mistakes';

import { launchApp, screen, tap } from '../support/app';
import { checkAnswer, firstLesson, firstQuizItems, takeQuiz } from '../support/lessons';

const lessons = getLessonSummaries('basics');

function getLessonTitles(state) {
  return screen
    .queryAllByLabelText(new RegExp(`, ${state}, `))
    .map(row => (row.props['aria-label'] ?? row.props.accessibilityLabel).split(`, ${state}, `)[0]);
}

test('check 1: a fresh install has only lesson 1 available', async () => {
  await launchApp();
  await tap(/^Course, /);
  for (const unit of getUnits('basics').slice(1)) await tap(new RegExp(`^Unit ${unit.order}: `));

  expect(getLessonTitles('available')).toEqual([lessons[0].title]);
  expect(getLessonTitles('locked')).toEqual(lessons.slice(1).map(lesson => lesson.title));
});

test('check 2: scoring 4 of 5 completes lesson 1 and makes lesson 2 available', async () => {
  const app = await launchApp();
  await tap('Start lesson');
  await tap(/^I know this/);
  await takeQuiz(firstLesson, 4);
  expect(screen.getByText('4 of 5 right')).toBeOnTheScreen();

  await app.launch('/course');

  expect(getLessonTitles('completed')).toEqual([lessons[0].title]);
  expect(getLessonTitles('available')).toEqual([lessons[1].title]);
});

test('check 3: a wrong quiz answer enters the Mistake Book with source quiz and count 1', async () => {
  const app = await launchApp(`/lessons/${firstLesson.id}?start=quiz`);
  await checkAnswer(firstQuizItems[0], false);

  expect(await getMistake(app.sql, firstQuizItems[0].id)).toMatchObject({
    source: 'quiz',
    wrongCount: 1,
  });
  await app.launch('/mistakes');
  expect(screen.getByText(/^Quiz · /)).toBeOnTheScreen();
  expect(screen.getByText('Wrong once')).toBeOnTheScreen();
});

test('check 4: two correct retries in a row master a mistake', async () => {
  const [item] = firstQuizItems;
  const app = await launchApp(`/lessons/${firstLesson.id}?start=quiz`);
  await checkAnswer(item, false);

  await app.launch('/mistakes');
  await tap('Retry');
  await checkAnswer(item, true);
  expect(await getMistake(app.sql, item.id)).toMatchObject({ state: 'active' });

  await app.launch('/mistakes');
  await tap('Retry');
  await checkAnswer(item, true);
  await tap('Done');

  expect(await getMistake(app.sql, item.id)).toMatchObject({ state: 'mastered' });
  expect(screen.getByText('Mastered (1)')).toBeOnTheScreen();
});
