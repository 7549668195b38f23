source: |-
  #include <iostream>
  using namespace std;
  int volume(int a, int b = 2, int c = 3) {
      return a * b * c;
  }
  int main() {
      cout << volume(1) << " " << volume(1, 5) << " " << volume(1, 5, 7) << endl;
      return 0;
  }
stdout: |
  6 15 35
