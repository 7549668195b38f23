/** Standard names that the runner lacks. Using one is valid C++, so it must not read as a mistake. */

const TYPE_NAMES = new Set(
  `allocator any atomic auto_ptr basic_string bernoulli_distribution binary_function
  chrono complex condition_variable default_random_engine div_t divides enable_if filebuf
  forward_list future hash ios_base_failure is_same istream_iterator istreambuf_iterator
  iterator_traits locale lock_guard logical_and logical_or minstd_rand modulus mt19937 mt19937_64
  mutex negate normal_distribution not_equal_to nullptr_t optional random_device
  ranges ratio regex reverse_iterator shared_ptr smatch span streambuf string_view this_thread thread
  tm type_info u16string u32string uniform_int_distribution uniform_real_distribution unique_lock
  unique_ptr va_list valarray variant views weak_ptr wstring make_shared make_unique
  __gnu_cxx __gnu_pbds bad_cast bad_exception system_error intmax_t uintmax_t intptr_t uintptr_t
  int_fast32_t int_fast64_t uint_fast32_t uint_fast64_t`.split(/\s+/)
);

const OTHER_NAMES = new Set(
  `acosh asinh atanh atexit bind bsearch cref clamp copysign difftime div erf errno exchange fdim
  ferror find_end find_first_of fma forward frexp fseek ftell generate_n getenv gmtime ignore
  is_heap is_partitioned is_permutation is_sorted_until isascii ldiv lgamma localtime logb lrint
  llrint make_reverse_iterator memchr bzero mismatch mktime move_backward nan NAN nextafter
  nothrow partial_sort_copy partition_point perror quoted random rbegin realloc
  reduce ref remainder remove_copy remove_copy_if rename rend replace_copy rewind rotate_copy
  search_n set_symmetric_difference setlocale shuffle signbit sleep stable_partition
  strdup strerror strftime strncasecmp strnlen strpbrk strtof strtoul strtoull swab terminate tgamma
  toascii unique_copy usleep wcin wcout front_inserter cbegin cend
  LDBL_MAX LDBL_MIN DBL_DIG FLT_DIG SEEK_SET SEEK_END`.split(/\s+/)
);

export function isUnsupportedTypeName(name: string): boolean {
  return TYPE_NAMES.has(name);
}

export function isUnsupportedName(name: string): boolean {
  return TYPE_NAMES.has(name) || OTHER_NAMES.has(name) || name.startsWith('__');
}
