/** The C library, by header. Its names need no `std::`. */
import { CHARACTER_CLASSES } from '../runtime/characterClasses';
import type { OperationTable } from './tableTypes';

/** The name in C++, and its code for a `double`. */
const UNARY_MATH = {
  ...Object.fromEntries(
    'sqrt cbrt exp expm1 log log2 log10 log1p sin cos tan asin acos atan sinh cosh tanh asinh acosh atanh floor ceil trunc'
      .split(' ')
      .map(name => [name, `math.${name}($0)`])
  ),
  fabs: 'math.abs($0)',
  round: 'math.round($0)',
  rint: 'math.roundToEven($0)',
  nearbyint: 'math.roundToEven($0)',
  exp2: 'math.pow(2,$0)',
};

const BINARY_MATH = {
  pow: 'math.pow($0,$1)',
  atan2: 'math.atan2($0,$1)',
  hypot: 'math.hypot($0,$1)',
  fmod: '($0%$1)',
  fdim: '($0<=$1?0:$0-$1)',
  copysign: '($1<0||1/$1<0?-math.abs($0):math.abs($0))',
  fmax: '($0>$1||$1!==$1?$0:$1)',
  fmin: '($0<$1||$1!==$1?$0:$1)',
};

/** Each function has a `double` form, a `float` overload, and C's `f` and `l` spellings. */
function describeMath(functions: Record<string, string>, arity: number): OperationTable {
  const list = (word: string) => new Array(arity).fill(word).join(', ');
  return Object.fromEntries(
    Object.entries(functions).flatMap(([name, code]) => [
      [`float ${name}(${list('exact float')}) const`, `math.fround(${code})`],
      [`long double ${name}(${list('exact long double')}) const`, code],
      [`double ${name}(${list('double')}) const`, code],
      [`float ${name}f(${list('float')}) const`, `math.fround(${code})`],
      [`long double ${name}l(${list('long double')}) const`, code],
    ])
  );
}

/** The first and second string of a `strn…` function, cut at the count in `$2`. */
const FIRST_PREFIX = 'cstrings.readPrefix($0,$2,$line)';
const SECOND_PREFIX = 'cstrings.readPrefix($1,$2,$line)';

const WIDE_ABSOLUTE = '($0<0?int64.subtract(0,$0):$0)';

