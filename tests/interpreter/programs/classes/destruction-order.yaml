source: |-
  #include <iostream>
  using namespace std;
  struct Tracer {
      int id;
      Tracer(int n) : id(n) { cout << "+" << id << " "; }
      ~Tracer() { cout << "-" << id << " "; }
  };
  int main() {
      Tracer a(1);
      {
          Tracer b(2), c(3);
      }
      Tracer d(4);
      return 0;
  }
stdout: "+1 +2 +3 -3 -2 +4 -4 -1 "
