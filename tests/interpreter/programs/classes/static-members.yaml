source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  struct Widget {
      static int count;
      static const int LIMIT = 3;
      Widget() { count++; }
      static int getCount() { return count; }
  };
  int Widget::count = 0;
  int main() {
      Widget a, b[Widget::LIMIT];
      cout << Widget::getCount() << " " << a.count << endl;
      return 0;
  }
stdout: |
  4 4
