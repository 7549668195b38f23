source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a[] = {1, 2, 3};
      for (int x : a) x *= 5;
      for (int& x : a) x *= 2;
      for (const auto& x : a) cout << x << ' ';
      return 0;
  }
stdout: "2 4 6 "
