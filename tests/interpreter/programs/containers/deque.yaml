source: |-
  #include <algorithm>
  #include <deque>
  #include <iostream>
  using namespace std;
  int main() {
      deque<int> d;
      for (int i = 0; i < 20; i++) i % 2 ? d.push_back(i) : d.push_front(i);
      d.pop_front();
      d.pop_back();
      cout << d.front() << " " << d.back() << " " << d[3] << endl;
      sort(d.begin(), d.end());
      for (auto element : d) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  16 17 10
  0 1 2 3 4 5 6 7 8 9 10 11 12 13 14 15 16 17 
