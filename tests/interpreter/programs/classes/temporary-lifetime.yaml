source: |-
  #include <iostream>
  using namespace std;
  struct Tracer {
      int id;
      Tracer(int n) : id(n) { cout << "+" << id << " "; }
      ~Tracer() { cout << "-" << id << " "; }
  };
  int main() {
      Tracer(1);
      cout << "between ";
      int id = Tracer(2).id;
      cout << id << ' ';
      return 0;
  }
stdout: "+1 -1 between +2 -2 2 "
