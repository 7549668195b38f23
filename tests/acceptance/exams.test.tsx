import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { getItem, getNoteSummaries } from '@/catalog';
import { saveAttemptProgram } from '@/database/attempts';
import { listMistakes, recordAnswer } from '@/database/mistakes';

import { advanceTimers, fill, installApp, launchApp, screen, tap } from '../support/app';
import {
  ATTEMPT_ID,
  createAttempt,
  createReferenceRunner,
  getWrongAnswer,
  MINUTE_MS,
  paper,
  programs,
  questions,
} from '../support/exams';
import { checkAnswer, chooseAnswer } from '../support/lessons';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

// No real paper ships, so one sample paper stands in for a licensed one.
jest.mock('@/catalog/generated', () => {
  const catalog = jest.requireActual('@/catalog/generated');
  const realFields = { kind: 'real', year: 2025, season: 'March', title: 'Past paper' };
  const papers = catalog.index.papers.map(entry =>
    entry.id === 'level-3-a' ? { ...entry, ...realFields } : entry
  );
  return { ...catalog, index: { ...catalog.index, papers } };
});

async function startMock(title = 'Sample paper A') {
  await tap(`Mock Exam: ${title}`);
  await tap('Start the exam');
}

async function advanceClock(app, minutes) {
  app.services.clock.advanceTime(minutes * MINUTE_MS);
  await advanceTimers();
  await advanceTimers();
}

async function openQuestion(number) {
  await tap('Answer sheet');
  await tap(new RegExp(`^Question ${number}, `));
}

async function submitPaper() {
  await tap('Answer sheet');
  await tap('Submit the paper');
  await tap('Submit now');
}

/** An app that has not been launched, with a stored attempt that began `minutesAgo`. */
async function installWithAttempt(mode, minutesAgo = 0) {
  const app = await installApp();
  app.services.codeRunner = createReferenceRunner();
  const startedAt = app.services.clock.getTime() - minutesAgo * MINUTE_MS;
  return { app, attempt: await createAttempt(app.sql, mode, startedAt) };
}

