source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  int main() {
      int a[] = {4, 5, 4, 7};
      auto isOdd = [](int x) { return x % 2 == 1; };
      cout << find(a, a + 4, 7) - a << " " << (find(a, a + 4, 0) == a + 4) << " "
           << count(a, a + 4, 4) << " " << count_if(a, a + 4, isOdd) << " "
           << *find_if(a, a + 4, isOdd) << endl;
      return 0;
  }
stdout: |
  3 1 2 2 5
