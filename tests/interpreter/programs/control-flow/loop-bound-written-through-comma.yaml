source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    int calls = 0, bound = 9, rounds = 0;
    for (int i = 0; i < bound; i++) (calls, bound) = 3, rounds++;
    cout << rounds << endl;
  }
stdout: |
  3
