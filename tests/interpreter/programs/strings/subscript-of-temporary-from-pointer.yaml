source: |
  #include <iostream>
  using namespace std;
  int main() {
      char text[] = "abc";
      cout << (string(&text[1])[1]) << endl;
  }
stdout: |
  c
