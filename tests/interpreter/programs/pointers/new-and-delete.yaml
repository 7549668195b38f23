source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int* p = new int(7);
      double* d = new double();
      cout << *p << " " << *d << endl;
      delete p;
      delete d;
      p = nullptr;
      delete p;
      return 0;
  }
stdout: |
  7 0
