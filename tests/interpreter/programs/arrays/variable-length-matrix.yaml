source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      int n, m;
      cin >> n >> m;
      long long a[n][m];
      memset(a, 0, sizeof a);
      a[1][2] = 7;
      cout << a[1][2] << " " << a[0][1] << " " << sizeof(a) << endl;
      return 0;
  }
stdin: 2 3
stdout: |
  7 0 48
