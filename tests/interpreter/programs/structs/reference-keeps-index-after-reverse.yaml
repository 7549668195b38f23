source: |-
  #include <bits/stdc++.h>
  using namespace std;
  struct Item {
      int weight;
  };
  int main() {
      Item items[3] = {{1}, {2}, {3}};
      Item& first = items[0];
      reverse(items, items + 3);
      cout << first.weight << endl;
  }
stdout: |
  3
