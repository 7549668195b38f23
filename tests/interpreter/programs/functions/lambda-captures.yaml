source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 1;
      auto byValue = [=]() { return a; };
      auto byReference = [&]() { return a; };
      a = 2;
      cout << byValue() << " " << byReference() << endl;
      return 0;
  }
stdout: |
  1 2
