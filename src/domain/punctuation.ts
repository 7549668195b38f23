/**
 * Undoes a phone keyboard's smart punctuation, which no `TextInput` prop turns off.
 * iOS types an em dash for `--`.
 */
export function straightenPunctuation(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/—/g, '--').replace(/–/g, '-');
}
