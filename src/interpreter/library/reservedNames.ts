/** Names that the runner lacks but libstdc++'s headers declare, so that a global cannot use them. */

type HeadersByName = ReadonlyMap<string, string>;

function indexByName(namesByHeader: Record<string, string>): HeadersByName {
  return new Map(
    Object.entries(namesByHeader).flatMap(([header, names]) =>
      names.split(' ').map(name => [name, header] as const)
    )
  );
}

const C_NAMES = indexByName({
  cmath: 'j0 j1 jn y0 y1 yn erf gamma nan remainder',
  cstdio: 'remove rename rewind',
  cstdlib: 'div select',
  cstring: 'index',
  'bits/stdc++.h': 'access alarm dup kill link nice pause pipe raise read signal sleep sync write',
});

const STD_NAMES = indexByName({
  utility: 'extent forward rank',
  string: 'hash',
  'bits/stdc++.h': 'bind complex future ignore lock mutex norm ratio real ref thread',
});

/** A global variable called `name` conflicts where it is declared. */
export function isReservedCName(name: string, headers: ReadonlySet<string>): boolean {
  const header = C_NAMES.get(name);
  return header !== undefined && headers.has(header);
}

/** After `using namespace std`, a global variable called `name` is ambiguous where it is used. */
export function isReservedStdName(name: string, headers: ReadonlySet<string>): boolean {
  const header = STD_NAMES.get(name);
  return header !== undefined && headers.has(header);
}
