source: |-
  #include <iostream>
  using namespace std;
  class Square {
  public:
      Square(int s);
      int area();

  private:
      int side;
  };
  Square::Square(int s) {
      side = s;
  }
  int Square::area() {
      return side * side;
  }
  int main() {
      cout << Square(4).area() << endl;
      return 0;
  }
stdout: |
  16
