source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      int n;
      string a, b;
      cin >> n;
      getline(cin, a);
      getline(cin, b);
      cout << "[" << a << "][" << b << "]";
      return 0;
  }
stdin: |
  2
  hello world
stdout: "[][hello world]"
