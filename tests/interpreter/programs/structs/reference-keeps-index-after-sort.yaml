source: |-
  #include <bits/stdc++.h>
  using namespace std;
  struct Item {
      int weight;
  };
  bool isLighter(Item a, Item b) { return a.weight < b.weight; }
  int main() {
      Item items[3] = {{3}, {1}, {2}};
      Item* first = &items[0];
      Item& last = items[2];
      sort(items, items + 3, isLighter);
      cout << first->weight << " " << last.weight << endl;
  }
stdout: |
  1 3
