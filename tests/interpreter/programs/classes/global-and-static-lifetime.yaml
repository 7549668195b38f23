source: |-
  #include <iostream>
  using namespace std;
  struct Tracer {
      int id;
      Tracer(int n) : id(n) { cout << "+" << id << " "; }
      ~Tracer() { cout << "-" << id << " "; }
  };
  Tracer global(1);
  void use() {
      static Tracer once(2);
  }
  int main() {
      Tracer local(3);
      use();
      use();
      return 0;
  }
stdout: "+1 +3 +2 -3 -2 -1 "
