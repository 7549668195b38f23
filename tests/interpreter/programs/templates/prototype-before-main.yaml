source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <typename T> T findLargest(T values[], int count = 2);
  int main() {
    double heights[] = {1.2, 1.5, 1.9};
    cout << findLargest(heights) << " " << findLargest(heights, 3) << endl;
  }
  template <class Value>
  Value findLargest(Value* values, int count) { return *max_element(values, values + count); }
stdout: |
  1.5 1.9
