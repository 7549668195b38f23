source: |
  #include <bits/stdc++.h>
  using namespace std;
  struct Engine {
    int power = 90;
    int getPower() const { return power; }
  };
  int measure(const Engine& engine) { return engine.power; }
  class Car : Engine {
  public:
    int getSpeed() { return getPower() + power + measure(*this); }
  };
  int main() {
    Car car, copy = car;
    cout << copy.getSpeed() << endl;
  }
stdout: |
  270
