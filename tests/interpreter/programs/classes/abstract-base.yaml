source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  struct Shape {
      virtual double area() const = 0;
      virtual ~Shape() { cout << "~Shape "; }
  };
  struct Square : Shape {
      double area() const { return 4; }
      ~Square() { cout << "~Square "; }
  };
  int main() {
      vector<Shape*> shapes = {new Square};
      for (Shape* s : shapes) {
          cout << s->area() << endl;
          delete s;
      }
      return 0;
  }
stdout: |-
  4
  ~Square ~Shape 
