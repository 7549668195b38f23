source: |-
  #include <iostream>
  using namespace std;
  #define DUMP(x) cout << #x << "=" << (x) << endl
  #define JOIN(a, b) a##b
  int main() {
      int value1 = 4;
      DUMP(value1 + 1);
      cout << JOIN(value, 1) << endl;
      return 0;
  }
stdout: |
  value1 + 1=5
  4
