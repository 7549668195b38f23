source: |-
  #include <iostream>
  #include <string>
  #include <vector>
  using namespace std;
  int main() {
      for (int i = 0; i < 3; i++) {
          int a[2] = {};
          string s;
          vector<int> v;
          a[1] += i;
          s += 'x';
          v.push_back(i);
          cout << a[1] << " " << s << " " << v.size() << endl;
      }
      return 0;
  }
stdout: |
  0 x 1
  1 x 1
  2 x 1
