source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int s;
      cin >> s;
      if (s >= 90)
          cout << "A";
      else if (s >= 70)
          cout << "B";
      else
          cout << "C";
      return 0;
  }
stdin: "75"
stdout: B
