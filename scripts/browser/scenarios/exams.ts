import type { Item } from '@/catalog/types';

import { chooseAnswer, readCatalogFile } from '../lessonActions';
import type { AppDriver, Scenario } from '../scenario';

const MINUTE_MS = 60_000;

function readItems(relativePath: string): Item[] {
  return readCatalogFile<{ items: Item[] }>(relativePath).items;
}

async function openQuestion(app: AppDriver, index: number): Promise<void> {
  await app.tap('Answer sheet');
  await app.tap(new RegExp(`^Question ${index + 1}, `));
}

async function scrollToText(app: AppDriver, text: string | RegExp): Promise<void> {
  const element = app.page.getByText(text).filter({ visible: true }).last();
  await element.evaluate(node => node.scrollIntoView({ block: 'center' }));
}

async function swipeLeft({ page }: AppDriver): Promise<void> {
  // Starts in the page's margin, where no text can be selected and no listing scrolls.
  await page.mouse.move(382, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 8 });
  await page.mouse.up();
}

async function advanceClock(app: AppDriver, minutes: number): Promise<void> {
  await app.page.evaluate(
    durationMs => globalThis.previewServices.clock.advanceTime(durationMs),
    minutes * MINUTE_MS
  );
}

/** The flag shows only once it is stored, and writes run in order, so none is still pending. */
async function flagAndRelaunch(app: AppDriver): Promise<void> {
  await app.tap('Flag this question');
  await app.waitForLabel('Remove the flag');
  await app.launch('/');
  await app.waitForLabel('Remove the flag');
}

async function studyNote(app: AppDriver): Promise<void> {
  await app.tap('Level 4');
  await app.tap(/^Pointers.*questions answered, to do$/);
  await app.capture('note', 'reading');
  for (const [index, item] of readItems('notes/pointers').entries()) {
    const openOption = app.page.getByRole('radio', { disabled: false }).first();
    await (item.type === 'blank' ? chooseAnswer(app, item, true) : openOption.click());
    await app.tap(`Check question ${index + 1}`);
    await app.waitForLabel(`${index + 1} of 3 questions answered`);
  }
  await scrollToText(app, 'Ticked off your checklist');
  await app.capture('note', 'done');
  await app.tap('Done');
  await app.waitForLabel(/^Pointers.*, done$/);
}

export const scenarios: Scenario[] = [
  {
    name: 'exams-hub',
    path: '/gesp',
    setup: { hasSampleProfile: true },
    isMain: true,
    async run(app) {
      await app.waitForText('Earlier attempts');
      await app.capture('gesp', 'papers');
      await app.tap('Level 1');
      await scrollToText(app, 'Repeat mock');
      await app.capture('gesp', 'attempts');
      await app.tap(/^Sample paper A, Sample/);
      await app.capture('paper', 'details');
      await app.tap('Mock Exam: Sample paper A');
      await app.capture('paper', 'start-mock');
      await app.tap('Start the exam');
      await chooseAnswer(app, readItems('papers/level-1-a')[0], false);
      await app.tap('Flag this question');
      await app.capture('paper-player', 'mock');
      await app.tap('Answer sheet');
      await app.capture('paper-player', 'answer-sheet');
      await app.tap('Close Answer sheet');
      await app.tap('Close');
      await app.capture('paper-player', 'leave');
      await app.tap('Leave for now');
      await app.tap('Back');
      await advanceClock(app, 116);
      await scrollToText(app, 'Mock exam in progress');
      await app.capture('gesp', 'running-mock');
      await advanceClock(app, 5);
      await app.waitForText('Time ran out');
      await app.capture('result', 'timed-out');
    },
  },
  {
    name: 'exams-study',
    path: '/gesp',
    setup: { hasSampleProfile: true },
    async run(app) {
      await app.tap('Level 1');
      await app.tap('Study checklist');
      await app.capture('gesp', 'checklist');
      await studyNote(app);

      const items = readItems('papers/level-2-a');
      const imageIndex = items.findIndex(item => item.images.length > 0);
      await app.tap('Level 2');
      await app.tap('Papers');
      await app.tap('Practice: Sample paper A');
      await openQuestion(app, imageIndex);
      await chooseAnswer(app, items[imageIndex], false);
      await app.capture('paper-player', 'practice');
      await app.tap('Check');
      await app.capture('paper-player', 'checked');
      await openQuestion(app, 25);
      await app.capture('paper-player', 'program');
      await app.tap('Reveal');
      await app.tap('Reveal the solution');
      await scrollToText(app, 'Reference program');
      await app.capture('paper-player', 'revealed');
      await swipeLeft(app);
      await app.waitForText('Question 27 of 27');
      await app.tap('Answer sheet');
      await app.tap('Abandon this attempt');
      await app.capture('paper-player', 'abandon');
      await app.tap('Abandon');
      await app.waitForText('Attempt abandoned');
      await app.capture('result', 'abandoned');
    },
  },
  {
    name: 'exams-journey-level-4-mock',
    path: '/gesp',
    async run(app) {
      const wrongIndexes = [3, 10, 18];
      await app.tap('Level 4');
      await app.tap('Mock Exam: Sample paper A');
      await app.tap('Start the exam');

      const items = readItems('papers/level-4-a');
      for (const [index, item] of items.entries()) {
        if (index === 13) await flagAndRelaunch(app);
        await app.waitForText(`Question ${index + 1} of 27`);
        if (item.type === 'program') {
          await app.tap(/^Write your program/);
          await app.fill('Code', item.referenceCode);
          await app.tap('Back');
          await app.waitForLabel(/^Open your program/);
        } else {
          await chooseAnswer(app, item, !wrongIndexes.includes(index));
        }
        await app.tap(index === items.length - 1 ? 'Submit' : 'Next');
      }
      await app.waitForText('No questions are left unanswered.');
      await app.capture('paper-player', 'submit');
      await app.tap('Submit now');

      await app.waitForLabel('Score 94 out of 100');
      await app.capture('result', 'passed');
      await scrollToText(app, '3 to review');
      await app.capture('result', 'to-review');
      await app.tap('Review mistakes');
      await app.capture('review', 'wrong');
      for (const index of wrongIndexes) {
        await app.waitForText(`Review question ${index + 1}`);
        await app.tap(/^(Next|Done)$/);
      }
      await app.tap('Review all questions');
      await openQuestion(app, 26);
      await app.waitForText(/^(\d+) of \1 tests passed$/);
      await app.capture('review', 'program');
    },
  },
];
