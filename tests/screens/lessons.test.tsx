import { act } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getGradedAnswers } from '@/database/gradedAnswers';
import { getMistake, listMistakes } from '@/database/mistakes';

import { advanceTimers, launchApp, screen, tap } from '../support/app';
import {
  checkAnswer,
  chooseAnswer,
  firstLesson,
  firstQuizItems,
  takeQuiz,
} from '../support/lessons';

const LESSON_PATH = `/lessons/${firstLesson.id}`;
const QUIZ_PATH = `${LESSON_PATH}?start=quiz`;

const getOptionLabels = () =>
  screen
    .getAllByRole('radio')
    .map(option => option.props.accessibilityLabel ?? option.props['aria-label']);

async function swipeLeft() {
  await act(() => fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX: -120 }]));
  await advanceTimers();
}

describe('Lesson Player', () => {
  test('resumes at the last page after a relaunch', async () => {
    const app = await launchApp(LESSON_PATH);
    await tap('Next');
    await app.launch();
    await tap('Continue');
    expect(screen.getByText(firstLesson.pages[1].title)).toBeOnTheScreen();
  });

  test('turns the page on a swipe', async () => {
    await launchApp(LESSON_PATH);
    await swipeLeft();
    expect(screen.getByText(firstLesson.pages[1].title)).toBeOnTheScreen();
  });

  test('does not swipe past an unanswered question', async () => {
    await launchApp(QUIZ_PATH);
    await swipeLeft();
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  });

  test('locks a graded answer when the learner goes back to it', async () => {
    await launchApp(QUIZ_PATH);
    await checkAnswer(firstQuizItems[0], false);
    await tap('Continue');
    await tap('Previous page');
    screen.getAllByRole('radio').forEach(option => expect(option).toBeDisabled());
  });

  test('reshuffles the options on a retake', async () => {
    await launchApp(QUIZ_PATH);
    const firstLabels = getOptionLabels();
    await takeQuiz(firstLesson, 0);
    await tap('Retake the quiz');
    expect(getOptionLabels()).not.toEqual(firstLabels);
  });

  test('tells the learner when an answer cannot be saved', async () => {
    const app = await launchApp(QUIZ_PATH);
    await chooseAnswer(firstQuizItems[0], false);
    await app.sql.execute('PRAGMA query_only = ON');
    await tap('Check');
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
    expect((await getGradedAnswers(app.sql, firstLesson.id)).size).toBe(0);
  });
});

describe('a deep link', () => {
  test('to a locked lesson offers the quiz that comes first', async () => {
    const app = await launchApp('/lessons/output-numbers');
    await tap('I know this');
    expect(app.getPathname()).toBe(LESSON_PATH);
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  });

  test('to a premium lesson opens the Paywall', async () => {
    const app = await launchApp('/lessons/loops-for');
    expect(app.getPathname()).toBe('/paywall');
  });

  test.each(['/lessons/__proto__', '/retry?itemIds=loops-for.q1', '/no/such/page'])(
    'to %s shows the not-found screen',
    async path => {
      await launchApp(path);
      expect(screen.getByText('We couldn’t find that page')).toBeOnTheScreen();
    }
  );
});

describe('Mistake Book', () => {
  async function launchWithMistake() {
    const app = await launchApp(QUIZ_PATH);
    await checkAnswer(firstQuizItems[0], false);
    await app.launch('/mistakes');
    return app;
  }

  test('shows the empty state after the last mistake is deleted', async () => {
    await launchWithMistake();
    await tap('Delete');
    expect(screen.getByText('No mistakes yet — keep practising.')).toBeOnTheScreen();
  });

  test('restores a deleted mistake on Undo', async () => {
    const app = await launchWithMistake();
    const mistakesBefore = await listMistakes(app.sql);
    await tap('Delete');
    await tap('Undo');
    expect(await listMistakes(app.sql)).toEqual(mistakesBefore);
  });

  test('masters a mistake on Mark Mastered', async () => {
    const app = await launchWithMistake();
    await tap('Mark Mastered');
    expect((await getMistake(app.sql, firstQuizItems[0].id)).state).toBe('mastered');
  });
});
