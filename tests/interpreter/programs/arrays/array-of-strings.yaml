source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string days[3] = {"Mon", "Tue"};
      days[2] += "?";
      cout << days[0] + days[1] + days[2] << " " << days[1][2] << endl;
      return 0;
  }
stdout: |
  MonTue? e
