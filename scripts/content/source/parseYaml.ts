import { type Document, LineCounter, parseDocument, visit } from 'yaml';

/** Removes a byte order mark and converts CRLF to LF. */
export function normaliseText(text: string): string {
  return text.replace(/^\uFEFF/, '').replaceAll('\r\n', '\n');
}

/**
 * Parses `text` with the failsafe schema, so that scalars such as `012` and `1.0` stay as typed.
 * Throws on syntax that silently drops part of unquoted C++: `#include`, `&x`, `*p` and `!done`.
 */
export function parseYaml(text: string): Document.Parsed {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { schema: 'failsafe', lineCounter });
  const [error] = [...document.errors, ...document.warnings];
  if (error) throw new Error(error.message);

  function rejectUnquotedText(offset: number | undefined, character: string): never {
    const { line } = lineCounter.linePos(offset ?? 0);
    throw new Error(`line ${line}: YAML reads ${character} as syntax; put the text in quotes`);
  }

  visit(document, {
    Alias: (_, node) => rejectUnquotedText(node.range?.[0], '*'),
    Scalar(_, node) {
      if (node.anchor) rejectUnquotedText(node.range?.[0], '&');
      if (node.tag) rejectUnquotedText(node.range?.[0], '!');
      const isTruncated = node.type === 'PLAIN' && /^ #\S/.test(text.slice(node.range?.[1]));
      if (isTruncated) rejectUnquotedText(node.range?.[0], '#');
    },
  });
  return document;
}
