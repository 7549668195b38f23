/** Resolves the header name of an `#include`. */
import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import { findNearestName } from '../diagnostics/spelling';
import { rejectInvalidToken } from '../lexer/invalidTokens';
import type { Token } from '../lexer/tokenize';
import { isUnsupportedHeader, listProvidedHeaders, SUPPORTED_HEADERS } from '../library/headers';
import { findLibraryName } from '../library/names';
import { joinTokens } from './macros';

/**
 * Real headers that the library does not list: the remaining standard ones without an extension,
 * and the system ones that resemble a supported header.
 */
const OTHER_HEADERS = new Set(
  `atomic barrier ccomplex charconv codecvt compare concepts condition_variable coroutine cstdalign
  cuchar execution expected filesystem format forward_list future hash_map hash_set latch
  memory_resource mutex numbers optional print ranges scoped_allocator semaphore shared_mutex
  source_location spanstream stacktrace stop_token string_view syncstream system_error thread
  typeindex variant version
  alloca.h complex.h crypt.h error.h paths.h stdfix.h ulimit.h utime.h`.split(/\s+/)
);

function suggestHeader(header: string): string | undefined {
  if (/stdc\+/.test(header)) return 'bits/stdc++.h';
  return (
    findNearestName(header, SUPPORTED_HEADERS) ?? (findLibraryName(header)?.include || undefined)
  );
}

function rejectHeader(header: string, line: number): never {
  if (!isUnsupportedHeader(header) && !OTHER_HEADERS.has(header)) {
    const suggestion = suggestHeader(header);
    const mayBeSystemHeader = /^[\w+-]+[./][\w+./-]+$/.test(header);
    if (suggestion || !mayBeSystemHeader) reject(line, messages.misspeltHeader(header, suggestion));
  }
  return rejectUnsupported(line, `the header \`<${header}>\``);
}

/** Returns the headers whose names become visible. */
export function resolveInclude(operands: Token[], line: number): Set<string> {
  const match = /^<([^>]+)>|^"([^"]+)"/.exec(joinTokens(operands));
  if (!match) {
    const invalidToken = operands.find(token => token.kind === 'invalid');
    if (invalidToken) rejectInvalidToken(invalidToken);
    reject(line, operands[0]?.text === '&' ? messages.htmlEntity() : messages.malformedInclude());
  }
  const header = (match[1] ?? match[2]).replace(/\\/g, '/');
  return listProvidedHeaders(header) ?? rejectHeader(header, line);
}
