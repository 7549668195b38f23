source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      int n;
      string s;
      cin >> n;
      getline(cin >> ws, s);
      cout << s << endl;
      return 0;
  }
stdin: |
  1

    two words
stdout: |
  two words
