source: |
  #include <bits/stdc++.h>
  using namespace std;
  struct Reader {
    int count = 0;
    template <class T> Reader& operator>>(T& target) { cin >> target; count++; return *this; }
    template <class T> T take() { T value; *this >> value; return value; }
  } reader;
  int main() {
    string name;
    reader >> name;
    double height = reader.take<double>();
    cout << name << " " << height << " " << reader.count << endl;
  }
stdin: |
  Mei 1.4
stdout: |
  Mei 1.4 2
