import { within } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { getItem, getLesson, getLessonSummaries, getPapers } from '@/catalog';
import { getAttempt, startAttempt } from '@/database/attempts';
import { getAttemptDraftKey, getDraft, SCRATCH_DRAFT_KEY } from '@/database/drafts';
import { getMistake, recordAnswer } from '@/database/mistakes';
import { listPrograms } from '@/database/savedPrograms';
import { getAttemptAnswer } from '@/domain/attempts';
import { MAIN_TEMPLATE } from '@/domain/programs';

import { advanceTimers, fill, installApp, launchApp, screen, tap } from '../support/app';
import { getEditorCode, placeCaret, typeInMain } from '../support/editor';

const getOutput = () => within(screen.getByLabelText('Program output'));

function createProgram(body) {
  return `#include <iostream>\nusing namespace std;\nint main() {\n${body}\n}\n`;
}

async function runBody(body) {
  await fill('Code', createProgram(body));
  await tap('Run');
}

async function saveAs(title) {
  await tap('Save to My Programs');
  await fill('Title', title);
  await tap('Save');
}

test('check 5: in airplane mode, Hello World shows "Hello" in the output pane', async () => {
  const app = await installApp();
  app.services.connectivity.setIsConnected(false);
  await app.launch();
  await tap('Editor');
  await typeInMain('cout << "Hello" << endl;');
  await tap('Run');

  expect(getOutput().getByText('Hello')).toBeOnTheScreen();
});

test('check 6: an infinite loop stops with a time-limit message', async () => {
  await launchApp('/editor');
  await typeInMain('while(true){}');
  await tap('Run');

  expect(getOutput().getByText(/^Line 5: .*time limit/i)).toBeOnTheScreen();
});

test('check 7: a missing semicolon on line 3 shows an error that names line 3', async () => {
  await launchApp('/editor');
  await fill('Code', '#include <iostream>\nint main() {\n  int a = 1\n  return a;\n}\n');
  await tap('Run');

  expect(getOutput().getByText(/^Line 3: .*;/)).toBeOnTheScreen();
});

test('check 12: saving "Sum", renaming it and deleting it leaves My Programs empty', async () => {
  const app = await launchApp('/editor');
  await saveAs('Sum');
  await tap('My Programs');
  await tap('Rename Sum');
  await fill('Title', 'Total');
  await tap('Rename');
  await tap('Delete Total');
  await tap('Delete');

  expect(screen.getByText('Saved programs appear here.')).toBeOnTheScreen();
  expect(await listPrograms(app.sql)).toEqual([]);
});

describe('the Editor', () => {
  test('a symbol key inserts at the caret', async () => {
    await launchApp('/editor');
    await fill('Code', 'a b');
    await placeCaret(1);
    await tap('Semicolon');

    expect(getEditorCode()).toBe('a; b');
  });

  test('the one-tap fix corrects pasted punctuation and runs again', async () => {
    await launchApp('/editor');
    await runBody('cout << “Hi”;');
    await tap('Fix it for me');

    expect(getOutput().getByText('Hi')).toBeOnTheScreen();
  });

  test('a paste past the limit is refused with the reason', async () => {
    await launchApp('/editor');
    await fill('Code', 'x'.repeat(20_001));

    expect(screen.getByText(/up to 20,000 characters/)).toBeOnTheScreen();
    expect(getEditorCode()).toBe(MAIN_TEMPLATE);
  });

  test('a read past the end of the input says so', async () => {
    await launchApp('/editor');
    await runBody('int a; cin >> a;');

    expect(screen.getByText('The input ran out')).toBeOnTheScreen();
  });

  test('more than 10,000 lines show "output truncated"', async () => {
    await launchApp('/editor');
    await runBody('for (int i = 0; i <= 10000; i++) cout << i << "\\n";');

    expect(screen.getByText('output truncated')).toBeOnTheScreen();
  });

  test('unsaved changes to a saved program survive a relaunch', async () => {
    const app = await launchApp('/editor');
    await saveAs('Sum');
    await fill('Code', '// edited');
    await app.launch('/editor');

    expect(screen.getByText('Sum')).toBeOnTheScreen();
    expect(getEditorCode()).toBe('// edited');
  });

  test('a draft that cannot be saved is reported, and stays in the editor', async () => {
    const app = await launchApp('/editor');
    await fill('Code', '// stored');
    await app.sql.execute('PRAGMA query_only = ON');
    await fill('Code', '// not stored');

    expect(screen.getByText(/saved/)).toBeOnTheScreen();
    expect(getEditorCode()).toBe('// not stored');
    expect((await getDraft(app.sql, SCRATCH_DRAFT_KEY)).code).toBe('// stored');
  });

  test('opening it writes no draft', async () => {
    const app = await launchApp('/editor');

    expect(await getDraft(app.sql, SCRATCH_DRAFT_KEY)).toBeUndefined();
  });

  test('"Try it" has its own draft, and Back returns to the same lesson page', async () => {
    const lesson = getLesson(getLessonSummaries('basics')[0].id);
    const pageIndex = lesson.pages.findIndex(page => page.kind === 'example');
    const app = await launchApp('/editor', {
      statements: `INSERT INTO lesson_progress (lesson_id, last_page, updated_at) VALUES ('${lesson.id}', ${pageIndex}, 0)`,
    });
    await fill('Code', '// scratch');
    await app.launch(`/lessons/${lesson.id}`);
    await tap('Try it');
    expect(getEditorCode()).toBe(lesson.pages[pageIndex].code);
    await fill('Code', '// example');
    await tap('Back');

    expect(screen.getByText(lesson.pages[pageIndex].title)).toBeOnTheScreen();
    expect((await getDraft(app.sql, SCRATCH_DRAFT_KEY)).code).toBe('// scratch');
  });

  test('Share hands the code to the system sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await launchApp('/editor');
    await saveAs('Sum');
    await tap('My Programs');
    await tap('Share Sum');

    expect(share.mock.calls[0][0]).toEqual({ title: 'Sum', message: MAIN_TEMPLATE });
  });
});

