source: |
  #include <iostream>
  using namespace std;
  int main() {
      int *value = new (int)(7);
      cout << *value << endl;
  }
stdout: |
  7