export const C_FUNCTIONS: Record<string, OperationTable> = {
  '': {
    'int __builtin_popcount(unsigned int) const': 'bits.countOnes($0)',
    'int __builtin_popcountl(unsigned long) const': 'bits.countOnes($0)',
    'int __builtin_popcountll(unsigned long long) const': 'bits.countOnes($0)',
    'int __builtin_parity(unsigned int) const': '(bits.countOnes($0)&1)',
    'int __builtin_parityll(unsigned long long) const': '(bits.countOnes($0)&1)',
    'int __builtin_clz(unsigned int) const': '(32-bits.getLength($0))',
    'int __builtin_clzl(unsigned long) const': '(64-bits.getLength($0))',
    'int __builtin_clzll(unsigned long long) const': '(64-bits.getLength($0))',
    'int __builtin_ctz(unsigned int) const': 'bits.countTrailingZeros($0,32)',
    'int __builtin_ctzl(unsigned long) const': 'bits.countTrailingZeros($0,64)',
    'int __builtin_ctzll(unsigned long long) const': 'bits.countTrailingZeros($0,64)',
    'int __builtin_ffs(unsigned int) const': '(bits.countTrailingZeros($0,-1)+1)',
    'int __builtin_ffsll(unsigned long long) const': '(bits.countTrailingZeros($0,-1)+1)',
    'unsigned int __drawEntropy()': 'process.drawEntropy()',
    'long __getBlockLength(const void*) const': 'heap.getBlock($0,$line).length',
    'long __builtin_expect(long, long) const': '$0',
  },
  cmath: {
    ...describeMath(UNARY_MATH, 1),
    ...describeMath(BINARY_MATH, 2),
    'long lround(double) const': 'int64.fromDouble(math.round($0))',
    'long long llround(double) const': 'int64.fromDouble(math.round($0))',
    'long lrint(double) const': 'int64.fromDouble(math.roundToEven($0))',
    'long long llrint(double) const': 'int64.fromDouble(math.roundToEven($0))',
    'bool signbit(double) const': '($0<0||1/$0<0)',
    'double modf(double, double*)': '($1.storage[pointers.locate($1,0,$line)]=math.trunc($0),$0%1)',
    'double ldexp(double, int) const': '($0*math.pow(2,$1))',
    'bool isnan(double) const': '($0!==$0)',
    'bool isinf(double) const': '(math.abs($0)===1/0)',
    'bool isfinite(double) const': '(math.abs($0)<1/0)',
  },
  cstdlib: {
    'int abs(int) const': '($0<0?-$0|0:$0)',
    'long abs(long) const': WIDE_ABSOLUTE,
    'long long abs(long long) const': WIDE_ABSOLUTE,
    'double abs(double) const': 'math.abs($0)',
    'float abs(float) const': 'math.abs($0)',
    'long double abs(long double) const': 'math.abs($0)',
    '__int128 abs(__int128) const': '($0<0?int128.subtract(0,$0):$0)',
    'long labs(long) const': WIDE_ABSOLUTE,
    'long long llabs(long long) const': WIDE_ABSOLUTE,
    'int atoi(text) const': 'integers.convertInteger(numbers.parseLong($0,10),32,true)',
    'long atol(text) const': 'numbers.parseLong($0,10)',
    'long long atoll(text) const': 'numbers.parseLong($0,10)',
    'double atof(text) const': 'numbers.parseDouble($0)',
    'long strtol(const char*, char**, int)': 'numbers.scanCString($0,$1,$2,$line)',
    'long long strtoll(const char*, char**, int)': 'numbers.scanCString($0,$1,$2,$line)',
    'unsigned long strtoul(const char*, char**, int)': 'numbers.scanCString($0,$1,$2,$line,false)',
    'unsigned long long strtoull(const char*, char**, int)':
      'numbers.scanCString($0,$1,$2,$line,false)',
    'float strtof(const char*, char**)': 'math.fround(numbers.scanCString($0,$1,undefined,$line))',
    'double strtod(const char*, char**)': 'numbers.scanCString($0,$1,undefined,$line)',
    'int rand()': 'process.random.next()',
    'void srand(unsigned int)': 'process.random.seed($0)',
    'long random()': 'process.random.next()',
    'void srandom(unsigned int)': 'process.random.seed($0)',
    'void exit(int)': 'process.exit()',
    'void abort()': 'process.abort($line)',
    'int system(text)': 'process.runCommand($0,$line)',
  },
  cstdint: {
    'long INT64_C(long) const': '$0',
    'unsigned long UINT64_C(unsigned long) const': '$0',
  },
  ctime: {
    'long time(long*)': 'process.getTime()',
    'double difftime(double, double) const': '($0-$1)',
    'long clock()': 'process.getClock()',
  },
  cctype: {
    ...Object.fromEntries(
      Object.entries(CHARACTER_CLASSES).map(([name, { mask }]) => [
        `int ${name}(int) const`,
        `(characterClasses[$0]&${mask})`,
      ])
    ),
    // g++ builds `isdigit` in, so unlike the others it returns 1.
    'int isdigit(int) const': '($0>=48&&$0<=57?1:0)',
    'int isascii(int) const': '($0&-128?0:1)',
    'int toascii(int) const': '($0&127)',
    'int toupper(int) const': '($0>=97&&$0<=122?$0-32:$0<-1?$0&255:$0)',
    'int tolower(int) const': '($0>=65&&$0<=90?$0+32:$0<-1?$0&255:$0)',
  },
  cstring: {
    'size_t strlen(const char*) const': 'cstrings.measure($0,$line)',
    'int strcmp(const char*, const char*) const': 'cstrings.compareInPlace($0,$1,$line)',
    'int strncmp(const char*, const char*, index) const': `cstrings.compare(${FIRST_PREFIX},${SECOND_PREFIX})`,
    'int strcasecmp(text, text) const': 'cstrings.compareIgnoringCase($0,$1)',
    'int strncasecmp(const char*, const char*, index) const': `cstrings.compareIgnoringCase(${FIRST_PREFIX},${SECOND_PREFIX})`,
    'char* strcpy(char*, text)': 'cstrings.write($0,$1,$line)',
    'char* strncpy(char*, const char*, index)': `cstrings.writePadded($0,${SECOND_PREFIX},$2,$line)`,
    'char* strcat(char*, text)': 'cstrings.append($0,$1,$line)',
    'char* strncat(char*, const char*, index)': `cstrings.append($0,${SECOND_PREFIX},$line)`,
    'char* strstr(const char*, text) const': 'cstrings.find($0,$1,false,$line)',
    'char* strchr(const char*, char) const': 'cstrings.find($0,strings.fromChar($1),false,$line)',
    'char* strrchr(const char*, char) const': 'cstrings.find($0,strings.fromChar($1),true,$line)',
    'size_t strcspn(text, text) const': '(($t=strings.findFirstOf($0,$1))<$0.length?$t:$0.length)',
    'size_t strspn(text, text) const':
      '(($t=strings.findFirstNotOf($0,$1))<$0.length?$t:$0.length)',
    'char* strtok(char*, text)': 'cstrings.nextToken($0,$1,$line)',
  },
  cstdio: {
    'int getchar()': 'stdio.readByte(stdio.stdin,$line)',
    'int getchar_unlocked()': 'stdio.readByte(stdio.stdin,$line)',
    'int getc(FILE*)': 'stdio.readByte($0,$line)',
    'int fgetc(FILE*)': 'stdio.readByte($0,$line)',
    'int ungetc(int, FILE*)': 'stdio.unreadByte($0,$1,$line)',
    'char* gets(char*)': 'stdio.readLine($0,undefined,stdio.stdin,$line)',
    'char* fgets(char*, index, FILE*)': 'stdio.readLine($0,$1,$2,$line)',
    'size_t fread(char*, index, index, FILE*)': 'stdio.readBlock($0,$1,$2,$3,$line)',
    'int putchar(int)': 'stdio.writeByte($0,stdio.stdout,$line)',
    'int putchar_unlocked(int)': 'stdio.writeByte($0,stdio.stdout,$line)',
    'int putc(int, FILE*)': 'stdio.writeByte($0,$1,$line)',
    'int fputc(int, FILE*)': 'stdio.writeByte($0,$1,$line)',
    'int puts(text)': 'stdio.write($0+"\\n",stdio.stdout,$line)',
    'int fputs(text, FILE*)': 'stdio.write($0,$1,$line)',
    'size_t fwrite(const char*, index, index, FILE*)':
      '(stdio.write(cstrings.readBytes($0,$1*$2,$line),$3,$line),$2)',
    'FILE* fopen(text, text)': 'stdio.open($0,$1)',
    'FILE* freopen(text, text, FILE*)': 'stdio.reopen($2,$line)',
    'int fclose(FILE*)': 'stdio.close($0,$line)',
    'int setvbuf(FILE*, char*, int, index)': '0',
    'void setbuf(FILE*, char*)': '0',
    'int fflush(FILE*)': 'stdio.flush($0)',
    'int feof(FILE*) const': 'stdio.hasReachedEnd($0,$line)',
  },
};
