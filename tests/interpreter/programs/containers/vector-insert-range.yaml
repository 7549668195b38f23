source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> a = {1, 2}, b = {3, 4};
      a.insert(a.end(), b.begin(), b.end());
      a.insert(a.begin(), {8, 9});
      for (auto element : a) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  8 9 1 2 3 4 
