source: |
  #include <iostream>
  using namespace std;
  #define REPEAT(i, n) for (int (i) = 0; (i) < (n); (i)++)
  int main() {
      int (total) = 0;
      REPEAT(k, 4) total += k;
      cout << total << endl;
  }
stdout: |
  6
