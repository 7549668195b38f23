source: |-
  #include <iostream>
  using namespace std;
  struct Tracer {
      int id;
      Tracer(int n) : id(n) { cout << "+" << id << " "; }
      ~Tracer() { cout << "-" << id << " "; }
  };
  void fail() {
      Tracer t(2);
      throw 0;
  }
  int main() {
      try {
          Tracer t(1);
          fail();
      } catch (int) {
          cout << "caught";
      }
      return 0;
  }
stdout: +1 +2 -2 -1 caught
