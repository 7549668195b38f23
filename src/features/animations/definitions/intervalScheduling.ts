import { formatCount } from '@/domain/formatting';
import { pickInteger } from '@/domain/random';
import { createRange } from '@/domain/range';

import { defineAnimation, type Step } from '../defineAnimation';
import {
  InputError,
  normalizeText,
  parseInteger,
  quoteText,
  splitList,
  type Field,
} from '../input/fields';
import { createHeader } from '../listings';
import { drawLabel, drawLine, drawMovingBox, type Shape, type ShapeTone } from '../scene/shapes';

const listing = `${createHeader('algorithm')}
struct Show { int start, end; };

bool endsFirst(Show a, Show b) {
  return a.end < b.end;
}

int main() {
  Show s[100];
  int n, freeAt = 0, seen = 0;
  cin >> n;
  for (int i = 0; i < n; i++)
    cin >> s[i].start >> s[i].end; @read
  sort(s, s + n, endsFirst); @sort
  for (int i = 0; i < n; i++)
    if (s[i].start >= freeAt) { @clash
      freeAt = s[i].end; @take
      seen++;
    }
  cout << seen; @print
  return 0;
}`;

type Interval = { start: number; end: number };

const MAX_INTERVAL_COUNT = 8;
const TIME_RANGE = { minimum: 0, maximum: 16 };
const AXIS_Y = 182;

function parseInterval(text: string): Interval {
  const match = /^(\d+)-(\d+)$/.exec(text);
  if (!match) throw new InputError(`${quoteText(text)} isn’t a start and an end, like 2-5.`);
  const [start, end] = match.slice(1).map(part => parseInteger(part, TIME_RANGE));
  if (start >= end) throw new InputError(`${quoteText(text)} must end after it starts.`);
  return { start, end };
}

const intervalsField: Field<Interval[]> = {
  label: 'Shows',
  hint: `Up to ${MAX_INTERVAL_COUNT} shows written like 2-5, with times from 0 to ${TIME_RANGE.maximum}`,
  editor: { kind: 'list', isSortable: false },
  defaultText: '0-7, 8-12, 1-4, 11-16, 3-6, 12-15, 5-8',
  parseText(text) {
    const parts = splitList(normalizeText(text).replace(/\s*-\s*/g, '-'));
    if (parts.length === 0) throw new InputError('Type at least one show.');
    if (parts.length > MAX_INTERVAL_COUNT) {
      throw new InputError(
        `There is room for ${MAX_INTERVAL_COUNT} shows, so ${quoteText(parts[MAX_INTERVAL_COUNT])} doesn’t fit.`
      );
    }
    return parts.map(parseInterval);
  },
  formatStdin: intervals =>
    [intervals.length, ...intervals.map(({ start, end }) => `${start} ${end}`)].join('\n'),
  createRandomText: random =>
    Array.from({ length: pickInteger(random, 5, MAX_INTERVAL_COUNT) }, () => {
      const length = pickInteger(random, 2, 6);
      const start = pickInteger(random, 0, TIME_RANGE.maximum - length);
      return `${start}-${start + length}`;
    }).join(', '),
};

const getX = (time: number) => 8 + time * 19;

const TIME_AXIS: Shape[] = createRange(TIME_RANGE.maximum / 2 + 1).flatMap(index => {
  const x = getX(2 * index);
  return [
    drawLine(`tick-${index}`, { x, y: 0 }, { x, y: AXIS_Y }, 'empty', { thickness: 0.75 }),
    drawLabel(`time-${index}`, { x, y: AXIS_Y + 10 }, 2 * index, { fontSize: 10 }),
  ];
});

function* generateSteps({ intervals }: { intervals: Interval[] }): Generator<Step> {
  const shows = intervals.map((interval, index) => ({ ...interval, id: `show-${index}` }));
  const pitch = Math.min(34, (AXIS_Y - 4) / shows.length);
  /** The decision for each show that has been considered. */
  const tones: ShapeTone[] = [];
  let freeAt = 0;
  let seen = 0;

  function createStep(label: string, caption: string, i?: number): Step {
    const boxes = shows.map(({ id, start, end }, index) => {
      const rect = {
        x: getX(start),
        y: 4 + pitch * index,
        width: getX(end) - getX(start),
        height: pitch - 4,
      };
      return drawMovingBox(
        id,
        rect,
        end - start > 1 ? `${start}-${end}` : '',
        tones[index] ?? 'primary'
      );
    });
    const boundary = drawMovingBox(
      'free-at',
      { x: getX(freeAt) - 1.5, y: 0, width: 3, height: AXIS_Y },
      '',
      'active'
    );
    return {
      label,
      caption,
      variables: { i, freeAt, seen },
      shapes: [...TIME_AXIS, ...boxes, boundary],
    };
  }

  yield createStep(
    'read',
    'You can watch only one show at a time, and you want to see as many as you can.'
  );
  shows.sort((first, second) => first.end - second.end);
  yield createStep(
    'sort',
    'Sort by end time, because ending early leaves the most time for the rest.'
  );
  for (const [i, { start, end }] of shows.entries()) {
    if (start < freeAt) {
      tones.push('rejected');
      yield createStep(
        'clash',
        `${start}-${end} starts before you are free at ${freeAt}, so skip it.`,
        i
      );
      continue;
    }
    tones.push('done');
    freeAt = end;
    seen++;
    yield createStep(
      'take',
      `${start}-${end} ends first of the shows that still fit, so watch it.`,
      i
    );
  }
  yield {
    ...createStep('print', `You see ${formatCount(seen, 'show')}, and no other choice fits more.`),
    output: seen,
  };
}

export const intervalScheduling = defineAnimation({
  id: 'interval-scheduling',
  summary: 'Always pick what ends first',
  listing,
  fields: { intervals: intervalsField },
  previewIndex: 6,
  generateSteps,
});