describe('solving', () => {
  const lesson = getLessonSummaries('basics').find(summary => summary.id === 'input-decimals');
  const item = getItem(lesson.programItemIds[0]);
  const wrongCode = createProgram('cout << 0;');
  const setup = {
    isSubscriber: true,
    statements: `INSERT INTO lesson_progress (lesson_id, updated_at) VALUES ('${lesson.id}', 0)`,
  };

  async function submitCode(code) {
    await tap('My code');
    await fill('Code', code);
    await tap('Submit');
  }

  async function launchRetry() {
    const app = await installApp(setup);
    const answer = {
      itemId: item.id,
      source: 'exercise',
      sourceId: lesson.id,
      answer: wrongCode,
      isCorrect: false,
    };
    await recordAnswer(app.sql, answer, 0);
    await app.launch(`/solve/${item.id}?retry=true`);
    return app;
  }

  async function launchMock() {
    const app = await installApp();
    const paper = getPapers().find(candidate => !candidate.premium);
    const itemId = paper.itemIds.find(id => getItem(id).type === 'program');
    await startAttempt(
      app.sql,
      { id: 'mock', paperId: paper.id, mode: 'mock' },
      app.services.clock.getTime()
    );
    await app.launch(`/solve/${itemId}?attemptId=mock`);
    return { app, paper, itemId };
  }

  test('Run samples names the first differing line and records nothing', async () => {
    const app = await launchApp(`/solve/${item.id}`, setup);
    await fill('Code', wrongCode);
    await tap('Run samples');

    expect(screen.getAllByText(/first difference is on line 1/)).toHaveLength(item.sampleCount);
    expect(await getMistake(app.sql, item.id)).toBeUndefined();
  });

  test('Submit gives each test a verdict and shows the first that failed', async () => {
    await launchApp(`/solve/${item.id}`, setup);
    await submitCode(wrongCode);

    const passedCount = item.tests.filter(test => test.expected === '0\n').length;
    expect(
      screen.getByText(`${passedCount} of ${item.tests.length} tests passed`)
    ).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Test \d+: Passed$/)).toHaveLength(passedCount);
    expect(screen.getByLabelText('Step through Test 1')).toBeOnTheScreen();
  });

  test('unchanged wrong code counts once, also after a relaunch', async () => {
    const app = await launchApp(`/solve/${item.id}`, setup);
    await submitCode(wrongCode);
    await app.launch(`/solve/${item.id}`);
    await tap('Submit');

    expect(await getMistake(app.sql, item.id)).toMatchObject({ source: 'exercise', wrongCount: 1 });
  });

  test('the reference program solves the item', async () => {
    const app = await launchApp(`/solve/${item.id}`, setup);
    await submitCode(item.referenceCode);

    expect(await app.sql.getAll('SELECT state FROM program_progress')).toEqual([
      { state: 'solved' },
    ]);
  });

  test('the exercise of a locked lesson stays locked', async () => {
    await launchApp(`/solve/${item.id}`, { isSubscriber: true });

    expect(screen.getByText('This lesson is still locked')).toBeOnTheScreen();
  });

  test('a retry without a mistake is not found', async () => {
    await launchApp(`/solve/${item.id}?retry=true`);

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });

  test('a correct retry counts once, and the next starts from the wrong answer again', async () => {
    const app = await launchRetry();
    await submitCode(item.referenceCode);
    expect(screen.queryByLabelText('Submit')).toBeNull();
    await app.launch(`/solve/${item.id}?retry=true`);

    expect((await getMistake(app.sql, item.id)).consecutiveCorrectCount).toBe(1);
    expect(getEditorCode()).toBe(wrongCode);
  });

  test('a mock stores the verdicts and shows no failing test', async () => {
    const { app, itemId } = await launchMock();
    await submitCode(wrongCode);

    expect(screen.getByText(/of \d+ tests passed/)).toBeOnTheScreen();
    expect(screen.queryByText(/Expected output/)).toBeNull();
    expect(getAttemptAnswer(await getAttempt(app.sql, 'mock'), itemId).verdicts).toContain(
      'wrongOutput'
    );
  });

  test('when a mock runs out, the editor closes with its draft stored', async () => {
    const { app, paper, itemId } = await launchMock();
    await fill('Code', wrongCode);
    app.services.clock.advanceTime(paper.durationMin * 60_000);
    await advanceTimers(1000);

    expect(app.getPathname()).toBe('/attempts/mock');
    expect((await getDraft(app.sql, getAttemptDraftKey('mock', itemId))).code).toBe(wrongCode);
  });
});
