import { pickInteger, type Random } from '@/domain/random';

import type { Cell } from '../scene/layout';

/** The message is for the learner. */
export class InputError extends Error {}

/** What the learner typed, by field name. */
export type InputTexts = Readonly<Record<string, string>>;

/** A grid cell that is always open, such as a maze's start. */
export type FixedCell = Cell & { label: string };

export type FieldEditor =
  | { kind: 'integer'; isSigned: boolean }
  | { kind: 'list'; isSortable: boolean }
  | { kind: 'word' }
  | { kind: 'grid'; fixedCells: FixedCell[] };

export type Field<Value> = {
  label: string;
  /** States what the field accepts. */
  hint: string;
  editor: FieldEditor;
  defaultText: string;
  /** Throws `InputError`. */
  parseText(text: string): Value;
  formatStdin(value: Value): string;
  /** `earlierTexts` holds the random texts of the fields before this one. */
  createRandomText(random: Random, earlierTexts: InputTexts): string;
};

type IntegerRange = { minimum: number; maximum: number };

const VALUE_RANGE = { minimum: -99, maximum: 99 };
export const MAX_ARRAY_LENGTH = 12;
const MAX_QUOTED_LENGTH = 16;

/** Converts full-width characters, and the dashes that keyboards substitute for a minus sign. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/[−–—]/g, '-').trim();
}

export function splitList(text: string): string[] {
  return normalizeText(text)
    .split(/[\s,、]+/)
    .filter(Boolean);
}

export function quoteText(text: string): string {
  const characters = [...text];
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}

function formatRange({ minimum, maximum }: IntegerRange): string {
  return `${minimum} to ${maximum}`.replace('-', '−');
}

export function parseInteger(text: string, range: IntegerRange): number {
  if (!/^[+-]?\d+$/.test(text)) throw new InputError(`${quoteText(text)} isn’t a whole number.`);
  // Adding 0 turns -0 into 0.
  const value = Number(text) + 0;
  if (value < range.minimum || value > range.maximum) {
    const problem = value < range.minimum ? 'small' : 'big';
    throw new InputError(`${quoteText(text)} is too ${problem}. Use ${formatRange(range)}.`);
  }
  return value;
}

export function createIntegerField(
  label: string,
  defaultValue: number,
  range: IntegerRange = VALUE_RANGE
): Field<number> {
  return {
    label,
    hint: `From ${formatRange(range)}`,
    editor: { kind: 'integer', isSigned: range.minimum < 0 },
    defaultText: String(defaultValue),
    parseText(text) {
      if (normalizeText(text) === '') throw new InputError('Type a number.');
      return parseInteger(normalizeText(text), range);
    },
    formatStdin: String,
    createRandomText: random => String(pickInteger(random, range.minimum, range.maximum)),
  };
}

type ListOptions = { label?: string; range?: IntegerRange; maxLength?: number };

/** Stdin has the length on one line and the values on the next. */
export function createListField(defaults: number[], options: ListOptions = {}): Field<number[]> {
  const { label = 'Numbers', range = VALUE_RANGE, maxLength = MAX_ARRAY_LENGTH } = options;
  return {
    label,
    hint: `Up to ${maxLength} whole numbers from ${formatRange(range)}, with commas or spaces between`,
    editor: { kind: 'list', isSortable: options.label === undefined },
    defaultText: defaults.join(', '),
    parseText(text) {
      const parts = splitList(text);
      if (parts.length === 0) throw new InputError('Type at least one number.');
      if (parts.length > maxLength) {
        throw new InputError(
          `There is room for ${maxLength} numbers, so ${quoteText(parts[maxLength])} doesn’t fit.`
        );
      }
      return parts.map(part => parseInteger(part, range));
    },
    formatStdin: values => `${values.length}\n${values.join(' ')}`,
    createRandomText(random) {
      const length = pickInteger(random, Math.ceil(maxLength / 2), maxLength);
      // Mostly positive values keep the bars tall enough to compare.
      const minimum = Math.max(range.minimum, -30);
      return Array.from({ length }, () => pickInteger(random, minimum, range.maximum)).join(', ');
    },
  };
}

/** The number to search for. A random one usually occurs in the field named `values`. */
export function createTargetField(defaultValue: number): Field<number> {
  const field = createIntegerField('Number to find', defaultValue);
  return {
    ...field,
    createRandomText(random, earlierTexts) {
      const candidates = [...splitList(earlierTexts.values), field.createRandomText(random, {})];
      return candidates[pickInteger(random, 0, candidates.length - 1)];
    },
  };
}

export const WALL = '#';
export const OPEN = '.';
const RANDOM_WALL_PROBABILITY = 0.22;

/** A grid of the size of `defaultRows`, whose walls the learner toggles. */
export function createGridField(defaultRows: string[], fixedCells: FixedCell[]): Field<string[]> {
  const isFixed = (row: number, column: number) =>
    fixedCells.some(cell => cell.row === row && cell.column === column);
  return {
    label: 'Walls',
    hint: 'Tap a square to build or remove a wall',
    editor: { kind: 'grid', fixedCells },
    defaultText: defaultRows.join('\n'),
    parseText: text => text.split('\n'),
    formatStdin: rows => rows.join('\n'),
    createRandomText: random =>
      defaultRows
        .map((cells, row) =>
          Array.from(cells, (_, column) =>
            !isFixed(row, column) && random() < RANDOM_WALL_PROBABILITY ? WALL : OPEN
          ).join('')
        )
        .join('\n'),
  };
}
