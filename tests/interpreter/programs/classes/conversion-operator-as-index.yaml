source: |
  #include <bits/stdc++.h>
  using namespace std;
  struct Weekday {
    int number;
    operator int() const { return number; }
  };
  int main() {
    string names[] = {"Mon", "Tue"};
    cout << names[Weekday{1}] << endl;
  }
stdout: |
  Tue
