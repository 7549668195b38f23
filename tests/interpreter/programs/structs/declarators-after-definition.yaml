source: |-
  #include <iostream>
  using namespace std;
  struct Item {
      int weight, value;
  } items[3], best = {1, 2};
  int main() {
      items[1] = best;
      items[2] = {5, 6};
      best.value = 0;
      cout << items[0].value << " " << items[1].value << " " << items[2].weight << endl;
      return 0;
  }
stdout: |
  0 2 5
