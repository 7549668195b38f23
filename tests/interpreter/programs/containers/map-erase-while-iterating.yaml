source: |-
  #include <iostream>
  #include <map>
  using namespace std;
  int main() {
      map<int, int> m;
      for (int i = 0; i < 6; i++) m[i] = i;
      for (auto it = m.begin(); it != m.end();)
          if (it->second % 2)
              m.erase(it++);
          else
              ++it;
      cout << m.erase(2) << endl;
      cout << m.erase(3) << endl;
      cout << m.size() << endl;
      return 0;
  }
stdout: |
  1
  0
  2
