/**
 * C++ input and output over byte strings (see utf8.ts). Nothing here throws or knows about C++
 * storage: callers pass values in and store the values returned.
 *
 *   stdout        new OutputBuffer()
 *   stdin         createStdinBuffer(text)
 *   cout          new OutputStream(stdout)
 *   cin           new InputStream(stdin)
 *   printf        stdout.write(formatPrintf(parsePrintfFormat(format), values))
 *   scanf         scanFormatted(stdin, parseScanfFormat(format))
 *   getchar       stdin.readByte()
 *   stringstream  an InputStream and an OutputStream on one StringBuffer and one StreamState
 */
export type { FormatArgumentType } from './formatArguments';
export { createStdinBuffer, EOF, InputBuffer } from './inputBuffer';
export { InputStream } from './inputStream';
export type { IntegerBitCount, IntegerValue } from './integers';
export {
  MAX_OUTPUT_BYTES,
  MAX_OUTPUT_LINES,
  OUTPUT_CHUNK_BYTES,
  OutputBuffer,
  type ByteSink,
} from './outputBuffer';
export { OutputStream } from './outputStream';
export { formatPrintf, type PrintfArgument } from './printf';
export { parsePrintfFormat, type PrintfFormat } from './printfFormat';
export { scanFormatted, type ScannedValue, type ScanResult } from './scanf';
export { parseScanfFormat, type ScanfFormat } from './scanfFormat';
export { EOF_BIT, FAIL_BIT, FLAG_MANIPULATORS, FORMAT_FLAGS, StreamState } from './streamState';
export { StringBuffer } from './stringBuffer';
export { CHARACTERS, decodeUtf8, encodeUtf8 } from './utf8';
