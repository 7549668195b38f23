source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int n;
      char s[20];
      cin >> n;
      cin.ignore();
      cin.getline(s, 20);
      cout << s << endl;
      return 0;
  }
stdin: |
  1
  ab cd
stdout: |
  ab cd
