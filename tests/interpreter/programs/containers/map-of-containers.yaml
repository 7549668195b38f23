source: |-
  #include <iostream>
  #include <map>
  #include <string>
  #include <vector>
  using namespace std;
  int main() {
      map<string, vector<int>> m;
      m["a"].push_back(1);
      map<int, map<int, int>> n;
      n[1][2]++;
      auto copy = m;
      copy["a"][0] = 5;
      cout << m["a"][0] << " " << n[1][2] << endl;
      return 0;
  }
stdout: |
  1 1
