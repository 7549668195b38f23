source: |-
  #include <iostream>
  using namespace std;
  class Animal {
  protected:
      int legs = 4;

  public:
      void describe() { cout << legs; }
  };
  class Bird : public Animal {
  public:
      Bird() { legs = 2; }
      void describe() {
          cout << "bird ";
          Animal::describe();
      }
  };
  int main() {
      Bird b;
      b.describe();
      return 0;
  }
stdout: bird 2
