import type { TraceValue } from '@/interpreter/types';

const UNASSIGNED_TEXT = '?';

function formatList(texts: string[], length: number): string {
  return `{${[...texts, ...(length > texts.length ? ['…'] : [])].join(', ')}}`;
}

function formatPointer({ state, targetName, target }: TraceValue & { kind: 'pointer' }): string {
  if (state === 'null') return 'nullptr';
  if (state === 'invalid') return '→ nothing valid';
  if (!target) return `→ ${targetName ?? '…'}`;
  return targetName ? `→ ${targetName} = ${formatValue(target)}` : `→ ${formatValue(target)}`;
}

/** A value on one line, in the style of a C++ initialiser. */
export function formatValue(value: TraceValue): string {
  switch (value.kind) {
    case 'scalar':
      return value.text;
    case 'unassigned':
      return UNASSIGNED_TEXT;
    case 'string':
      return `"${value.text}${value.length > value.characters.length ? '…' : ''}"`;
    case 'array':
    case 'container':
      return formatList(value.elements.map(formatValue), value.length);
    case 'grid': {
      const rows = value.rows.map(row => formatList(row.map(formatValue), row.length));
      return formatList(rows, value.rowCount);
    }
    case 'struct':
      return `{${value.fields.map(field => formatValue(field.value)).join(', ')}}`;
    case 'map': {
      const entries = value.entries.map(
        entry => `${formatValue(entry.key)}: ${formatValue(entry.value)}`
      );
      return formatList(entries, value.length);
    }
    case 'pointer':
      return formatPointer(value);
  }
}
