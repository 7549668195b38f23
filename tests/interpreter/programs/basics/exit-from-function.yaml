source: |-
  #include <cstdlib>
  #include <iostream>
  using namespace std;
  void stop() {
      cout << "stop" << endl;
      exit(0);
  }
  int main() {
      stop();
      cout << "unreachable";
      return 0;
  }
stdout: |
  stop
