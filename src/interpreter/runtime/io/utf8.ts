/** Converts between text and byte strings: JavaScript strings with one UTF-8 byte per character. */

/** The byte string for each byte. Hermes indexes an array faster than it calls `fromCharCode`. */
export const CHARACTERS = Array.from({ length: 256 }, (_, code) => String.fromCharCode(code));

const REPLACEMENT_CHARACTER = '\ufffd';
const NON_ASCII = /[\x80-\uffff]/;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

const TAIL = '[\\x80-\\xbf]';
const THREE_BYTE_HEAD = `(?:\\xe0[\\xa0-\\xbf]|\\xed[\\x80-\\x9f]|[\\xe1-\\xec\\xee\\xef]${TAIL})`;
const FOUR_BYTE_HEAD = `(?:\\xf0[\\x90-\\xbf]|\\xf4[\\x80-\\x8f]|[\\xf1-\\xf3]${TAIL})`;
const VALID_SEQUENCE = `[\\xc2-\\xdf]${TAIL}|${THREE_BYTE_HEAD}${TAIL}|${FOUR_BYTE_HEAD}${TAIL}{2}`;
const INVALID_SEQUENCE = `${THREE_BYTE_HEAD}|${FOUR_BYTE_HEAD}${TAIL}?|[\\x80-\\xff]`;
/** The repetition is bounded to keep the regular expression's backtracking stack small. */
const NON_ASCII_BYTES = new RegExp(`((?:${VALID_SEQUENCE}){1,256})|${INVALID_SEQUENCE}`, 'g');

/** Returns the byte string for `text`. An unpaired surrogate becomes U+FFFD. */
export function encodeUtf8(text: string): string {
  if (!NON_ASCII.test(text)) return text;
  const wellFormedText = text.replace(SURROGATES, match =>
    match.length === 2 ? match : REPLACEMENT_CHARACTER
  );
  return unescape(encodeURIComponent(wellFormedText));
}

/**
 * Returns the text for `bytes`. A program can print invalid UTF-8, for example by reversing a
 * Chinese string; each invalid sequence becomes U+FFFD, as on a terminal.
 */
export function decodeUtf8(bytes: string): string {
  if (!NON_ASCII.test(bytes)) return bytes;
  return bytes.replace(NON_ASCII_BYTES, (_match, validBytes: string | undefined) =>
    validBytes ? decodeURIComponent(escape(validBytes)) : REPLACEMENT_CHARACTER
  );
}
