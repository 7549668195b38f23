source: |-
  #include <cstdio>
  #include <iostream>
  #include <stdexcept>
  using namespace std;
  int main() {
      try {
          throw runtime_error("broken");
      } catch (const logic_error&) {
          puts("logic");
      } catch (const exception& e) {
          cout << e.what() << endl;
      }
      return 0;
  }
stdout: |
  broken
