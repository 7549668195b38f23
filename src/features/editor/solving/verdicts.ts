import type { Verdict } from '@/domain/judging';

export const VERDICT_LABELS: Record<Verdict, string> = {
  passed: 'Passed',
  wrongOutput: 'Wrong output',
  compile: 'Didn’t compile',
  unsupported: 'Not supported',
  runtime: 'Crashed',
  timeLimit: 'Too slow',
  memoryLimit: 'Out of memory',
  cancelled: 'Stopped',
  internal: 'Couldn’t run',
};
