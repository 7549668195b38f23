source: |-
  #include <iostream>
  using namespace std;
  struct Counter {
      int n;
      Counter& operator++() {
          n++;
          return *this;
      }
      Counter operator++(int) {
          Counter old = *this;
          n++;
          return old;
      }
  };
  int main() {
      Counter c = {0};
      Counter d = c++;
      ++c;
      cout << c.n << " " << d.n << endl;
      return 0;
  }
stdout: |
  2 0
