source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s;
      s.push_back('a');
      s.push_back('b');
      s.back() = 'c';
      cout << s.front() << " " << s.at(1) << endl;
      s.pop_back();
      cout << s << endl;
      s.clear();
      cout << s.empty() << endl;
      return 0;
  }
stdout: |
  a c
  a
  1
