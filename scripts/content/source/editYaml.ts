import { isDeepStrictEqual } from 'node:util';
import { isMap, isScalar, type Pair, type ParsedNode, type YAMLMap } from 'yaml';

import type { KeyPath } from '../problems';
import { parseYaml } from './parseYaml';

/** Sets `key` to `value` in the mapping at `keyPath`. */
export type YamlEdit = { keyPath: KeyPath; key: string; value: string };

type Splice = { start: number; end: number; replacement: string };

const MAX_BLOCK_LINE_COUNT = 20;

/** Returns a literal block for a few lines of plain text, otherwise a double-quoted scalar. */
function formatBlockValue(value: string, indent: string): string {
  const lines = value.split('\n').slice(0, -1);
  const isPlainText =
    value.endsWith('\n') && lines.every(line => /^[!-~]([ -~]*[!-~])?$/.test(line));
  if (!isPlainText || lines.length < 2 || lines.length > MAX_BLOCK_LINE_COUNT) {
    return JSON.stringify(value);
  }
  return ['|', ...lines].join(`\n${indent}  `);
}

function getPairEnd(text: string, { key, value }: Pair<ParsedNode, ParsedNode | null>): number {
  return text.slice(0, (value ?? key).range[1]).trimEnd().length;
}

function createSplice(text: string, map: YAMLMap.Parsed, { key, value }: YamlEdit): Splice {
  const pair = map.items.find(item => isScalar(item.key) && item.key.value === key);
  const pairEnd = getPairEnd(text, pair ?? map.items[map.items.length - 1]);
  const firstKeyOffset = map.items[0].key.range[0];
  const indent = ' '.repeat(firstKeyOffset - text.lastIndexOf('\n', firstKeyOffset) - 1);

  const entry = `${key}: ${map.flow ? JSON.stringify(value) : formatBlockValue(value, indent)}`;
  const end = map.flow ? pairEnd : `${text}\n`.indexOf('\n', pairEnd);
  if (pair) return { start: pair.key.range[0], end, replacement: entry };
  return { start: end, end, replacement: (map.flow ? ', ' : `\n${indent}`) + entry };
}

/** Returns `text` with `edits` applied and every other line unchanged. */
export function editYaml(text: string, edits: YamlEdit[]): string {
  const document = parseYaml(text);
  const splices = edits.map(edit => {
    const map = document.getIn(edit.keyPath);
    if (!isMap(map)) throw new Error(`${edit.keyPath.join('.')} is not a mapping`);
    return createSplice(text, map as YAMLMap.Parsed, edit);
  });
  const editedText = splices
    .sort((left, right) => right.start - left.start)
    .reduce(
      (result, { start, end, replacement }) =>
        result.slice(0, start) + replacement + result.slice(end),
      text
    );

  for (const { keyPath, key, value } of edits) document.setIn([...keyPath, key], value);
  if (!isDeepStrictEqual(parseYaml(editedText).toJS(), document.toJS())) {
    throw new Error('recording would change another value; rewrite `|+` blocks as quoted text');
  }
  return editedText;
}
