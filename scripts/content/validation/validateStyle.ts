/** Rules that keep text readable on a phone and correct after options are reshuffled. */
import { createProblem, extendLocation, type Location, type Problem } from '../problems';
import { type ItemEntry, listExamples, listItems, listMarkdown } from '../source/entries';
import type { Content } from '../source/loadContent';
import { listFencedListings, removeCode } from '../source/markdown';

const MAX_LISTING_COLUMNS = 48;

const OPTION_REFERENCE_PATTERNS = [
  /\b([Oo]ptions?|[Cc]hoices?) \(?[A-D]\b/,
  /\b(first|second|third|fourth|last) option\b/i,
  /\b(all|none|both) of the above\b/i,
];

function* validateListing(location: Location, code = ''): Generator<Problem> {
  for (const line of code.split('\n')) {
    if (line.length <= MAX_LISTING_COLUMNS) continue;
    const message = `line has ${line.length} columns (limit ${MAX_LISTING_COLUMNS}): ${line.trim()}`;
    yield createProblem(location, message);
  }
}

function* validateItem(entry: ItemEntry): Generator<Problem> {
  const { item } = entry;
  yield* validateListing(extendLocation(entry, 'code'), item.code);
  if (item.type === 'program') {
    for (const key of ['starterCode', 'referenceCode'] as const) {
      yield* validateListing(extendLocation(entry, key), item[key]);
    }
  }
  if (item.type !== 'choice') return;

  const optionsLocation = extendLocation(entry, 'options');
  if (new Set(item.options).size < item.options.length) {
    yield createProblem(optionsLocation, 'two options are identical');
  }
  if (item.optionFormat === 'code')
    yield* validateListing(optionsLocation, item.options.join('\n'));

  const prose = [item.stem, item.explanation, ...item.options].map(removeCode).join('\n');
  for (const pattern of OPTION_REFERENCE_PATTERNS) {
    const match = pattern.exec(prose);
    if (match)
      yield createProblem(entry, `"${match[0]}" refers to an option by letter or position`);
  }
}

export function validateStyle(content: Content): Problem[] {
  return [
    ...listExamples(content).flatMap(entry => [
      ...validateListing(extendLocation(entry, 'code'), entry.example.code),
    ]),
    ...listMarkdown(content).flatMap(entry => [
      ...validateListing(entry, listFencedListings(entry.markdown).join('\n')),
    ]),
    ...listItems(content).flatMap(entry => [...validateItem(entry)]),
  ];
}
