source: |-
  #include <cstdio>
  #include <iostream>
  #include <string>
  using namespace std;
  void show(int) {
      puts("int");
  }
  void show(double) {
      puts("double");
  }
  void show(char) {
      puts("char");
  }
  void show(long long) {
      puts("long long");
  }
  void show(string) {
      puts("string");
  }
  int main() {
      show(1);
      show(1.f);
      show('a');
      show('a' + 1);
      show(true);
      show(1LL);
      show("s");
      return 0;
  }
stdout: |
  int
  double
  char
  int
  int
  long long
  string
