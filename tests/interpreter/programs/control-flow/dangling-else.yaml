source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 1, b = 0;
      if (a)
          if (b)
              cout << "both";
          else
              cout << "first";
      return 0;
  }
stdout: first
