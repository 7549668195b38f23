source: |
  #include <bits/stdc++.h>
  using namespace std;
  int compareInts(const void* a, const void* b) { return *(const int*)a - *(const int*)b; }
  int main() {
    int primes[] = {2, 3, 5, 7, 11};
    for (int key = 6; key <= 7; key++) {
      int* found = (int*)bsearch(&key, primes, 5, sizeof(int), compareInts);
      cout << (found ? found - primes : -1) << endl;
    }
  }
stdout: |
  -1
  3
