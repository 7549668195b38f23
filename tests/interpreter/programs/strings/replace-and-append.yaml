source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "hello world";
      s.replace(0, 5, "bye");
      s.append("!!").append(2, '?');
      cout << s << endl;
      s.assign(2, 'z');
      cout << s << endl;
      return 0;
  }
stdout: |
  bye world!!??
  zz
