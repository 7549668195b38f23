source: |-
  #include <bits/stdc++.h>
  using namespace std;
  class Failure : exception {};
  int main() {
      try {
          throw Failure();
      } catch (exception &) {
          cout << "base" << endl;
      } catch (...) {
          cout << "any" << endl;
      }
      return 0;
  }
stdout: |
  any
