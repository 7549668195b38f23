source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int n = 3;
      while (int k = n--) cout << k;
      if (int z = n + 1)
          cout << "nonzero";
      else
          cout << z;
      return 0;
  }
stdout: "3210"
