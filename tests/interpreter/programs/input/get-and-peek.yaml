source: |-
  #include <iostream>
  using namespace std;
  int main() {
      char c;
      cin.get(c);
      cout << c << " " << cin.peek() << endl;
      cout << cin.get() << endl;
      while (cin.get(c)) cout << (int)c << endl;
      return 0;
  }
stdin: |
  a b
stdout: |
  a 32
  32
  98
  10
