source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      vector<unsigned> counts{0};
      vector<long long> totals{3};
      vector<double> weights{2};
      cout << counts.size() << " " << totals.size() << " " << weights.size() << endl;
  }
stdout: |
  1 1 1
