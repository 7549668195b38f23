source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T> void describe(T&) { cout << "variable "; }
  template <class T> void describe(const T&) { cout << "constant "; }
  int main() {
    int lives = 3;
    const int limit = 9;
    describe(lives);
    describe(limit);
    cout << endl;
  }
stdout: |
  variable constant 
