import { minutesInDay, minutesInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Item, Paper } from '@/catalog/types';
import { ITEM_TYPE_TITLES } from '@/components/items/options';
import type { PaperRecord } from '@/database/attemptHistory';
import type { Outcome } from '@/domain/attemptScoring';
import { formatCount } from '@/domain/formatting';
import { countPassedTests, type Verdict } from '@/domain/judging';

export const OUTCOME_TITLES: Record<Outcome, string> = {
  unanswered: 'Not answered',
  answered: 'Answered',
  revealed: 'Revealed',
  correct: 'Right',
  wrong: 'Wrong',
};

/** `Level 2 · Sample paper A`. */
export function formatPaperName(paper: Paper): string {
  return `Level ${paper.level} · ${paper.title}`;
}

/** `Sample`, or `Real · March 2025`. */
function formatPaperKind(paper: Paper): string {
  return paper.kind === 'real' ? `Real · ${paper.season} ${paper.year}` : 'Sample';
}

export function formatPaperStatus(paper: Paper, record: PaperRecord | undefined): string {
  const kind = formatPaperKind(paper);
  if (!record) return `${kind} · Not tried yet`;
  if (record.attemptCount === 0) return `${kind} · In progress`;
  return `${kind} · ${formatCount(record.attemptCount, 'attempt')}`;
}

/** `Multiple choice · 2 points`. */
export function formatItemTag(item: Item): string {
  return `${ITEM_TYPE_TITLES[item.type]} · ${formatCount(item.points, 'point')}`;
}

export function formatPassedTests(verdicts: Verdict[]): string {
  return `${countPassedTests(verdicts)} of ${formatCount(verdicts.length, 'test')} passed`;
}

/** `Under 1 min`, `45 min`, `1 h 24 min`, `2 h`, `3 days`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / millisecondsInMinute);
  if (totalMinutes < 1) return 'Under 1 min';
  if (totalMinutes < minutesInHour) return `${totalMinutes} min`;
  if (totalMinutes >= minutesInDay) {
    return formatCount(Math.floor(totalMinutes / minutesInDay), 'day');
  }
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
