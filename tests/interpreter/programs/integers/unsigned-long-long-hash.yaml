source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      unsigned long long h = 0;
      for (char c : string("the quick brown fox")) h = h * 131 + c;
      cout << h << " " << (h >> 60) << " " << h % 1000 << endl;
      return 0;
  }
stdout: |
  2752335455934361395 2 395
