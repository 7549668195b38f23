source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    vector<int> v = {5, 2, 7, 4, 1, 8};
    auto isEven = [](int x) { return x % 2 == 0; };
    auto middle = stable_partition(v.begin(), v.end(), isEven);
    for (int x : v) cout << x;
    cout << " " << middle - v.begin() << *partition_point(v.begin(), v.end(), isEven) << endl;
  }
stdout: |
  248571 35
