source: |-
  #include <fstream>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      {
          ofstream out("log.txt");
          out << "a\n";
      }
      {
          ofstream out("log.txt", ios::app);
          out << "b\n";
      }
      ifstream in("log.txt");
      string s;
      while (getline(in, s)) cout << s << endl;
      return 0;
  }
stdout: |
  a
  b
