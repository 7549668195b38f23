source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> v = {1, 2, 3, 4};
      v.insert(v.begin() + 1, 9);
      v.insert(v.end(), 2, 0);
      v.erase(v.begin());
      v.erase(v.begin() + 1, v.begin() + 3);
      for (auto element : v) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  9 4 0 0 
