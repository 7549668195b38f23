/** The steps that come before tokens: line endings, trigraphs and line splices. */

/** A trigraph or line splice. `removedCount` totals the characters removed up to and including it. */
type Edit = { index: number; removedCount: number };

/** `-std=c++11` enables trigraphs, so `"What??!"` prints `What|`. */
const TRIGRAPH_OR_SPLICE = /(?:\\|\?\?\/)[ \t]*\n|\?\?[=/'()!<>-]/g;
const TRIGRAPH_ENDINGS = "=/'()!<>-";
const TRIGRAPH_MEANINGS = '#\\^[]|{}~';

export class TranslatedSource {
  readonly text: string;
  /** For each removed line splice, the index in `text` of the character that followed it. */
  readonly spliceIndices: number[] = [];
  private readonly original: string;
  private readonly edits: Edit[] = [];

  constructor(source: string) {
    this.original = source.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
    let removedCount = 0;
    this.text = this.original.replace(TRIGRAPH_OR_SPLICE, (match, originalIndex: number) => {
      const isSplice = match.endsWith('\n');
      const replacement = isSplice ? '' : TRIGRAPH_MEANINGS[TRIGRAPH_ENDINGS.indexOf(match[2])];
      const index = originalIndex - removedCount;
      removedCount += match.length - replacement.length;
      this.edits.push({ index, removedCount });
      if (isSplice) this.spliceIndices.push(index);
      return replacement;
    });
  }

  /** Returns a range of `text` as it was typed, which is what a raw string contains. */
  sliceOriginal(start: number, end: number): string {
    return this.original.slice(this.findOriginalIndex(start), this.findOriginalIndex(end));
  }

  private findOriginalIndex(index: number): number {
    let low = 0;
    for (let high = this.edits.length; low < high;) {
      const middle = (low + high) >> 1;
      if (this.edits[middle].index < index) low = middle + 1;
      else high = middle;
    }
    return index + (this.edits[low - 1]?.removedCount ?? 0);
  }
}
