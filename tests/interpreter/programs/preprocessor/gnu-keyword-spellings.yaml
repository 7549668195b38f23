source: |
  #include <iostream>
  using namespace std;
  __inline int readFirst(const int *__restrict values) { return values[0]; }
  int main() {
      __typeof(int) values[] = {4};
      cout << readFirst(values) << endl;
  }
stdout: |
  4
