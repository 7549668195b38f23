source: |-
  #include <bits/stdc++.h>
  using namespace std;
  struct Item {
      int weight, id;
  } items[5];
  int itemCount;
  int main() {
      items[++itemCount] = {7, itemCount};
      cout << items[1].id << endl;
  }
stdout: |
  1
