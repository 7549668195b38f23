source: |-
  #include <iostream>
  using namespace std;
  struct Tracer {
      int id;
      Tracer(int n) : id(n) { cout << "+" << id << " "; }
      ~Tracer() { cout << "-" << id << " "; }
  };
  int work() {
      for (int i = 0;; i++) {
          Tracer t(i);
          if (i == 0) continue;
          if (i == 1) break;
      }
      Tracer t(9);
      return 7;
  }
  int main() {
      int r = work();
      cout << r << endl;
      return 0;
  }
stdout: |
  +0 -0 +1 -1 +9 -9 7
