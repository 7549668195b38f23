import { getRemainingSeconds, getSubmissionTime, isAttemptOpen } from './examTiming';

const MINUTE_MS = 60_000;
const START = 1_000 * MINUTE_MS;
const DEADLINE = START + 120 * MINUTE_MS;

const mock = {
  mode: 'mock',
  state: 'inProgress',
  startedAt: START,
  submittedAt: null,
  paper: { durationMin: 120 },
};

test.each([
  ['the whole duration at the start', START, 7200],
  ['the duration minus the time since startedAt', START + 30 * MINUTE_MS, 5400],
  ['1 in the last millisecond', DEADLINE - 1, 1],
  ['0 at the deadline', DEADLINE, 0],
  ['0 after the deadline', DEADLINE + MINUTE_MS, 0],
  ['no more than the duration before startedAt', START - 500 * MINUTE_MS, 7200],
])('getRemainingSeconds returns %s', (_title, now, expectedSeconds) => {
  expect(getRemainingSeconds(mock, now)).toBe(expectedSeconds);
});

test('getRemainingSeconds stops falling at submittedAt', () => {
  expect(getRemainingSeconds({ ...mock, submittedAt: DEADLINE - MINUTE_MS }, DEADLINE)).toBe(60);
});

test('a mock is open until its deadline', () => {
  expect(isAttemptOpen(mock, DEADLINE - 1)).toBe(true);
  expect(isAttemptOpen(mock, DEADLINE)).toBe(false);
});

test('practice has no deadline', () => {
  expect(isAttemptOpen({ ...mock, mode: 'practice' }, DEADLINE + MINUTE_MS)).toBe(true);
});

test('an attempt that awaits grading stays closed when the clock is set back', () => {
  expect(isAttemptOpen({ ...mock, submittedAt: DEADLINE }, START)).toBe(false);
});

test('getSubmissionTime keeps a mock between its start and its deadline', () => {
  expect(getSubmissionTime(mock, DEADLINE + MINUTE_MS)).toBe(DEADLINE);
  expect(getSubmissionTime(mock, START - MINUTE_MS)).toBe(START);
});
