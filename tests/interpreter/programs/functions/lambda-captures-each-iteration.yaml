source: |-
  #include <functional>
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<function<int()>> calls;
      for (int i = 0; i < 3; i++) calls.push_back([i] { return i * i; });
      for (auto& f : calls) cout << f() << endl;
      return 0;
  }
stdout: |
  0
  1
  4
