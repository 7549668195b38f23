source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      int* pointer = NULL;
      int count = NULL;
      cout << (pointer == 0) << (NULL == 0) << count << endl;
  }
stdout: |
  110
