source: |-
  #include <iostream>
  using namespace std;
  int a[3];
  int& at(int i) {
      return a[i];
  }
  int main() {
      at(1) = 5;
      at(1)++;
      int copy = at(1);
      copy++;
      cout << a[1] << endl;
      return 0;
  }
stdout: |
  6
