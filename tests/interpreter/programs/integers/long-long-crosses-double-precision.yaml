source: |-
  #include <iostream>
  using namespace std;
  int main() {
      long long x = 9007199254740990;
      for (int i = 0; i < 5; i++) cout << ++x << endl;
      x -= 10;
      cout << x << " " << (x == 9007199254740985) << endl;
      return 0;
  }
stdout: |
  9007199254740991
  9007199254740992
  9007199254740993
  9007199254740994
  9007199254740995
  9007199254740985 1
