source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int** m = new int*[2];
      for (int i = 0; i < 2; i++) {
          m[i] = new int[2];
          m[i][1] = i + 5;
      }
      cout << m[1][1] << " " << *(*m + 1) << endl;
      for (int i = 0; i < 2; i++) delete[] m[i];
      delete[] m;
      return 0;
  }
stdout: |
  6 5
