source: |-
  #include <iostream>
  #include <unordered_map>
  using namespace std;
  int main() {
      unordered_map<long long, int> m;
      m[1LL << 60]++;
      m[(1LL << 60) + 1]++;
      m[(1LL << 60) / (1LL << 58)]++;
      m[4]++;
      cout << m.size() << " " << m[4] << endl;
      return 0;
  }
stdout: |
  3 2
