source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int count = 1, max = 2, min = 3, left = 4, right = 5, time = 6, size = 7, next = 8,
          y1 = 9;
      cout << count + max + min + left + right + time + size + next + y1 << endl;
      return 0;
  }
stdout: |
  45
