source: |-
  #include "iostream"
  using namespace std;
  int main() {
      cout << 1 << endl;
  }
stdout: |
  1
