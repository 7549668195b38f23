source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      int count = 0;
      function<int()> original = [count]() mutable { return ++count; };
      function<int()> copy = original;
      copy();
      cout << original() << endl;
  }
stdout: |
  1
