source: |-
  #include <iostream>
  using namespace std;
  int a[2][3][4];
  int main() {
      for (int i = 0; i < 2; i++)
          for (int j = 0; j < 3; j++)
              for (int k = 0; k < 4; k++) a[i][j][k] = i * 100 + j * 10 + k;
      cout << a[1][2][3] << " " << sizeof(a) << " " << sizeof(a[0]) << " " << sizeof(a[0][0])
           << endl;
      return 0;
  }
stdout: |
  123 96 48 16
