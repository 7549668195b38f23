import type { TraceValue } from '@/interpreter/types';

import { formatValue } from './formatValue';

export type CellView = {
  kind: 'cell';
  /** The C++ expression for the value, or a description where there is none. */
  name: string;
  /** Shown with the cell: a name, an index, a key or an end of a container. */
  label: string;
  text: string;
  isChanged: boolean;
};

type Block = { label: string; /** Says that it is empty or was cut short. */ note?: string };

export type ValueView =
  | CellView
  | (Block & { kind: 'sequence'; cells: CellView[] })
  | (Block & { kind: 'grid'; rows: CellView[][] })
  | (Block & { kind: 'group'; children: ValueView[] });

type Subject = {
  name: string;
  label: string;
  value: TraceValue;
  /** The value one step earlier. Undefined if it did not exist, which counts as a change. */
  previous: TraceValue | undefined;
};

const END_LABELS: Partial<Record<string, { first?: string; last?: string }>> = {
  stack: { last: 'top' },
  queue: { first: 'front', last: 'back' },
  priority_queue: { first: 'top' },
  list: { first: 'front', last: 'back' },
};

function createCell({ name, label, value, previous }: Subject): CellView {
  const text = formatValue(value);
  const isChanged = previous !== value && (!previous || formatValue(previous) !== text);
  return { kind: 'cell', name, label, text, isChanged };
}

function formatNumber(count: number): string {
  return count.toLocaleString('en-GB');
}

function createLengthNote(shownCount: number, length: number): string | undefined {
  if (length === 0) return 'empty';
  return shownCount < length ? `first ${shownCount} of ${formatNumber(length)}` : undefined;
}

function getElements(value: TraceValue | undefined): TraceValue[] {
  if (value?.kind === 'string') return value.characters.map(text => ({ kind: 'scalar', text }));
  return value?.kind === 'array' || value?.kind === 'container' ? value.elements : [];
}

function createIndexedCells(name: string, elements: TraceValue[], previous: TraceValue[] = []) {
  return elements.map((value, index) =>
    createCell({
      name: `${name}[${index}]`,
      label: String(index),
      value,
      previous: previous[index],
    })
  );
}

/** Elements shift as others come and go, so only one that was not there before is a change. */
function createContainerCells(subject: Subject, value: TraceValue & { kind: 'container' }) {
  const { first = '', last = '' } = END_LABELS[value.containerName] ?? {};
  const unmatchedTexts = getElements(subject.previous).map(formatValue);
  return value.elements.map((element, index): CellView => {
    const text = formatValue(element);
    const matchIndex = unmatchedTexts.indexOf(text);
    if (matchIndex >= 0) unmatchedTexts.splice(matchIndex, 1);
    const label = (index === 0 && first) || (index === value.length - 1 ? last : '');
    const name = `${subject.name} element ${index}`;
    return { kind: 'cell', name, label, text, isChanged: matchIndex < 0 };
  });
}

function createMapCells({ name, previous }: Subject, value: TraceValue & { kind: 'map' }) {
  const previousEntries = previous?.kind === 'map' ? previous.entries : [];
  const previousByKey = new Map(
    previousEntries.map(entry => [formatValue(entry.key), entry.value])
  );
  return value.entries.map(entry => {
    const label = formatValue(entry.key);
    const subject = { name: `${name}[${label}]`, label, value: entry.value };
    return createCell({ ...subject, previous: previousByKey.get(label) });
  });
}

function createGrid(
  { name, label, previous }: Subject,
  value: TraceValue & { kind: 'grid' }
): ValueView {
  const previousRows = previous?.kind === 'grid' ? previous.rows : [];
  const rows = value.rows.map((row, index) =>
    createIndexedCells(`${name}[${index}]`, row, previousRows[index])
  );
  const columnCount = Math.max(0, ...rows.map(row => row.length));
  const isCapped = rows.length < value.rowCount || columnCount < value.columnCount;
  const size = `${formatNumber(value.rowCount)} × ${formatNumber(value.columnCount)}`;
  const note = isCapped
    ? `first ${rows.length} × ${columnCount} of ${size}`
    : createLengthNote(rows.length, rows.length);
  return { kind: 'grid', label, rows, note };
}

function createStruct(
  { name, label, previous }: Subject,
  value: TraceValue & { kind: 'struct' }
): ValueView {
  const previousFields = previous?.kind === 'struct' ? previous.fields : [];
  const children = value.fields.map((field, index) =>
    createValueView({
      name: `${name}.${field.name}`,
      label: field.name,
      value: field.value,
      previous: previousFields[index]?.value,
    })
  );
  return { kind: 'group', label, children };
}

/** What to draw for one value, with each change since the previous step marked. */
export function createValueView(subject: Subject): ValueView {
  const { name, label, value, previous } = subject;
  const createSequence = (cells: CellView[], length: number): ValueView => ({
    kind: 'sequence',
    label,
    cells,
    note: createLengthNote(cells.length, length),
  });

  switch (value.kind) {
    case 'scalar':
    case 'unassigned':
    case 'pointer':
      return createCell(subject);
    case 'string':
    case 'array':
      return createSequence(
        createIndexedCells(name, getElements(value), getElements(previous)),
        value.length
      );
    case 'container':
      return createSequence(createContainerCells(subject, value), value.length);
    case 'map':
      return createSequence(createMapCells(subject, value), value.length);
    case 'grid':
      return createGrid(subject, value);
    case 'struct':
      return createStruct(subject, value);
  }
}
