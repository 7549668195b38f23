source: |-
  #include <fstream>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      ofstream out("data.txt");
      out << 1 << ' ' << "two" << endl;
      out.close();
      ifstream in("data.txt");
      int a;
      string b;
      in >> a >> b;
      cout << in.is_open() << " " << a << " " << b << endl;
      return 0;
  }
stdout: |
  1 1 two
