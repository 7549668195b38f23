source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    int values[] = {3, 0, -2};
    transform(values, values + 3, values, negate<int>());
    cout << values[0] << " " << count_if(values, values + 3, logical_not<int>()) << endl;
  }
stdout: |
  -3 1
