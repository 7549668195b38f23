source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> v;
      v.reserve(9);
      for (int i = 0; i < 100; i++) v.push_back(i);
      v.pop_back();
      v.back()++;
      cout << v.size() << " " << v.front() << " " << v.back() << endl;
      v.clear();
      cout << v.empty() << endl;
      return 0;
  }
stdout: |
  99 0 99
  1