test('check 9: a Level 1 mock submits itself at zero and shows the score', async () => {
  const app = await launchApp('/gesp');
  await startMock();
  await chooseAnswer(questions[0], true);

  await advanceClock(app, 119);
  expect(screen.getByText('Question 1 of 27')).toBeOnTheScreen();
  await advanceClock(app, 1);

  expect(await screen.findByLabelText('Score 2 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('1 of 15')).toBeOnTheScreen();
});

test('check 10: a mock resumes after a relaunch with the correct remaining time', async () => {
  const app = await launchApp('/gesp');
  await startMock();
  await tap('Next');
  await chooseAnswer(questions[1], true);

  app.services.clock.advanceTime(30 * MINUTE_MS);
  await app.launch();

  expect(await screen.findByText('Question 2 of 27')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Time left 1:29:5\d$/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { checked: true })).toBeOnTheScreen();
});

describe('a mock', () => {
  test('that ran out while the app was closed opens its Result at launch', async () => {
    const { app, attempt } = await installWithAttempt('mock', 500);
    await attempt.saveDraft(programs[0], programs[0].referenceCode);
    await app.launch();
    expect(await screen.findByLabelText('Score 25 out of 100')).toBeOnTheScreen();
    expect(screen.getByText('2 h')).toBeOnTheScreen();
  });

  test('asks before the system Back leaves it', async () => {
    await launchApp('/gesp');
    await startMock();
    await act(() => router.back());
    await advanceTimers();
    expect(screen.getByText('Leave the exam?')).toBeOnTheScreen();
  });

  test('that runs out on another screen opens its Result', async () => {
    const app = await launchApp('/gesp');
    await startMock();
    await tap('Close');
    await tap('Leave for now');
    await tap('Home');
    await advanceClock(app, 120);
    expect(await screen.findByLabelText('Score 0 out of 100')).toBeOnTheScreen();
  });

  test('that runs out in the Editor grades the code just typed', async () => {
    const { app } = await installWithAttempt('mock');
    await app.launch();
    await openQuestion(26);
    await tap(/^Write your program/);
    await fill('Code', programs[0].referenceCode);
    await advanceClock(app, 120);
    expect(await screen.findByLabelText('Score 25 out of 100')).toBeOnTheScreen();
    expect(app.getPathname()).toBe(`/attempts/${ATTEMPT_ID}`);
  });

  test('is submitted once when the app is killed while grading', async () => {
    const { app, attempt } = await installWithAttempt('mock');
    await attempt.saveAnswer(questions[0], getWrongAnswer(questions[0]));
    await attempt.saveDraft(programs[0], programs[0].referenceCode);
    app.services.codeRunner.run.mockReturnValueOnce(new Promise(() => {}));
    await app.launch();
    await submitPaper();
    expect(screen.getByText('Marking your paper…')).toBeOnTheScreen();

    await app.launch();
    expect(await screen.findByLabelText('Score 25 out of 100')).toBeOnTheScreen();
    expect(await listMistakes(app.sql)).toMatchObject([{ wrongCount: 1 }]);
  });

  test('offers Retry when grading fails', async () => {
    const { app, attempt } = await installWithAttempt('mock', 500);
    await attempt.saveDraft(programs[0], programs[0].referenceCode);
    app.services.codeRunner.run.mockRejectedValueOnce(new Error('runtime lost'));
    await app.launch();
    await tap('Retry');
    expect(await screen.findByLabelText('Score 25 out of 100')).toBeOnTheScreen();
  });

  test('warns when five minutes are left', async () => {
    const { app } = await installWithAttempt('mock');
    await app.launch();
    await advanceClock(app, 115);
    expect(screen.getByText('5 minutes left in your mock exam.')).toBeOnTheScreen();
  });

  test('keeps its remaining time when the clock is set back', async () => {
    const { app } = await installWithAttempt('mock', 100);
    await app.launch();
    app.services.clock.advanceTime(-1000 * MINUTE_MS);
    await app.launch();
    expect(await screen.findByLabelText(/^Time left 19:5\d$/)).toBeOnTheScreen();
  });

  test('keeps the screen awake until it is abandoned', async () => {
    const { app } = await installWithAttempt('mock');
    jest.mocked(activateKeepAwakeAsync).mockClear();
    jest.mocked(deactivateKeepAwake).mockClear();
    await app.launch();
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    await tap('Close');
    await tap('Abandon this attempt');
    await tap('Abandon');
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('offers no way to check, reveal or run a question', async () => {
    const { app } = await installWithAttempt('mock');
    const index = questions.findIndex(item => item.runnableCode);
    await app.launch();
    await openQuestion(index + 1);
    await chooseAnswer(questions[index], false);
    expect(screen.queryByLabelText(/^(Check|Reveal|Copy|Try it|Step through)$/)).toBeNull();
    expect(screen.queryByLabelText(/the right answer$/)).toBeNull();
  });

  test('hides the review of an earlier attempt at its paper', async () => {
    const { app } = await installWithAttempt('practice');
    await app.launch(`/attempts/${ATTEMPT_ID}`);
    await submitPaper();
    await tap('Close');
    await tap('GESP');
    await startMock();
    await tap('Close');
    await tap('Leave for now');
    await tap(/^Practice, Sample paper A/);
    await tap('Review mistakes');
    expect(screen.getByText('Answers are hidden for now')).toBeOnTheScreen();
  });

  test('counts the unanswered questions before it is submitted', async () => {
    const { app, attempt } = await installWithAttempt('mock');
    await attempt.saveAnswer(questions[0], 'A');
    await attempt.saveDraft(programs[0], 'int main() {}');
    await app.launch();
    await openQuestion(27);
    await tap('Submit');
    expect(screen.getByText('25 questions are not answered.')).toBeOnTheScreen();
  });

  test('of a premium paper can be finished after the subscription lapses', async () => {
    const app = await launchApp('/gesp', { isSubscriber: true });
    await startMock('Sample paper B');
    await app.sql.run('DELETE FROM entitlement');
    await app.launch();
    await submitPaper();
    expect(await screen.findByText('Level 1 · Sample paper B')).toBeOnTheScreen();
    expect(screen.getByLabelText('Score 0 out of 100')).toBeOnTheScreen();
  });
});

describe('practice', () => {
  test('explains a checked wrong answer and adds it to the Mistake Book', async () => {
    const app = await launchApp('/gesp');
    await tap('Practice: Sample paper A');
    await checkAnswer(questions[0], false);
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
    expect(await listMistakes(app.sql)).toMatchObject([{ source: 'paper', sourceId: paper.id }]);
  });

  test('reveals the explanation and the reference program', async () => {
    await launchApp('/gesp');
    await tap('Practice: Sample paper A');
    await openQuestion(26);
    await tap('Reveal');
    await tap('Reveal the solution');
    const headings = screen.getAllByText(/^(Explanation|Reference program)$/);
    expect(headings.map(node => node.props.children)).toEqual(['Explanation', 'Reference program']);
  });

  test('resumes from the hub with its question and flag', async () => {
    const app = await launchApp('/gesp');
    await tap('Practice: Sample paper A');
    await openQuestion(7);
    await tap('Flag this question');
    await app.launch('/gesp');
    await tap('Resume practice: Sample paper A');
    expect(screen.getByText('Question 7 of 27')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove the flag')).toBeOnTheScreen();
  });
});

describe('a program in practice', () => {
  const [program] = programs;
  const testCount = program.tests.length;

  /** Opens question 26 of a new attempt, which the real interpreter judges. */
  async function openProgramQuestion() {
    const app = await launchApp('/gesp');
    await tap('Practice: Sample paper A');
    await openQuestion(26);
    return app;
  }

  async function submitProgram(code) {
    await tap(/^Write your program/);
    await fill('Code', code);
    await tap('Submit');
  }

  test('that passes every test shows as passed on its question', async () => {
    await openProgramQuestion();
    await submitProgram(program.referenceCode);
    await tap('Done');
    expect(screen.getByLabelText(/^Open your program/)).toHaveTextContent(
      new RegExp(`${testCount} of ${testCount} tests passed`)
    );
  });

  test('that passes every test earns its points', async () => {
    await openProgramQuestion();
    await submitProgram(program.referenceCode);
    await tap('Done');
    await submitPaper();
    expect(await screen.findByLabelText('Score 25 out of 100')).toBeOnTheScreen();
  });

  test('that fails shows its first failing test', async () => {
    await openProgramQuestion();
    await submitProgram('int main() {}');
    expect(screen.getByLabelText('Step through Test 1')).toBeOnTheScreen();
  });

  test('that fails enters the Mistake Book at once', async () => {
    const app = await openProgramQuestion();
    await submitProgram('int main() {}');
    expect(await listMistakes(app.sql)).toMatchObject([
      { itemId: program.id, source: 'paper', sourceId: paper.id, wrongCount: 1 },
    ]);
  });

  test('that is solved after Reveal earns no points', async () => {
    await openProgramQuestion();
    await tap('Reveal');
    await tap('Reveal the solution');
    await submitProgram(program.referenceCode);
    await tap('Done');
    await submitPaper();
    expect(await screen.findByLabelText('Score 0 out of 100')).toBeOnTheScreen();
  });
});

test('the Result estimates partial credit and links a failed program to its review', async () => {
  const { app } = await installWithAttempt('mock');
  const [{ id: itemId, tests }] = programs;
  const verdicts = tests.map((_, index) => (index < tests.length / 3 ? 'passed' : 'timeLimit'));
  const program = { attemptId: ATTEMPT_ID, itemId, code: 'int main() {}', verdicts };
  await saveAttemptProgram(app.sql, program, app.services.clock.getTime());
  await app.launch();
  await submitPaper();

  expect(await screen.findByText('About 8 in the real exam')).toBeOnTheScreen();
  await tap(/^Review question 26: /);
  expect(screen.getByText('Reference program')).toBeOnTheScreen();
});

test('a real paper shows its sitting in the hub, before and after a mock', async () => {
  await launchApp('/gesp');
  await tap('Level 3');
  expect(screen.getByText('Real · March 2025 · Not tried yet')).toBeOnTheScreen();
  await startMock('Past paper');
  await submitPaper();
  await tap('Close');
  expect(screen.getByText('Real · March 2025 · 1 attempt')).toBeOnTheScreen();
  expect(screen.getByText('First mock')).toBeOnTheScreen();
});

test('answering the questions of a note ticks it in the checklist', async () => {
  const note = getNoteSummaries()[0];
  await launchApp('/gesp');
  await tap('Study checklist');
  await tap(`${note.title}, 0 of 3 questions answered, to do`);
  // From the last question up: a graded option's label differs, so each tap finds its own card.
  for (const [index, itemId] of [...note.itemIds.entries()].reverse()) {
    await chooseAnswer(getItem(itemId), true);
    await tap(`Check question ${index + 1}`);
  }
  await tap('Done');
  expect(screen.getByLabelText(`${note.title}, 3 of 3 questions answered, done`)).toBeOnTheScreen();
});

test.each(['/papers/removed', '/notes/removed', '/attempts/removed', '/attempts/removed/review'])(
  '%s shows Not found',
  async path => {
    await launchApp(path);
    expect(await screen.findByText('We couldn’t find that page')).toBeOnTheScreen();
  }
);

test('a mock hides the retry of a mistake from its paper', async () => {
  const { app } = await installWithAttempt('mock');
  const answer = { itemId: questions[0].id, source: 'paper', sourceId: paper.id, answer: 'A' };
  await recordAnswer(app.sql, { ...answer, isCorrect: false }, app.services.clock.getTime());
  await app.launch();
  await tap('Close');
  await tap('Leave for now');
  await tap('Mistakes');
  await tap('Retry');
  expect(screen.getByText('Answers are hidden for now')).toBeOnTheScreen();
});
