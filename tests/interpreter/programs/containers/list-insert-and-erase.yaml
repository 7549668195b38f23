source: |-
  #include <iostream>
  #include <list>
  using namespace std;
  int main() {
      list<int> l = {1, 2, 3};
      auto it = l.begin();
      advance(it, 1);
      l.insert(it, 9);
      it = l.erase(it);
      l.push_front(*it);
      l.pop_back();
      for (auto element : l) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  3 1 9 
