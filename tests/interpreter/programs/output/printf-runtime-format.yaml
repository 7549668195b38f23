source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      for (int i = 0; i < 3; i++) printf(i ? ", %d" : "%d", i);
      const char* format = " %s\n";
      int n = printf(format, "end");
      cout << n << endl;
      return 0;
  }
stdout: |
  0, 1, 2 end
  5
