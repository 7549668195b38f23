source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int compareIntegers(const void* a, const void* b) { return *(int*)a - *(int*)b; }
  int main() {
      int values[5] = {4, 2, 5, 1, 3};
      qsort(values, 5, sizeof(int), compareIntegers);
      for (int value : values) cout << value << " ";
  }
stdout: "1 2 3 4 5 "
