source: |-
  #include <iostream>
  #include <stack>
  #include <string>
  using namespace std;
  int main() {
      stack<string> s;
      s.push("a");
      s.push("b");
      auto copy = s;
      s.top() += "!";
      cout << s.top() << " " << copy.top() << endl;
      s.pop();
      cout << s.size() << endl;
      return 0;
  }
stdout: |
  b! b
  1
