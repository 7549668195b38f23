/** Standard names that the runner lacks. Using one is valid C++, so it must not read as a mistake. */

const TYPE_NAMES = new Set(
  `__gnu_cxx __gnu_pbds allocator any atomic auto_ptr back_insert_iterator bad_cast
  bad_exception basic_istream basic_ostream basic_string bernoulli_distribution
  binary_function boyer_moore_horspool_searcher boyer_moore_searcher char_traits
  chrono complex condition_variable default_searcher div_t enable_if filebuf
  forward_list future hash insert_iterator intptr_t ios_base_failure is_integral
  is_same istream_iterator istreambuf_iterator iterator_traits locale lock_guard
  make_shared make_unique minstd_rand mutex normal_distribution nullptr_t optional
  ostreambuf_iterator ranges ratio regex remove_reference reverse_iterator shared_ptr
  smatch span streambuf string_view system_error this_thread thread tm tr1 type_info
  u16string u32string uintptr_t unary_function uniform_real_distribution unique_lock
  unique_ptr va_list valarray variant views weak_ptr wstring`.split(/\s+/)
);

const OTHER_NAMES = new Set(
  `asctime atexit bind bind1st bind2nd bzero cref ctime div drand48 erf erfc errno
  exchange ferror find_end fma forward frexp frexpl front_inserter fseek ftell getenv
  gmtime ignore is_partitioned ldiv lgamma localtime logb make_reverse_iterator memchr
  mktime move_backward NAN nan nextafter not1 nothrow partial_sort_copy perror ptr_fun
  quoted reduce ref remainder rename replace_copy replace_copy_if rewind search_n
  setlocale sleep strdup strerror strftime strnlen strpbrk swab terminate tgamma
  uninitialized_copy usleep vprintf wcin wcout`.split(/\s+/)
);

/** Dev-C++ on Windows has these, so textbooks use them, but g++ on Linux rejects them. */
const WINDOWS_NAME =
  /^(_?(itoa|ltoa|strlwr|strupr|strrev|stricmp|strcmpi|getche?|kbhit)|Sleep|__int64|(scanf|printf|gets|str\w+)_s)$/;

export function isWindowsName(name: string): boolean {
  return WINDOWS_NAME.test(name);
}

export function isUnsupportedTypeName(name: string): boolean {
  return TYPE_NAMES.has(name);
}

const MACRO_NAME = /^(__|(FLT|L?DBL|SEEK|U?INT(\d+|MAX|PTR)|TMP|FILENAME)_[A-Z\d_]+$)/;

export function isUnsupportedName(name: string): boolean {
  return TYPE_NAMES.has(name) || OTHER_NAMES.has(name) || MACRO_NAME.test(name);
}
