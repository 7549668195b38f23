/**
 * The calls between `cout << value` and the output buffer, or `cin >> value` and the input, cost
 * more than the conversion. In a loop, the plain cases are done inline.
 */
import { OUTPUT_CHUNK_BYTES } from '../../runtime/io';

/** The start of a write's code, and the text that it makes of its operands. */
const PLAIN_WRITES = [
  ['$0.output.writeInteger(', '$1'],
  ['$0.output.writeChar(', 'characters[$1&255]'],
  ['$0.output.writeString($1)', '$1'],
];

const SIGNED_READ = /\$0\.input\.readInteger\(\$1,(32|64),true\)/;

/** A word that is missing, or is no `int`, fails the comparison. */
const HAS_PLAIN_INPUT = '$0.state.isPlain&&(($t=+stdinBatch.words[stdinBatch.index])|0)===$t';

/** Returns the code template `code`, with a fast path if it is such a read or write. */
export function addStreamFastPath(code: string): string {
  const text = PLAIN_WRITES.find(([start]) => code.startsWith(start))?.[1];
  if (!text)
    return code.replace(
      SIGNED_READ,
      call => `${HAS_PLAIN_INPUT}?(stdinBatch.index+=1,$t|0):${call}`
    );
  const suffix = code.includes('$2') ? '+$2' : '';
  const isFull = `(outputBuffer.pendingBytes+=${text}${suffix}).length>${OUTPUT_CHUNK_BYTES}`;
  return `($0.state.isPlain?${isFull}&&outputBuffer.flushPendingBytes():${code})`;
}
