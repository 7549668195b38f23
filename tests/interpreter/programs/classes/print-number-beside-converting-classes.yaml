source: |
  #include <bits/stdc++.h>
  using namespace std;
  struct Metres {
    int value;
    Metres(int value) : value(value) {}
  };
  struct Seconds {
    int value;
    Seconds(int value) : value(value) {}
  };
  ostream& operator<<(ostream& out, const Metres& m) { return out << m.value << 'm'; }
  ostream& operator<<(ostream& out, const Seconds& s) { return out << s.value << 's'; }
  int main() { cout << Metres(100) << 1 << Seconds(12) << endl; }
stdout: |
  100m112s
