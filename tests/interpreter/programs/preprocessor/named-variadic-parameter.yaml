source: |
  #include <iostream>
  using namespace std;
  #define PRINT(format, values...) printf(format, ##values)
  int main() {
      PRINT("%d %d", 1, 2);
      PRINT("\n");
  }
stdout: |
  1 2
