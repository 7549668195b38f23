standard: c++17
source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    int a[] = {9, 4, 7, 1}, b[] = {9, 4, 1, 7};
    cout << is_heap(a, a + 4) << is_heap(b, b + 4) << is_permutation(a, a + 4, b) << endl;
    cout << *mismatch(a, a + 4, b).second << *find_first_of(a, a + 4, b + 2, b + 4) << endl;
    cout << *is_sorted_until(a, a + 4, greater<int>()) << clamp(a[0], 1, 5) << endl;
    cout << equal(a, a + 2, b, b + 3) << equal(a, a + 3, b, greater_equal<int>()) << endl;
  }
stdout: |
  101
  17
  75
  01
