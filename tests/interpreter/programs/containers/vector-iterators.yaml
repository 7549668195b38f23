source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> v = {1, 2, 3};
      for (vector<int>::iterator it = v.begin(); it != v.end(); ++it) *it *= 2;
      for (auto it = v.rbegin(); it != v.rend(); it++) cout << *it;
      cout << v.end() - v.begin() << " " << *(v.end() - 1) << " " << v.begin()[1] << endl;
      return 0;
  }
stdout: |
  6423 6 4
