source: |
  #include <bits/stdc++.h>
  using namespace std;
  void memset(int values[], int count) { memset(values, 0, count * sizeof(int)); }
  int main() {
    int values[] = {4, 5, 6};
    memset(values, 2);
    cout << values[0] << values[1] << values[2] << endl;
  }
stdout: |
  006
