source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      map<char, int> counts{{'a', 1}, {'b', 2}};
      for (map<char, int>::reverse_iterator it = counts.rbegin(); it != counts.rend(); ++it)
          cout << it->first;
  }
stdout: ba
