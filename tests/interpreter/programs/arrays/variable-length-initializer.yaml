source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int n;
      cin >> n;
      int a[n] = {0};
      a[2]++;
      for (int i = 0; i < n; i++) cout << a[i];
      return 0;
  }
stdin: "4"
stdout: "0010"
