source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> v = {1, 2, 3};
      v.resize(1);
      v.resize(3);
      v.resize(4, 9);
      for (auto element : v) cout << element << " ";
      cout << endl;
      v.assign(2, 5);
      for (auto element : v) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  1 0 0 9 
  5 5 
