source: |
  #include <bits/stdc++.h>
  using namespace std;
  int used = 0;
  int takeNext() { return ++used; }
  int main() {
    vector<int> slots(3);
    slots[used] = takeNext();
    cout << slots[0] << slots[1] << endl;
  }
stdout: |
  10
