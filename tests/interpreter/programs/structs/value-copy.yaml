source: |-
  #include <iostream>
  #include <string>
  #include <vector>
  using namespace std;
  struct Box {
      int items[2];
      string label;
      vector<int> extra;
  };
  int main() {
      Box a = {{1, 2}, "a", {3}};
      Box b = a;
      b.items[0] = 9;
      b.label[0] = 'b';
      b.extra[0] = 9;
      cout << a.items[0] << " " << a.label << " " << a.extra[0] << endl;
      return 0;
  }
stdout: |
  1 a 3
