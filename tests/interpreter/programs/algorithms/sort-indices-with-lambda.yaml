source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  int main() {
      int score[] = {70, 90, 80}, order[] = {0, 1, 2};
      sort(order, order + 3, [&](int a, int b) { return score[a] > score[b]; });
      for (auto element : order) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  1 2 0 
