/**
 * Algorithms as C++ templates, one function to a line. `I`, `J` and `O` are iterator types, `T` a
 * value type, `F` a callable, `G` a random engine and `C` a comparator.
 * A function that takes `C less` also gets a form
 * without it, in which `less(a, b)` is `a < b`.
 */
export const TEMPLATES_BY_HEADER: Record<string, string> = {
  utility: `
    void swap(T& a, T& b) { __exchange(a, b); }
    void __swapByCopy(T& a, T& b) { T copy = a; a = b; b = copy; }
    void swap(T (&a)[N], T (&b)[N]) { for (int i = 0; i < N; i++) swap(a[i], b[i]); }`,

  iterator: `
    auto begin(T& range) { return range.begin(); }
    T* begin(T (&array)[N]) { return array; }
    auto end(T& range) { return range.end(); }
    T* end(T (&array)[N]) { return array + N; }
    auto rbegin(T& range) { return range.rbegin(); }
    auto rend(T& range) { return range.rend(); }
    auto cbegin(const T& range) { return begin(range); }
    auto cend(const T& range) { return end(range); }
    unsigned long size(const T& range) { return range.size(); }
    unsigned long size(T (&array)[N]) { return N; }
    void advance(I& it, long n) { for (; n > 0; n--) ++it; for (; n < 0; n++) --it; }
    void advance(T*& it, long n) { it += n; }
    I next(I it, long n = 1) { advance(it, n); return it; }
    I prev(I it, long n = 1) { advance(it, -n); return it; }
    long distance(I first, I last) { long n = 0; for (; first != last; ++first) n++; return n; }
    long distance(T* first, T* last) { return last - first; }
    void __print(O out, const T& value) { out.__stream() << value << out.__delimiter(); }
    I& __readBits(I& in, T& bits) { string digits; for (in >> ws; digits.size() < bits.size() && (in.peek() | 1) == '1';) digits += in.get(); if (digits.empty()) in.__fail(); else bits = T(digits); return in; }
    vector<T> __collect(I first, I last, T*) { vector<T> all; for (; first != last; ++first) all.push_back(T(*first)); return all; }`,

  'basic algorithms': `
    T min(const T& a, const T& b, C less) { return less(b, a) ? b : a; }
    T max(const T& a, const T& b, C less) { return less(a, b) ? b : a; }
    T min(initializer_list<T> values) { return *min_element(values.begin(), values.end()); }
    T max(initializer_list<T> values) { return *max_element(values.begin(), values.end()); }
    T min(initializer_list<T> values, F before) { return *min_element(values.begin(), values.end(), before); }
    T max(initializer_list<T> values, F before) { return *max_element(values.begin(), values.end(), before); }
    pair<I, J> mismatch(I first, I last, J other) { while (first != last && *first == *other) ++first, ++other; return {first, other}; }
    void iter_swap(I a, J b) { swap(*a, *b); }
    void fill(I first, I last, const T& value) { for (; first != last; ++first) *first = value; }
    I fill_n(I first, long n, const T& value) { I last = next(first, n < 0 ? 0 : n); fill(first, last, value); return last; }
    O copy(I first, I last, O out) { for (; first != last; ++first, ++out) *out = *first; return out; }
    O copy_backward(I first, I last, O out) { while (first != last) *--out = *--last; return out; }
    bool equal(I first, I last, J other) { for (; first != last; ++first, ++other) if (!(*first == *other)) return false; return true; }
    bool equal(I first, I last, J other, F equals) { for (; first != last; ++first, ++other) if (!equals(*first, *other)) return false; return true; }
    bool equal(I first, I last, J other, J otherLast) { return distance(first, last) == distance(other, otherLast) && equal(first, last, other); }
    I lower_bound(I first, I last, const T& value, C less) { for (long n = distance(first, last); n > 0;) { I middle = next(first, n / 2); if (less(*middle, value)) { first = ++middle; n -= n / 2 + 1; } else n /= 2; } return first; }
    bool lexicographical_compare(I a, I aLast, J b, J bLast, C less) { for (; b != bLast; ++a, ++b) { if (a == aLast || less(*a, *b)) return true; if (less(*b, *a)) return false; } return false; }`,

  algorithm: `
    T __gcd(T a, T b) { while (b != 0) { T rest = a % b; a = b; b = rest; } return a; }
    T clamp(const T& value, const T& low, const T& high) { return value < low ? low : high < value ? high : value; }
    pair<T, T> minmax(const T& a, const T& b) { return b < a ? pair<T, T>(b, a) : pair<T, T>(a, b); }
    pair<T, T> minmax(initializer_list<T> values) { return {min(values), max(values)}; }
    I min_element(I first, I last, C less) { I best = first; for (; first != last; ++first) if (less(*first, *best)) best = first; return best; }
    I max_element(I first, I last, C less) { I best = first; for (; first != last; ++first) if (less(*best, *first)) best = first; return best; }
    pair<I, I> minmax_element(I first, I last, C less) { I low = first, high = first; for (; first != last; ++first) { if (less(*first, *low)) low = first; if (!(less(*first, *high))) high = first; } return {low, high}; }
    I upper_bound(I first, I last, const T& value, C less) { for (long n = distance(first, last); n > 0;) { I middle = next(first, n / 2); if (less(value, *middle)) n /= 2; else { first = ++middle; n -= n / 2 + 1; } } return first; }
    bool binary_search(I first, I last, const T& value) { I it = lower_bound(first, last, value); return it != last && !(value < *it); }
    bool binary_search(I first, I last, const T& value, F before) { I it = lower_bound(first, last, value, before); return it != last && !before(value, *it); }
    pair<I, I> equal_range(I first, I last, const T& value) { return {lower_bound(first, last, value), upper_bound(first, last, value)}; }
    bool is_sorted(I first, I last, C less) { for (I previous = first; first != last; previous = first, ++first) if (previous != first && less(*first, *previous)) return false; return true; }
    pair<I, I> equal_range(I first, I last, const T& value, F before) { return {lower_bound(first, last, value, before), upper_bound(first, last, value, before)}; }
    I is_sorted_until(I first, I last, C less) { for (I previous = first; first != last; previous = first, ++first) if (previous != first && less(*first, *previous)) break; return first; }
    bool is_heap(I first, I last, C less) { for (long i = 1; i < last - first; i++) { I parent = first + (i - 1) / 2; if (less(*parent, first[i])) return false; } return true; }
    bool is_permutation(I first, I last, J other) { J otherLast = next(other, distance(first, last)); for (I it = first; it != last; ++it) if (count(first, last, *it) != count(other, otherLast, *it)) return false; return true; }
    I partition_point(I first, I last, F test) { for (long n = distance(first, last); n > 0;) { I middle = next(first, n / 2); if (test(*middle)) { first = ++middle; n -= n / 2 + 1; } else n /= 2; } return first; }
    I find_first_of(I first, I last, J choice, J choiceLast) { while (first != last && find(choice, choiceLast, *first) == choiceLast) ++first; return first; }
    I find(I first, I last, const T& value) { while (first != last && !(*first == value)) ++first; return first; }
    I find_if(I first, I last, F test) { while (first != last && !test(*first)) ++first; return first; }
    I find_if_not(I first, I last, F test) { while (first != last && test(*first)) ++first; return first; }
    I adjacent_find(I first, I last) { for (; first != last; ++first) if (next(first) != last && *first == *next(first)) break; return first; }
    long count(I first, I last, const T& value) { long n = 0; for (; first != last; ++first) if (*first == value) n++; return n; }
    long count_if(I first, I last, F test) { long n = 0; for (; first != last; ++first) if (test(*first)) n++; return n; }
    bool all_of(I first, I last, F test) { for (; first != last; ++first) if (!test(*first)) return false; return true; }
    bool any_of(I first, I last, F test) { for (; first != last; ++first) if (test(*first)) return true; return false; }
    bool none_of(I first, I last, F test) { for (; first != last; ++first) if (test(*first)) return false; return true; }
    void for_each(I first, I last, F visit) { for (; first != last; ++first) visit(*first); }
    void generate(I first, I last, F create) { for (; first != last; ++first) *first = create(); }
    O generate_n(O out, long n, F create) { for (; n > 0; n--, ++out) *out = create(); return out; }
    O transform(I first, I last, O out, F change) { for (; first != last; ++first, ++out) *out = change(*first); return out; }
    O transform(I first, I last, J other, O out, F combine) { for (; first != last; ++first, ++other, ++out) *out = combine(*first, *other); return out; }
    O copy_n(I first, long n, O out) { return copy(first, next(first, n), out); }
    O copy_if(I first, I last, O out, F test) { for (; first != last; ++first) if (test(*first)) { *out = *first; ++out; } return out; }
    O reverse_copy(I first, I last, O out) { for (; first != last; ++out) *out = *--last; return out; }
    O rotate_copy(I first, I middle, I last, O out) { return copy(first, middle, copy(middle, last, out)); }
    O remove_copy(I first, I last, O out, const T& value) { for (; first != last; ++first) if (!(*first == value)) { *out = *first; ++out; } return out; }
    O remove_copy_if(I first, I last, O out, F test) { for (; first != last; ++first) if (!test(*first)) { *out = *first; ++out; } return out; }
    O unique_copy(I first, I last, O out) { for (I kept = first; first != last; ++first) if (kept == first || !(*kept == *first)) { kept = first; *out = *first; ++out; } return out; }
    void replace(I first, I last, const T& from, const T& to) { for (; first != last; ++first) if (*first == from) *first = to; }
    void replace_if(I first, I last, F test, const T& to) { for (; first != last; ++first) if (test(*first)) *first = to; }
    I remove(I first, I last, const T& value) { I out = first; for (; first != last; ++first) if (!(*first == value)) { *out = *first; ++out; } return out; }
    I remove_if(I first, I last, F test) { I out = first; for (; first != last; ++first) if (!test(*first)) { *out = *first; ++out; } return out; }
    I unique(I first, I last) { if (first == last) return last; I out = first; while (++first != last) if (!(*out == *first)) *++out = *first; return ++out; }
    I unique(I first, I last, F equals) { if (first == last) return last; I out = first; while (++first != last) if (!equals(*out, *first)) *++out = *first; return ++out; }
    void reverse(I first, I last) { for (; first != last && first != --last; ++first) swap(*first, *last); }
    I rotate(I first, I middle, I last) { reverse(first, middle); reverse(middle, last); reverse(first, last); return next(first, distance(middle, last)); }
    I partition(I first, I last, F test) { for (;; ++first) { while (first != last && test(*first)) ++first; while (first != last && first != --last && !test(*last)); if (first == last) return first; swap(*first, *last); } }
    I stable_partition(I first, I last, F test) { if (first == last) return first; auto value = *first; vector<decltype(value)> rest; I out = first; for (; first != last; ++first) { if (test(*first)) { *out = *first; ++out; } else rest.push_back(*first); } copy(rest.begin(), rest.end(), out); return out; }
    I search(I first, I last, J part, J partLast) { for (;; ++first) { I a = first; J b = part; while (b != partLast && a != last && *a == *b) ++a, ++b; if (b == partLast) return first; if (a == last) return last; } }
    J swap_ranges(I first, I last, J other) { for (; first != last; ++first, ++other) swap(*first, *other); return other; }
    void random_shuffle(I first, I last) { for (long i = 1; i < last - first; i++) swap(first[i], first[rand() % (i + 1)]); }
    unsigned long __drawUpTo(G& engine, unsigned long limit) { unsigned long range = engine.max() - engine.min(), value; if (range == limit) return engine() - engine.min(); if (range < limit) { for (;;) { unsigned long high = (range + 1) * __drawUpTo(engine, limit / (range + 1)); value = high + (engine() - engine.min()); if (value <= limit && value >= high) return value; } } if (engine.min() == 0) return __drawByProduct(engine, limit + 1); unsigned long scale = range / (limit + 1); do value = engine() - engine.min(); while (value >= (limit + 1) * scale); return value / scale; }
    unsigned long __drawByProduct(G& engine, unsigned long count) { int bitCount = engine.max() > 4294967295u ? 64 : 32; unsigned long threshold = (-count & engine.max()) % count; for (;;) { unsigned __int128 product = (unsigned __int128)engine() * count; if ((product & engine.max()) >= threshold) return product >> bitCount; } }
    void shuffle(I first, I last, G&& engine) { unsigned long n = last - first, i = 1; if (n == 0) return; if ((engine.max() - engine.min()) / n < n) for (; i < n; i++) swap(first[i], first[__drawUpTo(engine, i)]); else if (n % 2 == 0) swap(first[i++], first[__drawUpTo(engine, 1)]); for (; i < n; i += 2) { unsigned long both = __drawUpTo(engine, (i + 1) * (i + 2) - 1); swap(first[i], first[both / (i + 2)]); swap(first[i + 1], first[both % (i + 2)]); } }
    O merge(I a, I aLast, J b, J bLast, O out, C less) { for (; a != aLast && b != bLast; ++out) *out = less(*b, *a) ? *b++ : *a++; return copy(b, bLast, copy(a, aLast, out)); }
    void inplace_merge(I first, I middle, I last) { stable_sort(first, last); }
    void inplace_merge(I first, I middle, I last, F before) { stable_sort(first, last, before); }
    bool includes(I a, I aLast, J b, J bLast) { for (; b != bLast; ++a) { if (a == aLast || *b < *a) return false; if (!(*a < *b)) ++b; } return true; }
    O set_union(I a, I aLast, J b, J bLast, O out) { for (; a != aLast && b != bLast; ++out) { if (*b < *a) *out = *b++; else { if (!(*a < *b)) ++b; *out = *a++; } } return copy(b, bLast, copy(a, aLast, out)); }
    O set_intersection(I a, I aLast, J b, J bLast, O out) { while (a != aLast && b != bLast) { if (*a < *b) ++a; else if (*b < *a) ++b; else { *out = *a++; ++out; ++b; } } return out; }
    O set_symmetric_difference(I a, I aLast, J b, J bLast, O out) { while (a != aLast && b != bLast) { if (*a < *b) { *out = *a++; ++out; } else if (*b < *a) { *out = *b++; ++out; } else ++a, ++b; } return copy(b, bLast, copy(a, aLast, out)); }
    O set_difference(I a, I aLast, J b, J bLast, O out) { while (a != aLast && b != bLast) { if (*a < *b) { *out = *a++; ++out; } else { if (!(*b < *a)) ++a; ++b; } } return copy(a, aLast, out); }`,

  cstdlib: `
    void qsort(T* first, long count, long size, F compare) { stable_sort(first, first + count, [&](T& a, T& b) { return compare(&a, &b) < 0; }); }
    void qsort(T (*rows)[N], long count, long size, F compare) { vector<long> order(count); iota(order.begin(), order.end(), 0); stable_sort(order.begin(), order.end(), [&](long a, long b) { return compare(rows[a], rows[b]) < 0; }); vector<T> sorted; for (long row : order) sorted.insert(sorted.end(), rows[row], rows[row] + N); for (long i = 0; i < count * N; i++) rows[i / N][i % N] = sorted[i]; }
    T* bsearch(const K* key, T* first, long count, long size, F compare) { for (long low = 0; low < count;) { long middle = (low + count) / 2; int order = compare(key, first + middle); if (order == 0) return first + middle; if (order < 0) count = middle; else low = middle + 1; } return nullptr; }
    T* realloc(T* block, long size) { T* resized = (T*)malloc(size); copy_n(block, min<long>(__getBlockLength(block), size / sizeof(T)), resized); free(block); return resized; }`,

  numeric: `
    T accumulate(I first, I last, T total) { for (; first != last; ++first) total = total + *first; return total; }
    T accumulate(I first, I last, T total, F combine) { for (; first != last; ++first) total = combine(total, *first); return total; }
    T inner_product(I first, I last, J other, T total) { for (; first != last; ++first, ++other) total = total + *first * *other; return total; }
    void iota(I first, I last, T value) { for (; first != last; ++first) *first = value++; }
    O partial_sum(I first, I last, O out) { if (first == last) return out; auto total = *first; *out = total; while (++first != last) *++out = total = total + *first; return ++out; }
    O adjacent_difference(I first, I last, O out) { if (first == last) return out; auto previous = *first; *out = previous; while (++first != last) { auto value = *first; *++out = value - previous; previous = value; } return ++out; }
    auto gcd(I a, J b) { return __gcd<decltype(a + b)>(a < 0 ? -a : a, b < 0 ? -b : b); }
    auto lcm(I a, J b) { auto product = a == 0 ? 0 : a / gcd(a, b) * b; return product < 0 ? -product : product; }`,
};
