source: |-
  #include <iostream>
  using namespace std;
  struct Tracer {
      int id;
      Tracer(int n) : id(n) { cout << "+" << id << " "; }
      ~Tracer() { cout << "-" << id << " "; }
  };
  struct Owner {
      Tracer first, second;
      Owner() : second(2), first(1) { cout << "owner "; }
      ~Owner() { cout << "~owner "; }
  };
  int main() {
      Owner o;
      return 0;
  }
stdout: "+1 +2 owner ~owner -2 -1 "
