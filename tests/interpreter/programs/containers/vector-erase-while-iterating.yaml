source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> v = {1, 2, 2, 3, 4};
      for (auto it = v.begin(); it != v.end();)
          if (*it % 2 == 0)
              it = v.erase(it);
          else
              ++it;
      for (auto element : v) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  1 3 
