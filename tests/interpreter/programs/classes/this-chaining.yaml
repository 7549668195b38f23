source: |-
  #include <iostream>
  using namespace std;
  struct Sum {
      int n = 0;
      Sum& add(int n) {
          this->n += n;
          return *this;
      }
  };
  int main() {
      Sum s;
      s.add(1).add(2);
      cout << s.n << endl;
      return 0;
  }
stdout: |
  3
