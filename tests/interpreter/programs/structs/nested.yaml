source: |-
  #include <iostream>
  using namespace std;
  struct Date {
      int year, month;
  };
  struct Person {
      Date born;
      int id;
  };
  int main() {
      Person a = {{2015, 3}, 1}, b = a;
      b.born.month = 9;
      Person c = {2016, 4, 2};
      cout << a.born.month << " " << b.born.month << " " << c.id << endl;
      return 0;
  }
stdout: |
  3 9 2
